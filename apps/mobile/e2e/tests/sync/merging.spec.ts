import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { replayReviewLogs } from '@/features/scheduling/scheduler';
import { loadStudyOverview } from '@/features/scheduling/studyOverview';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { buildCardIds, createDevicePair, Device, syncInOrder } from '../../support/device';

test('a stale device that changes a setting does not overwrite offline reviews', async () => {
  const [a, b] = await createDevicePair();
  await a.rateCards(buildCardIds(5));
  await b.updateProfile({ newPerDay: 30 });

  await syncInOrder(b, a, b);

  const records = await b.loadRecords();
  expect(records.logs).toHaveLength(5);
  expect(records).toEqual(await a.loadRecords());
});

test('an earlier review that is uploaded later is replayed with the later one', async () => {
  const [a, b] = await createDevicePair();
  await a.rateCards(['card'], 'again', Date.now() - 2 * DAY_MS);
  await b.rateCards(['card'], 'easy', Date.now() - DAY_MS);

  await syncInOrder(b, a, b);

  const { logs, states } = await b.loadRecords();
  expect(states).toEqual([{ ...replayReviewLogs(logs), reps: 2, syncStatus: 'synced' }]);
  expect((await a.loadRecords()).states).toEqual(states);
});

for (const [name, clockOffsetMs] of [
  ['10 minutes', 10 * MINUTE_MS],
  ['a year', 365 * DAY_MS],
] as const) {
  test(`a clock that is ${name} ahead leaves equal states that are due soon`, async () => {
    const [a, b] = await createDevicePair();
    a.clockOffsetMs = clockOffsetMs;
    await a.rateCards(['card', 'card']);

    await syncInOrder(a, b);

    const records = await a.loadRecords();
    expect(records).toEqual(await b.loadRecords());
    expect(records.states[0].due).toBeLessThan(Date.now() + 30 * DAY_MS);
  });
}

test('changes to different profile fields both survive', async () => {
  const [a, b] = await createDevicePair();
  await a.updateProfile({ examDate: '2027-07-18' });
  await b.updateProfile({ theme: 'light' });

  await syncInOrder(a, b, a);

  expect(a.profile).toMatchObject({ examDate: '2027-07-18', theme: 'light' });
  expect(b.profile).toEqual(a.profile);
});

test('a reminder that is turned off is turned off on the other device', async () => {
  const a = await Device.createSignedIn();
  await a.updateProfile({ reminderTime: '20:00' });
  await a.sync();
  const b = await a.addDevice();
  await b.updateProfile({ reminderTime: null });

  await syncInOrder(b, a);

  expect(a.profile.reminderTime).toBeNull();
});

for (const [studiedCount, expectedAllowance] of [
  [15, 5],
  [25, 0],
]) {
  test(`${studiedCount} new cards on one device leave ${expectedAllowance} on the other`, async () => {
    const [a, b] = await createDevicePair();
    const now = Date.now();
    await a.rateCards(buildCardIds(studiedCount), 'easy', now);

    await syncInOrder(a, b);

    const overview = await b.runtime.database.read((db) => loadStudyOverview(db, b.profile, now));
    expect(overview.newCardAllowance).toBe(expectedAllowance);
  });
}

test('a badge that both devices earned keeps the earlier time', async () => {
  const [a, b] = await createDevicePair();
  await a.earnBadge('streak-1', 2000);
  await b.earnBadge('streak-1', 1000);

  await syncInOrder(a, b, a);

  expect((await a.loadRecords()).badges).toMatchObject([{ earnedAt: 1000 }]);
});

test('a deleted mock exam is deleted on the other device', async () => {
  const [a, b] = await createDevicePair();
  const examId = randomUUID();
  await a.saveMockExam(examId);
  await syncInOrder(a, b);
  await b.saveMockExam(examId, { isDeleted: true });

  await syncInOrder(b, a);

  expect((await a.loadRecords()).exams).toMatchObject([{ isDeleted: true }]);
});

test('a day of reviews takes one request', async () => {
  const device = await Device.createSignedIn();
  await device.rateCards(buildCardIds(100));
  device.syncRequests.length = 0;

  await device.sync();

  expect(device.syncRequests).toHaveLength(1);
});
