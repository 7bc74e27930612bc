import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { cards } from '@/database/schema/content';
import { defineProgressValue } from '@/database/storedValue';
import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { DAY_MS } from '@/utils/time';
import { saveContent } from '@testing/createTestRuntime';
import { buildDeckContent } from '@testing/factories';

import { buildCardIds, createDevicePair, Device, NetworkError } from '../../support/device';

const NO_RECORDS = { logs: [], states: [], sessions: [], badges: [], exams: [] };

test('a 401 ends the sign-in and keeps the local data', async () => {
  const device = await Device.createSignedIn();
  await device.rateCards(buildCardIds(10));
  await device.revokeSession();

  await device.sync();

  expect(device.account).toMatchObject({ session: null, isSessionExpired: true });
  expect(await device.countLogs()).toBe(10);
});

test('logs queued before a 401 are uploaded when the same person signs in again', async () => {
  const device = await Device.createSignedIn();
  await device.rateCards(buildCardIds(10));
  await device.revokeSession();
  await device.sync();

  await device.signIn();
  await device.sync();

  expect(await device.countServerLogs()).toBe(10);
});

test("a guest's logs merge into the account, whose settings win unless they are unset", async () => {
  const subject = randomUUID();
  const first = await Device.createSignedIn(subject);
  await first.rateCards(buildCardIds(100));
  await first.updateProfile({ examDate: '2027-07-18' });
  await first.sync();
  const guest = await Device.createGuest();
  await guest.rateCards(buildCardIds(3));
  await guest.updateProfile({ examDate: '2027-09-01', reminderTime: '21:00' });

  await guest.signIn(subject);
  await guest.sync();
  await first.sync();

  expect([await first.countLogs(), await guest.countLogs()]).toEqual([103, 103]);
  expect(first.profile).toMatchObject({ examDate: '2027-07-18', reminderTime: '21:00' });
  expect(guest.profile).toEqual(first.profile);
});

test('a sign-in that cannot reach the server completes on a later retry', async () => {
  const device = await Device.createGuest();
  device.isOffline = true;
  await device.signIn(randomUUID());
  expect(device.account).toMatchObject({ owner: null, attempt: { status: 'deferred' } });

  device.isOffline = false;
  await device.account.retryDeferredSignIn();

  expect(device.account).toMatchObject({ session: expect.any(Object), attempt: null });
});

test('a token that is a day old is renewed by a sync', async () => {
  const device = await Device.createSignedIn();
  const issuedAt = Date.now() - DAY_MS;
  device.runtime.accountStore.setState({ session: { ...device.account.session!, issuedAt } });

  await device.sync();
  await device.restart();

  expect(device.account.session?.issuedAt).toBeGreaterThan(Date.now() - DAY_MS / 2);
});

test('signing out revokes the token', async () => {
  const device = await Device.createSignedIn();
  const headers = { Authorization: `Bearer ${device.account.session?.token}` };

  await device.account.signOut();

  await expect
    .poll(async () => (await device.runtime.api.POST('/auth/refresh', { headers })).response.status)
    .toBe(401);
});

test.describe('when another person signs in', () => {
  async function createConflict() {
    const device = await Device.createSignedIn();
    await device.rateCards(['synced']);
    await device.updateProfile({ examDate: '2027-07-18' });
    await device.sync();
    await device.account.signOut();
    await device.rateCards(buildCardIds(2));
    await device.signIn(randomUUID());
    return device;
  }

  test('the unsynced records are counted and nothing is dropped yet', async () => {
    const device = await createConflict();

    expect(await device.loadOwnerConflict()).toMatchObject({
      kind: 'otherPerson',
      unsyncedCount: 2,
    });
    expect(await device.countLogs()).toBe(3);
  });

  test("none of the owner's records or settings reach the new account", async () => {
    const device = await createConflict();

    await device.account.resolveConflict('discard');
    await device.sync();

    const other = await device.addDevice();
    expect([await device.loadRecords(), await other.loadRecords()]).toEqual([
      NO_RECORDS,
      NO_RECORDS,
    ]);
    expect(other.profile).toEqual(DEFAULT_PROFILE);
  });

  test("the owner's progress cannot be moved to the new account", async () => {
    const device = await createConflict();

    await expect(device.account.resolveConflict('keep')).rejects.toThrow('otherPerson');
  });

  test("a response to the previous owner's request is discarded", async () => {
    const [a, b] = await createDevicePair();
    await a.rateCards(['card']);
    await a.sync();
    b.responseHooks.push(async () => {
      await b.account.signOut();
      await b.signIn(randomUUID());
      await b.account.resolveConflict('discard');
    });

    await b.sync();

    expect(await b.loadRecords()).toEqual(NO_RECORDS);
  });
});

test.describe('deleting the account', () => {
  test('erases records, profile and progress values', async () => {
    const device = await Device.createSignedIn();
    const bestScore = defineProgressValue('bestScore', 0);
    await device.runtime.database.write((tx) => bestScore.save(tx, 9));
    await device.rateCards(['card']);
    await device.saveSession(randomUUID(), Date.now(), 60);
    await device.earnBadge('streak-1', Date.now());
    await device.saveMockExam(randomUUID());
    await device.updateProfile({ examDate: '2027-07-18' });

    await device.account.deleteAccount();

    expect(await device.loadRecords()).toEqual(NO_RECORDS);
    expect(await device.runtime.database.read(bestScore.load)).toBe(0);
    expect(device.profile).toEqual(DEFAULT_PROFILE);
  });

  test('keeps device preferences and the content cache', async () => {
    const device = await Device.createSignedIn();
    await saveContent(device.runtime, buildDeckContent(3));
    await device.runtime.settingsStore.getState().updatePreferences({ language: 'en' });

    await device.account.deleteAccount();

    expect(device.runtime.settingsStore.getState().preferences.language).toBe('en');
    expect(await device.runtime.database.read((db) => db.$count(cards))).toBe(3);
  });

  test('makes the sync of another device fail without writing a row', async () => {
    const [a, b] = await createDevicePair();
    await b.rateCards(['card']);
    await a.account.deleteAccount();

    await b.sync();

    expect(b.account.isSessionExpired).toBe(true);
    expect(await a.countServerLogs()).toBe(0);
  });

  test("keeps another device's old progress out of the next account", async () => {
    const [a, b] = await createDevicePair();
    await b.rateCards(['card']);
    await a.account.deleteAccount();
    await b.sync();

    await b.signIn();

    expect(await b.loadOwnerConflict()).toMatchObject({ kind: 'deleted' });
  });

  test('fails offline and changes nothing', async () => {
    const device = await Device.createSignedIn();
    await device.rateCards(['card']);
    device.isOffline = true;

    await expect(device.account.deleteAccount()).rejects.toThrow(NetworkError);

    expect(device.account.session).not.toBeNull();
    expect(await device.countLogs()).toBe(1);
  });
});
