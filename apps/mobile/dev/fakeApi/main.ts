import { parseArgs } from 'node:util';

import { createFakeApiServer } from './server';

const { host, port } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '8000' },
  },
}).values;

createFakeApiServer().listen(Number(port), host, () => {
  console.log(`The fake API listens at http://${host}:${port}`);
});
