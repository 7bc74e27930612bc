import { sumBy } from 'es-toolkit/math';

import type { QueryRunner } from '@/database/database';
import type { StudySession } from '@/database/schema/progress';
import { MINUTE_MS } from '@/utils/time';

import { splitAtMidnight, type StudyInterval } from './studyIntervals';
import { countSessionAnswer, saveStudySession } from './studySessions';

/** Time beyond this without an answer is not study: the phone lay open, or its clock jumped. */
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

type SessionInterval = StudyInterval & { id: string };

/** Records the foreground time of one review or game as study sessions. */
export class StudyRecorder {
  private readonly intervals: SessionInterval[] = [];
  private unsavedIntervals = new Set<SessionInterval>();
  private openInterval: SessionInterval | null = null;

  constructor(
    private readonly kind: StudySession['kind'],
    private readonly generateId: () => string,
  ) {}

  resume(now: number): void {
    this.openInterval ??= this.addInterval({ startedAt: now, endedAt: now });
  }

  /** Ends the open session. `saveSessions` stores it. */
  pause(now: number): void {
    if (this.openInterval) this.extendOpenInterval(now);
    this.openInterval = null;
  }

  /** Stores the time so far and one answer. Returns the id of the session that counts it. */
  async recordAnswer(tx: QueryRunner, now: number, isCorrect: boolean): Promise<string> {
    const interval = this.extendOpenInterval(now);
    await this.saveSessions(tx);
    await countSessionAnswer(tx, interval.id, isCorrect);
    return interval.id;
  }

  async saveSessions(tx: QueryRunner): Promise<void> {
    const intervals = this.unsavedIntervals;
    this.unsavedIntervals = new Set();
    for (const interval of intervals) {
      await saveStudySession(tx, { id: interval.id, kind: this.kind }, interval);
    }
  }

  getDurationSec(): number {
    return sumBy(this.intervals, ({ startedAt, endedAt }) => endedAt - startedAt) / 1000;
  }

  private addInterval(interval: StudyInterval): SessionInterval {
    const sessionInterval = { ...interval, id: this.generateId() };
    this.intervals.push(sessionInterval);
    return sessionInterval;
  }

  private extendOpenInterval(now: number): SessionInterval {
    let interval = this.openInterval ?? this.addInterval({ startedAt: now, endedAt: now });
    const endedAt = Math.max(interval.endedAt, Math.min(now, interval.endedAt + IDLE_TIMEOUT_MS));
    for (const part of splitAtMidnight({ startedAt: interval.startedAt, endedAt })) {
      if (part.startedAt !== interval.startedAt) interval = this.addInterval(part);
      interval.endedAt = part.endedAt;
      this.unsavedIntervals.add(interval);
    }
    if (endedAt !== now) {
      interval = this.addInterval({ startedAt: now, endedAt: now });
      this.unsavedIntervals.add(interval);
    }
    this.openInterval = interval;
    return interval;
  }
}
