import { and, desc, eq, min } from 'drizzle-orm';

import type { Level } from '@/api/types';
import type { QueryRunner } from '@/database/database';
import { type PlacementRow, placementRows } from '@/database/schema/content';

export interface PlacementTable {
  /** The years that have rows for the level, latest first. */
  years: number[];
  year: number;
  /** The rows of `year`, highest minimum score first. */
  rows: PlacementRow[];
}

/** Loads `requestedYear` or, if the level has no rows in it, the latest year. Null without rows. */
export async function loadPlacementTable(
  db: QueryRunner,
  level: Level,
  requestedYear: number | null,
): Promise<PlacementTable | null> {
  const yearRows = await db
    .selectDistinct({ year: placementRows.year })
    .from(placementRows)
    .where(eq(placementRows.level, level))
    .orderBy(desc(placementRows.year));
  const years = yearRows.map((row) => row.year);
  const year = years.find((value) => value === requestedYear) ?? years[0];
  if (year === undefined) return null;
  const rows = await db
    .select()
    .from(placementRows)
    .where(and(eq(placementRows.level, level), eq(placementRows.year, year)))
    .orderBy(desc(placementRows.minScore));
  return { years, year, rows };
}

/** Returns the lowest score placed in each year for the title and level of `row`. */
export async function loadTitleHistory(
  db: QueryRunner,
  row: PlacementRow,
): Promise<{ year: number; minScore: number }[]> {
  return db
    .select({ year: placementRows.year, minScore: min(placementRows.minScore).mapWith(Number) })
    .from(placementRows)
    .where(
      and(eq(placementRows.level, row.level), eq(placementRows.positionTitle, row.positionTitle)),
    )
    .groupBy(placementRows.year)
    .orderBy(placementRows.year);
}
