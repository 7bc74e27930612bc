import { memoize } from 'es-toolkit/function';
import { range, sumBy } from 'es-toolkit/math';

import type { PlacementRow } from '@/database/schema/content';
import { MAX_SCORE } from '@/features/score/score';
import { createSearchMatcher } from '@/utils/turkishText';

export const PAGE_SIZE = 50;
export const BIN_WIDTH = 2.5;
const TARGET_COUNT = 3;
const TOP_TITLE_COUNT = 3;

/** The histogram starts at a multiple of this, so that its axis has round labels. */
export const AXIS_STEP = 10;

/** An empty list allows every value. */
export interface PlacementFilters {
  provinces: string[];
  positionTitles: string[];
}

export interface HistogramBin {
  start: number;
  postCount: number;
  reachedPostCount: number;
}

/** A row's quota is its number of posts. */
export interface PlacementAnalysis {
  /** Rows with `minScore ≤ score`, highest first. */
  reachedRows: PlacementRow[];
  /** The nearest rows above the score, nearest first. */
  targetRows: PlacementRow[];
  postCount: number;
  reachedPostCount: number;
  bins: HistogramBin[];
  topTitles: { positionTitle: string; postCount: number }[];
}

export function filterRows(
  rows: PlacementRow[],
  { provinces, positionTitles }: PlacementFilters,
): PlacementRow[] {
  return rows.filter(
    (row) =>
      (provinces.length === 0 || (row.province !== null && provinces.includes(row.province))) &&
      (positionTitles.length === 0 || positionTitles.includes(row.positionTitle)),
  );
}

export function searchInstitutions(rows: PlacementRow[], query: string): PlacementRow[] {
  const isMatch = memoize(createSearchMatcher(query));
  return rows.filter((row) => isMatch(row.institution));
}

/** Compares `score` with `rows`, which must be sorted by `minScore`, descending. */
export function analyzePlacements(rows: PlacementRow[], score: number): PlacementAnalysis {
  const lowestScore = Math.min(rows.at(-1)?.minScore ?? score, MAX_SCORE - AXIS_STEP);
  const axisStart = Math.floor(lowestScore / AXIS_STEP) * AXIS_STEP;
  const bins = range((MAX_SCORE - axisStart) / BIN_WIDTH).map((index) => ({
    start: axisStart + index * BIN_WIDTH,
    postCount: 0,
    reachedPostCount: 0,
  }));
  const postsByTitle = new Map<string, number>();
  let missedRowCount = 0;

  for (const { minScore, quota, positionTitle } of rows) {
    const bin = bins[Math.min(Math.floor((minScore - axisStart) / BIN_WIDTH), bins.length - 1)];
    if (!bin) continue;
    bin.postCount += quota;
    if (minScore > score) {
      missedRowCount += 1;
    } else {
      bin.reachedPostCount += quota;
      postsByTitle.set(positionTitle, (postsByTitle.get(positionTitle) ?? 0) + quota);
    }
  }

  return {
    reachedRows: rows.slice(missedRowCount),
    targetRows: rows.slice(Math.max(0, missedRowCount - TARGET_COUNT), missedRowCount).reverse(),
    postCount: sumBy(bins, (bin) => bin.postCount),
    reachedPostCount: sumBy(bins, (bin) => bin.reachedPostCount),
    bins,
    topTitles: Array.from(postsByTitle, ([positionTitle, postCount]) => ({
      positionTitle,
      postCount,
    }))
      .sort((a, b) => b.postCount - a.postCount)
      .slice(0, TOP_TITLE_COUNT),
  };
}
