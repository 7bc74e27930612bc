import { and, eq, sum } from 'drizzle-orm';

import type { QueryRunner } from '@/database/database';
import { studySessions } from '@/database/schema/progress';
import { defineProgressValue, defineStoredValue } from '@/database/storedValue';
import { splitAtMidnight } from '@/features/study-time/studyIntervals';
import { saveStudySession } from '@/features/study-time/studySessions';
import { MINUTE_MS, toLocalDate } from '@/utils/time';

import {
  closeEndedPhases,
  createRun,
  endRun,
  type FocusRun,
  getFocusInterval,
  pauseRun,
  resumeRun,
} from './focusRun';

export const PHASE_MINUTES_RANGE = { min: 5, max: 90 };

export interface FocusPreferences {
  focusMinutes: number;
  breakMinutes: number;
  /** Null means silence. */
  trackId: string | null;
}

export const storedFocusPreferences = defineStoredValue<FocusPreferences>('focusPreferences', {
  focusMinutes: 25,
  breakMinutes: 5,
  trackId: null,
});

export const storedFocusRun = defineProgressValue<FocusRun | null>('focusRun', null);

/** `checkpoint` only logs the focus time so far, which every other action does too. */
export type FocusAction = 'start' | 'pause' | 'resume' | 'end' | 'dismiss' | 'checkpoint';

/** Logs the focus time up to `now`. A repeated call updates the same study sessions. */
async function logFocusTime(
  tx: QueryRunner,
  run: FocusRun,
  now: number,
  generateId: () => string,
): Promise<FocusRun> {
  const interval = getFocusInterval(run, now);
  const sessionIds = [...run.sessionIds];
  for (const [index, part] of (interval ? splitAtMidnight(interval) : []).entries()) {
    const id = (sessionIds[index] ??= generateId());
    await saveStudySession(tx, { id, kind: 'focus' }, part);
  }
  return closeEndedPhases({ ...run, sessionIds }, now);
}

async function getNextRun(
  db: QueryRunner,
  run: FocusRun | null,
  action: FocusAction,
  now: number,
): Promise<FocusRun | null> {
  switch (action) {
    case 'start': {
      const { focusMinutes, breakMinutes } = await storedFocusPreferences.load(db);
      return createRun(focusMinutes * MINUTE_MS, breakMinutes * MINUTE_MS, now);
    }
    case 'pause':
      return run && pauseRun(run, now);
    case 'resume':
      return run && resumeRun(run, now);
    case 'end':
      return run && endRun(run, now);
    case 'dismiss':
      return null;
    case 'checkpoint':
      return run;
  }
}

export async function applyFocusAction(
  tx: QueryRunner,
  action: FocusAction,
  now: number,
  generateId: () => string,
): Promise<FocusRun | null> {
  const storedRun = await storedFocusRun.load(tx);
  const loggedRun = storedRun && (await logFocusTime(tx, storedRun, now, generateId));
  const run = await getNextRun(tx, loggedRun, action, now);
  await storedFocusRun.save(tx, run);
  return run;
}

export async function loadTodaysFocusSeconds(db: QueryRunner, now: number): Promise<number> {
  const row = await db
    .select({ durationSec: sum(studySessions.durationSec).mapWith(Number) })
    .from(studySessions)
    .where(and(eq(studySessions.localDate, toLocalDate(now)), eq(studySessions.kind, 'focus')))
    .get();
  return row?.durationSec ?? 0;
}
