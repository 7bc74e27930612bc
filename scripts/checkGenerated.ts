// Runs the generators, and fails if that changes a generated file.
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const GENERATED_FILES = ['apps/server/openapi.json', 'apps/*/src/**/*.generated.*'];

function readGeneratedFiles(): Map<string, string> {
  return new Map(globSync(GENERATED_FILES).map((path) => [path, readFileSync(path, 'utf8')]));
}

const before = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:assets && npm run generate:migrations');

for (const [path, content] of readGeneratedFiles()) {
  if (before.get(path) !== content) {
    console.error(`${path} was stale and has been regenerated. Commit the change.`);
    process.exitCode = 1;
  }
}
