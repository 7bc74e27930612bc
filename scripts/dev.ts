// Starts the API and, once it answers, everything that depends on it. Ctrl-C stops all of them.
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const API_URL = 'http://127.0.0.1:8000';
const SERVER = 'poetry -C apps/server run python -m dev';

const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });

function runAfterApi(command: string): string {
  return `wait-on http-get://127.0.0.1:8000/health && ${command}`;
}

console.log(`API    ${API_URL}/docs`);
console.log('App    http://localhost:8081 (browser preview)');
console.log('Admin  http://127.0.0.1:5173/admin/');

const { result } = concurrently(
  [
    `${SERVER} serve --host ${values.lan ? '0.0.0.0' : '127.0.0.1'}`,
    runAfterApi(`${SERVER} worker`),
    // With CI set, Vite leaves the keyboard to Expo.
    { command: 'npm run dev -s -w @akilda/admin -- --logLevel warn', env: { CI: 'true' } },
    runAfterApi(`npm start -s -w @akilda/mobile-dev -- ${values.lan ? '--lan' : '--localhost'}`),
  ],
  // `raw` leaves the terminal to Expo, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
