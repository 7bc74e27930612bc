import { openDatabase } from '@/database/database';
import type { SqliteConnection } from '@/services/types';

import { insertSampleHistory, type SampleHistoryOptions } from './sampleHistory';

/** Adds `window.devTools`, for the browser console and for end-to-end tests. */
export function exposeDevTools(openSqlite: () => Promise<SqliteConnection>): void {
  const devTools = {
    executeSql: async (sql: string) => (await openSqlite()).executeSql(sql, []),
    insertSampleHistory: async (options: SampleHistoryOptions) =>
      insertSampleHistory(await openDatabase(await openSqlite()), options),
  };
  Object.assign(window, { devTools });
}
