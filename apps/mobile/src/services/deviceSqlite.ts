import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from './types';

export async function openDeviceSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('akilda.db');
  return {
    async executeSql(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
