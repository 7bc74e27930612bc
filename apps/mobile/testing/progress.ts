import type { Rating, StudySession } from '@/database/schema/progress';
import { saveRating } from '@/features/review/mutations';
import { StudyRecorder } from '@/features/study-time/studyRecorder';
import type { Runtime } from '@/runtime/createRuntime';
import { MINUTE_MS } from '@/utils/time';

/** Parses a local time such as "2027-01-11 20:00". */
export function parseTime(localTime: string): number {
  return new Date(localTime.replace(' ', 'T')).getTime();
}

export async function rateCardAt(
  runtime: Runtime,
  cardId: string,
  rating: Rating,
  localTime: string,
): Promise<void> {
  const log = {
    id: runtime.services.generateId(),
    cardId,
    rating,
    elapsedMs: 5000,
    deviceId: runtime.deviceId,
  };
  await runtime.database.write((tx) => saveRating(tx, log, parseTime(localTime)));
}

export async function recordStudyAt(
  runtime: Runtime,
  localTime: string,
  minutes: number,
  kind: StudySession['kind'] = 'review',
): Promise<void> {
  const recorder = new StudyRecorder(kind, runtime.services.generateId);
  recorder.resume(parseTime(localTime));
  recorder.pause(parseTime(localTime) + minutes * MINUTE_MS);
  await runtime.database.write((tx) => recorder.saveSessions(tx));
}
