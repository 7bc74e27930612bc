import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryRunner } from './database';

/**
 * Inserts `rows`, replacing those with the same primary key. The rows travel as one JSON
 * parameter, which avoids SQLite's parameter limit and one native call per value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  tx: QueryRunner,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const names = Object.keys(getTableColumns(table));
  const columns = sql.raw(names.map((name) => `"${name}"`).join(', '));
  const values = sql.raw(names.map((name) => `value ->> '$.${name}'`).join(', '));
  await tx.run(
    sql`insert or replace into ${table} (${columns})
        select ${values} from json_each(${JSON.stringify(rows)})`,
  );
}
