import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const envFile = resolve(__dirname, '../../../../.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

/** Set E2E_PORT to run two suites on one machine. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const OUTBOX_DIRECTORY = resolve(__dirname, `../../../../.cache/outbox-${API_PORT}`);

/** A database of the suite's own, on the PostgreSQL server of the development database. */
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
databaseUrl.pathname = `akilda_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;
