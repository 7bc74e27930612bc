import { createTestRuntime } from '@testing/createTestRuntime';
import { parseTime } from '@testing/progress';

import { StudyRecorder } from './studyRecorder';
import { loadDailyStudySeconds } from './studySessions';

/** Records each [resume, pause] pair of local times, and returns the seconds studied per day. */
async function recordIntervals(...intervals) {
  const { database, services } = await createTestRuntime();
  const recorder = new StudyRecorder('review', services.generateId);
  for (const [start, end] of intervals) {
    recorder.resume(parseTime(start));
    recorder.pause(parseTime(end));
  }
  await database.write((tx) => recorder.saveSessions(tx));
  return Object.fromEntries(await database.read(loadDailyStudySeconds));
}

it('splits a session at local midnight', async () => {
  const actual = await recordIntervals(['2027-01-11 23:58', '2027-01-12 00:03']);

  expect(actual).toEqual({ '2027-01-11': 120, '2027-01-12': 180 });
});

it('leaves out the time between a pause and a resume', async () => {
  const actual = await recordIntervals(
    ['2027-01-11 10:00', '2027-01-11 10:01'],
    ['2027-01-11 10:05', '2027-01-11 10:06'],
  );

  expect(actual).toEqual({ '2027-01-11': 120 });
});

it('counts at most 10 minutes when the clock jumps ahead', async () => {
  expect(await recordIntervals(['2027-01-11 10:00', '2028-01-11 10:00'])).toEqual({
    '2027-01-11': 600,
  });
});

it('counts nothing when the clock goes back', async () => {
  expect(await recordIntervals(['2027-01-11 10:00', '2027-01-08 10:00'])).toEqual({});
});

it('stays paused when an answer is stored after the pause', async () => {
  const { database, services } = await createTestRuntime();
  const recorder = new StudyRecorder('review', services.generateId);
  recorder.resume(parseTime('2027-01-11 10:00'));
  recorder.pause(parseTime('2027-01-11 10:01'));

  await database.write((tx) => recorder.recordAnswer(tx, parseTime('2027-01-11 10:01'), true));
  recorder.resume(parseTime('2027-01-11 10:08'));
  recorder.pause(parseTime('2027-01-11 10:09'));

  expect(recorder.getDurationSec()).toBe(120);
});
