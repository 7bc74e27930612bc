import { studySessions } from '@/database/schema/progress';
import { createRuntime } from '@/runtime/createRuntime';
import { MINUTE_MS } from '@/utils/time';
import { createTestRuntime } from '@testing/createTestRuntime';

import { getFocusProgress } from './focusRun';
import { applyFocusAction, loadTodaysFocusSeconds, storedFocusPreferences } from './focusStorage';

const START = Date.parse('2027-01-11T10:00:00+03:00');
const atMinute = (minute) => START + minute * MINUTE_MS;

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function applyAction(action, now) {
  return runtime.database.write((tx) =>
    applyFocusAction(tx, action, now, runtime.services.generateId),
  );
}

function loadSessions() {
  return runtime.database.read((db) =>
    db.select().from(studySessions).orderBy(studySessions.startedAt),
  );
}

async function loadDurations() {
  return (await loadSessions()).map((session) => session.durationSec);
}

it('has 15:00 left after 10 minutes without a tick', async () => {
  const run = await applyAction('start', START);

  expect(getFocusProgress(run, atMinute(10))).toEqual({
    phase: 'focus',
    remainingSec: 900,
    progress: 0.4,
  });
});

it('logs 25 minutes once after 3 hours', async () => {
  await applyAction('start', START);

  await applyAction('checkpoint', atMinute(10));
  await applyAction('checkpoint', atMinute(180));
  await applyAction('checkpoint', atMinute(181));
  await applyAction('dismiss', atMinute(182));

  expect(await loadSessions()).toMatchObject([
    { kind: 'focus', startedAt: START, durationSec: 1500 },
  ]);
});

it('continues the same study session after a restart', async () => {
  await applyAction('start', START);
  await applyAction('checkpoint', atMinute(5));

  runtime = await createRuntime(runtime.services);
  await applyAction('checkpoint', atMinute(12));

  expect(await loadDurations()).toEqual([720]);
});

it('starts the break when the focus phase ends', async () => {
  await applyAction('start', START);

  const run = await applyAction('checkpoint', atMinute(26));

  expect(getFocusProgress(run, atMinute(26))).toMatchObject({ phase: 'break', remainingSec: 240 });
});

it('leaves a synced session untouched during the break', async () => {
  await applyAction('start', START);
  await applyAction('checkpoint', atMinute(25));
  await runtime.database.write((tx) => tx.update(studySessions).set({ syncStatus: 'synced' }));

  await applyAction('pause', atMinute(26));
  await applyAction('resume', atMinute(27));
  await applyAction('checkpoint', atMinute(28));

  expect(await loadSessions()).toMatchObject([{ durationSec: 1500, syncStatus: 'synced' }]);
});

it('does not log a pause', async () => {
  await applyAction('start', START);
  await applyAction('pause', atMinute(10));
  await applyAction('resume', atMinute(60));

  await applyAction('checkpoint', atMinute(180));

  expect(await loadDurations()).toEqual([600, 900]);
});

it('logs a full 5 minutes when a pause falls between two seconds', async () => {
  const preferences = { focusMinutes: 5, breakMinutes: 5, trackId: null };
  await runtime.database.write((tx) => storedFocusPreferences.save(tx, preferences));
  await applyAction('start', START);
  await applyAction('pause', START + 10_500);
  await applyAction('resume', atMinute(1));

  await applyAction('checkpoint', atMinute(30));

  expect(await runtime.database.read((db) => loadTodaysFocusSeconds(db, START))).toBe(300);
});

it('ignores a second resume', async () => {
  await applyAction('start', START);
  await applyAction('resume', atMinute(3));

  await applyAction('checkpoint', atMinute(4));

  expect(await loadDurations()).toEqual([240]);
});

it('splits a run at local midnight', async () => {
  const start = Date.parse('2027-01-11T23:50:00+03:00');
  await applyAction('start', start);

  await applyAction('checkpoint', start + 5 * MINUTE_MS);
  await applyAction('checkpoint', start + 60 * MINUTE_MS);

  expect(await loadSessions()).toMatchObject([
    { localDate: '2027-01-11', durationSec: 600 },
    { localDate: '2027-01-12', durationSec: 900 },
  ]);
});

it('completes with the time so far when the run is ended early', async () => {
  await applyAction('start', START);

  const run = await applyAction('end', atMinute(7));

  expect(getFocusProgress(run, atMinute(7)).phase).toBe('complete');
  expect(await loadDurations()).toEqual([420]);
});

it('logs nothing while the clock is set before the start', async () => {
  await applyAction('start', START);

  const run = await applyAction('checkpoint', atMinute(-600));

  expect(getFocusProgress(run, atMinute(-600)).remainingSec).toBe(1500);
  expect(await loadSessions()).toEqual([]);
});
