import { eq, like } from 'drizzle-orm';

import type { QueryRunner } from './database';
import { storedValues } from './schema/storedValues';

export interface StoredValue<Value> {
  key: string;
  load(db: QueryRunner): Promise<Value>;
  save(tx: QueryRunner, value: Value): Promise<void>;
}

/** Declares one JSON value in the database. `load` returns `defaultValue` until it is saved. */
export function defineStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return {
    key,
    async load(db) {
      const row = await db.select().from(storedValues).where(eq(storedValues.key, key)).get();
      return row ? (row.value as Value) : defaultValue;
    },
    async save(tx, value) {
      await tx
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    },
  };
}

const PROGRESS_KEY_PREFIX = 'progress:';

/** Declares a stored value that belongs to the candidate, and is deleted with their progress. */
export function defineProgressValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return defineStoredValue(`${PROGRESS_KEY_PREFIX}${key}`, defaultValue);
}

export async function deleteProgressValues(tx: QueryRunner): Promise<void> {
  await tx.delete(storedValues).where(like(storedValues.key, `${PROGRESS_KEY_PREFIX}%`));
}
