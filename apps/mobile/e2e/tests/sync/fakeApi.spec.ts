import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { test as base, expect } from '@playwright/test';

import { createFakeApiServer } from '../../../dev/fakeApi/server';
import { Device } from '../../support/device';

const test = base.extend<{ apiUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  apiUrl: async ({}, provide) => {
    const server = createFakeApiServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.close();
  },
});

function setBehavior(apiUrl: string, query = '') {
  return fetch(`${apiUrl}/behavior?${query}`, { method: 'PUT' });
}

test('changes stay queued during a 503 and are sent after it', async ({ apiUrl }) => {
  const device = await Device.createSignedIn('ayse', apiUrl);
  await device.rateCards(['card']);
  await setBehavior(apiUrl, 'status=503');
  await expect(device.sync()).rejects.toMatchObject({ status: 503 });
  expect(await device.loadSummary()).toMatchObject({ pendingCount: 1 });

  await setBehavior(apiUrl);
  await device.sync();

  expect(await device.loadSummary()).toMatchObject({ pendingCount: 0 });
});

test('a rating does not wait for a slow sync', async ({ apiUrl }) => {
  const device = await Device.createSignedIn('ayse', apiUrl);
  await setBehavior(apiUrl, 'delayMs=1000');
  device.syncRequests.length = 0;
  const sync = device.sync().then(() => 'sync');
  await expect.poll(() => device.syncRequests, { intervals: [5] }).not.toEqual([]);

  const first = await Promise.race([sync, device.rateCards(['card']).then(() => 'rating')]);
  await sync;

  expect(first).toBe('rating');
});

test('a 429 reports its Retry-After period', async ({ apiUrl }) => {
  const device = await Device.createSignedIn('ayse', apiUrl);
  await setBehavior(apiUrl, 'status=429');

  await expect(device.sync()).rejects.toMatchObject({ retryAfterMs: 10_000 });
});

test('a 422 that names no record fails the run instead of repeating it', async ({ apiUrl }) => {
  const device = await Device.createSignedIn('ayse', apiUrl);
  await setBehavior(apiUrl, 'status=422');

  await expect(device.sync()).rejects.toMatchObject({ status: 422 });
});

test('a refused ID token leaves a guest', async ({ apiUrl }) => {
  const device = await Device.createGuest(apiUrl);
  await setBehavior(apiUrl, 'status=401');

  await device.signIn('ayse');

  expect(device.account).toMatchObject({ owner: null, attempt: { status: 'refused' } });
});

test('a 401 during deletion keeps the local progress', async ({ apiUrl }) => {
  const device = await Device.createSignedIn('ayse', apiUrl);
  await device.rateCards(['card']);
  await setBehavior(apiUrl, 'status=401');

  await expect(device.account.deleteAccount()).rejects.toMatchObject({ status: 401 });

  expect(await device.countLogs()).toBe(1);
});
