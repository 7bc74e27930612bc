import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { API_PORT, DATABASE_URL } from './addresses';
import { SERVER_SETTINGS } from './serverSettings';

const PORT = API_PORT + 2;
const STARTUP_TIMEOUT_MS = 100_000;

export const RESTORABLE_API_URL = `http://127.0.0.1:${PORT}`;

const runCommand = promisify(execFile);
const databaseUrl = `${DATABASE_URL}_restorable`;
const options = {
  cwd: resolve(__dirname, '../../../server'),
  env: { ...process.env, ...SERVER_SETTINGS, DATABASE_URL: databaseUrl },
};

/** Starts a server with its own database, since a restore affects every account. */
export async function startRestorableServer() {
  const command = ['run', 'python', '-m', 'dev', 'serve', '--reset', '--port', String(PORT)];
  const server = spawn('poetry', command, { ...options, stdio: ['ignore', 'ignore', 'inherit'] });
  const isHealthy = () =>
    fetch(`${RESTORABLE_API_URL}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isHealthy, { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
  return async function stopServer() {
    server.kill();
    await once(server, 'exit');
  };
}

/** Dumps the database, and returns a function that restores the dump. */
export async function createBackup() {
  const dumpPath = test.info().outputPath('akilda.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  return async function restoreBackup() {
    await runCommand('pg_restore', ['--clean', `--dbname=${databaseUrl}`, dumpPath]);
    await runCommand('poetry', ['run', 'python', '-m', 'akilda', 'renew-epoch'], options);
  };
}
