import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations.generated.json';

/** Applies the migrations that the file lacks. SQLite's `user_version` counts the applied ones. */
export async function applyMigrations(tx: BaseSQLiteDatabase<'async', unknown>): Promise<void> {
  const [appliedCount] = await tx.get<[number]>(sql`pragma user_version`);
  if (appliedCount >= migrations.length) return;
  for (const statement of migrations.slice(appliedCount).flat()) {
    await tx.run(sql.raw(statement));
  }
  await tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
}
