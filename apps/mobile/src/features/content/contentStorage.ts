import { groupBy } from 'es-toolkit/array';

import type { ContentPage } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { isAmong } from '@/database/isAmong';
import * as schema from '@/database/schema/content';
import { defineStoredValue } from '@/database/storedValue';
import { upsertRows } from '@/database/upsertRows';
import { normalizeSearchText } from '@/utils/turkishText';

/** The table of each list in a content page. */
const CONTENT_TABLES = {
  subjects: schema.subjects,
  decks: schema.decks,
  cards: schema.cards,
  badges: schema.badges,
  quotes: schema.quotes,
  scoreCoefficients: schema.scoreCoefficients,
  placementRows: schema.placementRows,
  songs: schema.songs,
  clips: schema.clips,
  focusTracks: schema.focusTracks,
};

const CONTENT_KINDS = Object.keys(CONTENT_TABLES) as (keyof typeof CONTENT_TABLES)[];

export const storedContentCursor = defineStoredValue<{ epoch: string | null; version: number }>(
  'contentCursor',
  { epoch: null, version: 0 },
);

/** Stores `page` and its cursor. The first page of a download from version 0 replaces the cache. */
export async function saveContentPage(
  tx: QueryRunner,
  page: ContentPage,
  since: number,
): Promise<void> {
  const cards = page.cards.map((card) => ({
    ...card,
    searchText: normalizeSearchText(`${card.front} ${card.back} ${card.explanation}`),
  }));
  const rowsByKind = { ...page, cards };
  const removedByKind = groupBy(page.removedRecords, (record) => record.kind);

  for (const kind of CONTENT_KINDS) {
    const table = CONTENT_TABLES[kind];
    const removedIds = removedByKind[kind]?.map((record) => record.id);
    if (since === 0) await tx.delete(table);
    else if (removedIds) await tx.delete(table).where(isAmong(table.id, removedIds));
    await upsertRows(tx, table, rowsByKind[kind]);
  }
  await storedContentCursor.save(tx, { epoch: page.epoch, version: page.version });
}
