// Bundles the Fluent Emoji that content/icons.yaml lists.
import { readFileSync, writeFileSync } from 'node:fs';

import { icons } from '@iconify-json/fluent-emoji-flat';
import { parse } from 'yaml';

const names: string[] = parse(readFileSync('../../content/icons.yaml', 'utf8'));

const bodies = names.map((name) => {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`content/icons.yaml lists "${name}", which is not a Fluent Emoji.`);
  return [name, icon.body];
});

writeFileSync(
  'src/components/emoji.generated.json',
  `${JSON.stringify(Object.fromEntries(bodies), null, 2)}\n`,
);
