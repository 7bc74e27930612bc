import { getDayStart } from '@/utils/time';

export interface StudyInterval {
  startedAt: number;
  endedAt: number;
}

/** Splits an interval at each local midnight, since a study session belongs to one day. */
export function splitAtMidnight({ startedAt, endedAt }: StudyInterval): StudyInterval[] {
  const midnight = getDayStart(startedAt, 1);
  if (endedAt <= midnight) return [{ startedAt, endedAt }];
  return [{ startedAt, endedAt: midnight }, ...splitAtMidnight({ startedAt: midnight, endedAt })];
}
