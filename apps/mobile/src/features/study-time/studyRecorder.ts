import { clamp, sumBy } from 'es-toolkit/math';

import type { QueryRunner } from '@/database/database';
import type { StudySession } from '@/database/schema/progress';
import { MINUTE_MS } from '@/utils/time';

import { splitAtMidnight, type StudyInterval } from './studyIntervals';
import { updateSessionCounts, saveStudySession } from './studySessions';

/** Time beyond this without an answer is not study: the phone lay open, or its clock jumped. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

type SessionInterval = StudyInterval & { id: string };

/** Records the foreground time of one review or game as study sessions. */
export class StudyRecorder {
  private readonly intervals: SessionInterval[] = [];
  private openInterval: SessionInterval | null = null;
  /** The intervals before this index are closed and stored. */
  private savedCount = 0;

  constructor(
    private readonly kind: StudySession['kind'],
    private readonly generateId: () => string,
  ) {}

  resume(now: number): void {
    if (!this.openInterval) this.startInterval(now);
  }

  /** Ends the open session. `saveSessions` stores it. */
  pause(now: number): void {
    if (this.openInterval) this.extendInterval(this.openInterval, now);
    this.openInterval = null;
  }

  /** Stores the time so far and one answer. Returns the id of the session that counts it. */
  async recordAnswer(tx: QueryRunner, now: number, isCorrect: boolean): Promise<string> {
    const isPaused = this.openInterval === null;
    const extended = this.openInterval && this.extendInterval(this.openInterval, now);
    const interval = extended?.endedAt === now ? extended : this.startInterval(now);
    // The write may run after the app went to the background, and must not resume the recorder.
    if (isPaused) this.openInterval = null;
    await this.saveSessions(tx, interval);
    await updateSessionCounts(tx, interval.id, isCorrect);
    return interval.id;
  }

  /** Stores the sessions that have any duration, and `answeredInterval` even if it has none. */
  async saveSessions(tx: QueryRunner, answeredInterval?: SessionInterval): Promise<void> {
    const unsavedIntervals = this.intervals.slice(this.savedCount);
    for (const interval of unsavedIntervals) {
      if (interval.endedAt > interval.startedAt || interval === answeredInterval) {
        await saveStudySession(tx, { id: interval.id, kind: this.kind }, interval);
      }
    }
    // The last of them may still grow.
    this.savedCount += Math.max(0, unsavedIntervals.length - 1);
  }

  getDurationSec(): number {
    return sumBy(this.intervals, ({ startedAt, endedAt }) => endedAt - startedAt) / 1000;
  }

  private startInterval(startedAt: number): SessionInterval {
    this.openInterval = { id: this.generateId(), startedAt, endedAt: startedAt };
    this.intervals.push(this.openInterval);
    return this.openInterval;
  }

  /** Extends `interval` toward `now`, and returns it or its continuation after midnight. */
  private extendInterval(interval: SessionInterval, now: number): SessionInterval {
    const endedAt = clamp(now, interval.endedAt, interval.endedAt + IDLE_TIMEOUT_MS);
    let current = interval;
    for (const part of splitAtMidnight({ startedAt: interval.startedAt, endedAt })) {
      if (part.startedAt !== current.startedAt) current = this.startInterval(part.startedAt);
      current.endedAt = part.endedAt;
    }
    return current;
  }
}
