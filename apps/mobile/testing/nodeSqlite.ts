import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection } from '@/services/types';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqlite(path = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(path, { returnArrays: true });
  return {
    async executeSql(sql, params) {
      // `returnArrays` makes each row an array, which Node's types do not reflect.
      return database.prepare(sql).all(...params) as unknown as unknown[][];
    },
  };
}
