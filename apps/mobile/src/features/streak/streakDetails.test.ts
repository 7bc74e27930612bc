import { parseTime } from '@testing/progress';

import { buildStreakDetails } from './streakDetails';

const buildDetails = (secondsByDate, localTime) =>
  buildStreakDetails(new Map(Object.entries(secondsByDate)), parseTime(localTime));

it('gives each day of the week its status, from Monday', () => {
  const { weekDays } = buildDetails(
    { '2027-01-11': 300, '2027-01-12': 299, '2027-01-13': 60 },
    '2027-01-13 09:00',
  );

  expect(weekDays.map((day) => day.status)).toEqual([
    'studied',
    'missed',
    'pending',
    ...Array(4).fill('upcoming'),
  ]);
});

it('ends the week on Sunday', () => {
  expect(buildDetails({}, '2027-01-17 23:00').weekDays.at(-1)).toEqual({
    localDate: '2027-01-17',
    status: 'pending',
  });
});

it('keeps the longest streak after a missed day', () => {
  const actual = buildDetails(
    { '2026-12-31': 300, '2027-01-01': 300, '2027-01-03': 300 },
    '2027-01-03 09:00',
  );

  expect(actual).toMatchObject({ streak: 1, longestStreak: 2 });
});
