import { createTestRuntime } from '@testing/createTestRuntime';
import { parseTime } from '@testing/progress';

import { getQuoteOfDay, loadQuotes } from './quotes';

const QUOTES = ['02-28', '02-29', '03-01', '12-30'].map((date) => ({ date, text: date }));

it.each([
  ['the local day just after midnight', '2027-03-01T00:01', '03-01'],
  ['the same day in a later year', '2031-02-28T12:00', '02-28'],
  ['29 February in a leap year', '2028-02-29T12:00', '02-29'],
  ['the preceding date when the day has none', '2027-03-05T12:00', '03-01'],
  ['the end of the previous year before the first date', '2027-01-01T12:00', '12-30'],
])('returns the quote of %s', (_name, localTime, expected) => {
  expect(getQuoteOfDay(QUOTES, parseTime(localTime))).toBe(expected);
});

it('returns undefined before any quote is downloaded', () => {
  expect(getQuoteOfDay([], parseTime('2027-01-01T12:00'))).toBeUndefined();
});

it('loads quotes in date order', async () => {
  const quotes = [...QUOTES].reverse().map((quote, index) => ({ id: `quote-${index}`, ...quote }));
  const { database } = await createTestRuntime({ quotes });

  expect(await database.read(loadQuotes)).toEqual(QUOTES);
});
