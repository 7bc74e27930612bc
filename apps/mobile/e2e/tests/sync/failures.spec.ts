import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { deleteRating } from '@/features/review/mutations';
import { syncAccount } from '@/features/sync/syncAccount';
import { requeueRejectedRecords } from '@/features/sync/syncStorage';

import { buildCardIds, createDevicePair, Device, NetworkError } from '../../support/device';

test('5,000 queued logs drain after a lost response, with one row per id', async () => {
  const device = await Device.createSignedIn();
  await device.rateCards(buildCardIds(5000));
  device.loseResponse(2);
  await expect(device.sync()).rejects.toThrow(NetworkError);

  await device.sync();

  expect(await device.loadSummary()).toMatchObject({ pendingCount: 0 });
  expect(await device.countServerLogs()).toBe(5000);
});

test('a rating made while a page of 1,000 logs is being stored is kept', async () => {
  const [a, b] = await createDevicePair();
  await a.rateCards(buildCardIds(1000));
  await a.sync();
  const { database } = b.runtime;
  const { write } = database;
  let rating: Promise<unknown> | undefined;
  // The first transaction after the response is the one that stores the page.
  b.responseHooks.push(() => {
    database.write = (callback) => {
      database.write = write;
      return write((tx) => {
        rating = b.rateCards(['card-0']);
        return callback(tx);
      });
    };
  });

  await b.sync();
  await rating;

  expect([await b.countLogs(), await b.countServerLogs()]).toEqual([1001, 1001]);
});

test('a download that a restart interrupts still replays the cards of its first page', async () => {
  const [a, b] = await createDevicePair();
  await b.rateCards(['card-0'], 'again');
  await a.rateCards(buildCardIds(1500));
  await a.sync();
  b.loseResponse(1);
  await expect(b.sync()).rejects.toThrow(NetworkError);

  await b.restart();
  await b.sync();

  expect((await b.loadRecords()).states[0]).toMatchObject({ cardId: 'card-0', reps: 2 });
});

test('edits made during a request are uploaded by the next one', async () => {
  const [a, b] = await createDevicePair();
  const id = randomUUID();
  const saveVersion = async (version: number) => {
    await a.saveMockExam(id, { aptitudeNet: version });
    await a.saveSession(id, 0, version);
    await a.updateProfile({ newPerDay: version });
  };
  await saveVersion(1);
  a.responseHooks.push(() => saveVersion(2));

  await a.sync();
  await b.sync();

  const { exams, sessions } = await b.loadRecords();
  expect([exams[0].aptitudeNet, sessions[0].durationSec, b.profile.newPerDay]).toEqual([2, 2, 2]);
});

test('a rating cannot be undone once it has entered a request', async () => {
  const device = await Device.createSignedIn();
  const [logId] = await device.rateCards(['card']);
  device.loseResponse();
  await expect(device.sync()).rejects.toThrow(NetworkError);

  expect(await device.runtime.database.write((tx) => deleteRating(tx, logId))).toBe(false);
});

test('a run that is paused during a request leaves a new rating undoable', async () => {
  const device = await Device.createSignedIn();
  let logIds: string[] = [];
  device.responseHooks.push(async () => (logIds = await device.rateCards(['card'])));

  await syncAccount(device.runtime, () => logIds.length > 0);

  expect(await device.runtime.database.write((tx) => deleteRating(tx, logIds[0]))).toBe(true);
});

test('a rejected record is kept and does not block the rest', async () => {
  const device = await Device.createSignedIn();
  await device.saveMockExam(randomUUID(), { aptitudeNet: 61 });
  await device.saveMockExam(randomUUID());

  await device.sync();

  expect(await device.loadSummary()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect((await device.loadRecords()).exams).toHaveLength(2);
  expect((await (await device.addDevice()).loadRecords()).exams).toMatchObject([
    { aptitudeNet: 40 },
  ]);
});

test('a rejected profile value is kept and does not block the other fields', async () => {
  const device = await Device.createSignedIn();
  await device.updateProfile({ newPerDay: 201, theme: 'light' });

  await device.sync();

  expect(device.profile.newPerDay).toBe(201);
  expect(await device.loadSummary()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect((await device.addDevice()).profile).toMatchObject({ newPerDay: 20, theme: 'light' });
});

test('a requeued rejected record is offered to the server again', async () => {
  const device = await Device.createSignedIn();
  await device.saveMockExam(randomUUID(), { aptitudeNet: 61 });
  await device.sync();
  device.syncRequests.length = 0;

  await device.runtime.database.write(requeueRejectedRecords);
  await device.sync();

  expect(device.syncRequests[0].mockExams).toHaveLength(1);
});

test('a proxy with a low body limit gets smaller requests', async () => {
  const device = await Device.createSignedIn();
  await device.rateCards(buildCardIds(600));
  device.runtime.api.use({
    async onRequest({ request }) {
      const isTooLarge = (await request.clone().text()).length > 50_000;
      return isTooLarge ? new Response('Too large', { status: 413 }) : undefined;
    },
  });

  await device.sync();

  expect(await device.countServerLogs()).toBe(600);
});
