import type { QueryRunner } from '@/database/database';
import { quotes } from '@/database/schema/content';
import { toLocalDate } from '@/utils/time';

/** `date` is "MM-DD", so the quotes repeat every year. */
export type Quote = Pick<typeof quotes.$inferSelect, 'date' | 'text'>;

export async function loadQuotes(db: QueryRunner): Promise<Quote[]> {
  return db
    .select({ date: quotes.date, text: quotes.text })
    .from(quotes)
    .orderBy(quotes.date, quotes.id);
}

/** Returns the latest quote dated on or before the local day of `now`. Expects date order. */
export function getQuoteOfDay(sortedQuotes: Quote[], now: number): string | undefined {
  const monthDay = toLocalDate(now).slice('YYYY-'.length);
  const elapsedQuotes = sortedQuotes.filter(({ date }) => date <= monthDay);
  return (elapsedQuotes.at(-1) ?? sortedQuotes.at(-1))?.text;
}
