import { and, inArray, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { keyBy } from 'es-toolkit/array';

import type { ApiSchemas } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { isAmong } from '@/database/isAmong';
import type { SyncStatus } from '@/database/schema/progress';
import { upsertRows } from '@/database/upsertRows';

export type ListName = 'reviewLogs' | 'cardStates' | 'studySessions' | 'userBadges' | 'mockExams';
export type RecordLists = Pick<ApiSchemas['SyncResponse'], ListName>;

/** The records that the next requests upload. A `sent` one may have lost its response. */
export const QUEUED_STATUSES: SyncStatus[] = ['pending', 'sent'];
export const UNSYNCED_STATUSES: SyncStatus[] = [...QUEUED_STATUSES, 'rejected'];

type SyncedTable = SQLiteTable & { syncStatus: SQLiteColumn };

interface ListDefinition<Name extends ListName, Table extends SyncedTable, Row> {
  name: Name;
  table: Table;
  key: keyof Table & keyof Row & keyof RecordLists[Name][number] & string;
  /** Uploads go out in ascending order of this column. */
  uploadOrder: SQLiteColumn;
  toRecord: (row: Row) => RecordLists[Name][number];
  /** Returns null for a record that has no local form. */
  toRow: (record: RecordLists[Name][number]) => Omit<Row, 'syncStatus'> | null;
  /** Returns the row to store when a pulled record meets an unsynced local change. */
  resolveConflict: (local: Row, pulled: Row) => Row;
}

/** The storage operations of one list of `POST /sync`. */
export interface SyncedList<Name extends ListName = ListName> {
  name: Name;
  table: SyncedTable;
  /** Returns up to `limit` queued records, and marks them `sent`. */
  takeUploads(tx: QueryRunner, limit: number): Promise<RecordLists[Name][number][]>;
  /** Gives `status` to those of `records` that did not change after `takeUploads`. */
  settleUploads(
    tx: QueryRunner,
    records: RecordLists[Name][number][],
    status: SyncStatus,
  ): Promise<void>;
  storePulled(tx: QueryRunner, records: RecordLists[Name][number][]): Promise<void>;
}

export function hasSyncStatus(table: SyncedTable, statuses: SyncStatus[]): SQL {
  return inArray(table.syncStatus, statuses);
}

export async function setSyncStatus(
  tx: QueryRunner,
  table: SyncedTable,
  syncStatus: SyncStatus,
  condition: SQL | undefined,
): Promise<void> {
  await tx.update(table).set({ syncStatus }).where(condition);
}

export function defineSyncedList<Name extends ListName, Table extends SyncedTable>(
  definition: ListDefinition<Name, Table, Table['$inferSelect']>,
): SyncedList<Name> {
  type Row = Table['$inferSelect'];
  const { name, table, key, uploadOrder, toRecord, toRow, resolveConflict } = definition;
  const getKey = (item: Row | RecordLists[Name][number]): string => String(item[key]);
  const hasKeyOf = (items: (Row | RecordLists[Name][number])[]): SQL =>
    isAmong(table[key] as SQLiteColumn, items.map(getKey));

  return {
    name,
    table,

    async takeUploads(tx, limit) {
      const rows: Row[] = await tx
        .select()
        .from<SyncedTable>(table)
        .where(hasSyncStatus(table, QUEUED_STATUSES))
        .orderBy(uploadOrder)
        .limit(limit);
      if (rows.length > 0) await setSyncStatus(tx, table, 'sent', hasKeyOf(rows));
      return rows.map(toRecord);
    },

    async settleUploads(tx, records, status) {
      if (records.length === 0) return;
      await setSyncStatus(
        tx,
        table,
        status,
        and(hasKeyOf(records), hasSyncStatus(table, ['sent'])),
      );
    },

    async storePulled(tx, records) {
      if (records.length === 0) return;
      const unsyncedRows: Row[] = await tx
        .select()
        .from<SyncedTable>(table)
        .where(and(hasKeyOf(records), hasSyncStatus(table, UNSYNCED_STATUSES)));
      const unsyncedRowsByKey = keyBy(unsyncedRows, getKey);
      const rows = records.flatMap((record): Row[] => {
        const fields = toRow(record);
        if (!fields) return [];
        const pulled = { ...fields, syncStatus: 'synced' } as Row;
        const local = unsyncedRowsByKey[getKey(record)];
        return [local ? resolveConflict(local, pulled) : pulled];
      });
      await upsertRows(tx, table, rows);
    },
  };
}
