import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// An instant is a number of milliseconds since the Unix epoch. A local date is "YYYY-MM-DD".

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_DAY_COUNT = 7;

export function toLocalDate(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the instant at which `localDate` starts in the device's time zone. */
export function parseLocalDate(localDate: string): number {
  return parseISO(localDate).getTime();
}

/** Returns the local midnight that starts the day `dayOffset` days after the day of `instant`. */
export function getDayStart(instant: number, dayOffset = 0): number {
  return addDays(startOfDay(instant), dayOffset).getTime();
}

/** Returns 0 on `localDate` itself, and a negative number after it. */
export function countDaysUntil(localDate: string, now: number): number {
  return differenceInCalendarDays(parseLocalDate(localDate), now);
}

/** Returns the local midnight that starts the Monday `weekOffset` weeks after that of `instant`. */
export function getWeekStart(instant: number, weekOffset = 0): number {
  return addDays(startOfISOWeek(instant), weekOffset * WEEK_DAY_COUNT).getTime();
}

/** Returns `dayCount` consecutive local dates, from the day of `instant` on. */
export function listLocalDates(instant: number, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => toLocalDate(getDayStart(instant, index)));
}
