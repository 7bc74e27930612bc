import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { buildCardIds, Device, syncInOrder } from '../../support/device';
import {
  createBackup,
  RESTORABLE_API_URL,
  startRestorableServer,
} from '../../support/restorableServer';

// The tests share one server, so they run in order in one worker.
test.describe.configure({ mode: 'default' });

let stopServer: () => Promise<void>;
test.beforeAll(async () => {
  stopServer = await startRestorableServer();
});
test.afterAll(() => stopServer());

/** Returns a signed-out device whose account, with 5 synced logs, is missing from the server. */
async function loseAccountInRestore() {
  const restoreBackup = await createBackup();
  const device = await Device.createSignedIn(randomUUID(), RESTORABLE_API_URL);
  await device.rateCards(buildCardIds(5));
  await device.sync();
  await restoreBackup();
  await device.sync();
  return device;
}

test('a restored server gets back the logs and settings made since its backup', async () => {
  const a = await Device.createSignedIn(randomUUID(), RESTORABLE_API_URL);
  const b = await a.addDevice();
  await a.rateCards(buildCardIds(3, 'yesterday'));
  await syncInOrder(a, b);
  const restoreBackup = await createBackup();
  await a.rateCards(buildCardIds(4, 'today'));
  await a.updateProfile({ examDate: '2027-07-18' });
  await a.sync();

  await restoreBackup();
  await syncInOrder(a, b);

  expect([await a.countServerLogs(), await b.countLogs()]).toEqual([7, 7]);
  expect(b.profile.examDate).toBe('2027-07-18');
});

test('the progress of an account that the backup lacks can move to its new id', async () => {
  const device = await loseAccountInRestore();
  await device.signIn();
  expect(await device.loadOwnerConflict()).toMatchObject({ kind: 'lostInRestore' });

  await device.account.resolveConflict('keep');
  await device.sync();

  expect(await device.countServerLogs()).toBe(5);
});

test('after a restore, the warning to another person counts synced records too', async () => {
  const device = await loseAccountInRestore();

  await device.signIn(randomUUID());

  expect(await device.loadOwnerConflict()).toMatchObject({ kind: 'otherPerson', unsyncedCount: 5 });
});
