import { ApiError } from '@/api/ApiError';

import { getBackoffDelay } from './backoff';
import { createSyncScheduler } from './syncScheduler';

const RUN_MS = 100;

function createScheduler() {
  const runSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RUN_MS)));
  return { runSync, ...createSyncScheduler(runSync).getState() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs one sync at a time', () => {
  const { runSync, requestSync } = createScheduler();

  requestSync();
  requestSync();

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('combines the requests made during a run into one more run', async () => {
  const { runSync, requestSync } = createScheduler();

  [1, 2, 3, 4].forEach(() => requestSync());
  await jest.runAllTimersAsync();

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('holds back a request until the pause ends', () => {
  const { runSync, requestSync, pauseSync } = createScheduler();
  const resumeSync = pauseSync();
  requestSync();
  expect(runSync).not.toHaveBeenCalled();

  resumeSync();

  expect(runSync).toHaveBeenCalledTimes(1);
});

it('retries a failed run until it succeeds', async () => {
  const { runSync, requestSync } = createScheduler();
  runSync.mockRejectedValueOnce(new Error('Offline')).mockRejectedValueOnce(new Error('Offline'));

  requestSync();
  await jest.runAllTimersAsync();

  expect(runSync).toHaveBeenCalledTimes(3);
});

it('starts a requested run without waiting for the backoff', async () => {
  const { runSync, requestSync } = createScheduler();
  runSync.mockRejectedValueOnce(new Error('Offline'));
  requestSync();
  await jest.advanceTimersByTimeAsync(0);

  requestSync();

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('starts no run before the Retry-After period ends', async () => {
  const { runSync, requestSync } = createScheduler();
  const response = { status: 429, headers: new Map([['Retry-After', '30']]) };
  runSync.mockRejectedValueOnce(new ApiError('POST /sync', response));
  requestSync();
  await jest.advanceTimersByTimeAsync(29_000);

  requestSync();
  expect(runSync).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

it('doubles the backoff up to five minutes', () => {
  const delays = [1, 2, 3, 2000].map((failureCount) => getBackoffDelay(failureCount, () => 0));

  expect(delays).toEqual([2000, 4000, 8000, 300_000]);
});

it('shortens the backoff by up to half at random', () => {
  expect(getBackoffDelay(2, () => 1)).toBe(2000);
});
