import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '@/services/types';

import { applyMigrations } from './applyMigrations';

/** Builds and runs queries, inside or outside a transaction. */
export type QueryRunner = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Callbacks run one at a time, so a callback must not call `read` or `write` itself. */
export interface Database {
  read<Result>(callback: (db: QueryRunner) => PromiseLike<Result>): Promise<Result>;
  /** Runs `callback` in a transaction. */
  write<Result>(callback: (tx: QueryRunner) => PromiseLike<Result>): Promise<Result>;
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.executeSql('pragma journal_mode = wal', []);
  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.executeSql(sql, params);
    // For `get`, Drizzle expects the first row itself, or undefined; its types omit that case.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // One connection serves the app, and overlapping transactions would roll each other back.
  const mutex = new Mutex();
  const database: Database = {
    read: (callback) => mutex.runExclusive(async () => callback(db)),
    write: (callback) => mutex.runExclusive(() => db.transaction(async (tx) => callback(tx))),
  };
  await database.write(applyMigrations);
  return database;
}
