import type { Rating } from '@/database/schema/progress';
import { saveRating } from '@/features/review/mutations';
import type { Runtime } from '@/runtime/createRuntime';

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
