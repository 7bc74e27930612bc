import { loadDailyStudySeconds } from '@/features/study-time/studySessions';
import { createTestRuntime } from '@testing/createTestRuntime';
import { parseTime, recordStudyAt } from '@testing/progress';

import { calculateStreak } from './streak';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function loadStreak(localTime) {
  return calculateStreak(await runtime.database.read(loadDailyStudySeconds), parseTime(localTime));
}

async function recordWeek() {
  for (let day = 4; day <= 10; day += 1)
    await recordStudyAt(runtime, `2027-01-${String(day).padStart(2, '0')} 20:00`, 5);
}

it('counts local calendar days, not 24-hour periods', async () => {
  await recordStudyAt(runtime, '2027-01-11 20:00', 5);
  await recordStudyAt(runtime, '2027-01-12 01:00', 5);

  expect(await loadStreak('2027-01-12 02:00')).toBe(2);
});

it('keeps a streak that ran through yesterday', async () => {
  await recordWeek();

  expect(await loadStreak('2027-01-11 09:00')).toBe(7);
});

it('resets after a missed day', async () => {
  await recordWeek();

  expect(await loadStreak('2027-01-12 09:00')).toBe(0);
});

it('does not count the night between two short sessions', async () => {
  await recordStudyAt(runtime, '2027-01-11 23:50', 2);
  await recordStudyAt(runtime, '2027-01-12 08:00', 6);

  expect(await loadStreak('2027-01-12 09:00')).toBe(1);
});

it.each(['game', 'focus'])('counts a day of %s time alone', async (kind) => {
  await recordStudyAt(runtime, '2027-01-11 10:00', 5, kind);

  expect(await loadStreak('2027-01-11 11:00')).toBe(1);
});

it('counts overlapping sessions once', async () => {
  await recordStudyAt(runtime, '2027-01-11 10:00', 4, 'focus');
  await recordStudyAt(runtime, '2027-01-11 10:01', 2);

  expect(await loadStreak('2027-01-11 11:00')).toBe(0);
});
