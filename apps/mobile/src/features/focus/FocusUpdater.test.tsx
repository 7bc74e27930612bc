import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import { studySessions } from '@/database/schema/progress';
import { createQueryClient, invalidateLocalQueries } from '@/runtime/queryClient';
import { RuntimeContext } from '@/runtime/RuntimeContext';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';
import { createTestRuntime } from '@testing/createTestRuntime';

import { applyFocusAction } from './focusStorage';
import { FocusUpdater } from './FocusUpdater';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T15:00:00+03:00') }));
afterEach(() => jest.useRealTimers());

/** Renders the updater as the app does at launch, with a run that started at `startedAt`. */
async function launchWithRun(startedAt) {
  const runtime = await createTestRuntime();
  const { phaseNotifications, generateId } = runtime.services;
  const queryClient = createQueryClient(jest.fn());
  const applyAction = async (action, now) => {
    await runtime.database.write((tx) => applyFocusAction(tx, action, now, generateId));
    await act(() => invalidateLocalQueries(queryClient));
  };
  await phaseNotifications.requestPermission('Focus mode');
  await applyAction('start', startedAt);
  await render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <FocusUpdater />
      </QueryClientProvider>
    </RuntimeContext>,
  );
  await waitFor(() => expect(phaseNotifications.scheduled).toHaveLength(2));
  return { runtime, phaseNotifications, applyAction };
}

it('schedules a notification for the end of each phase', async () => {
  const startedAt = Date.now();

  const { phaseNotifications } = await launchWithRun(startedAt);

  expect(phaseNotifications.scheduled).toMatchObject([
    { phase: 'focus', endsAt: startedAt + 25 * MINUTE_MS, title: 'Focus time is up' },
    { phase: 'break', endsAt: startedAt + 30 * MINUTE_MS, title: 'Break is over' },
  ]);
});

it('cancels the notifications when the run is paused', async () => {
  const { phaseNotifications, applyAction } = await launchWithRun(Date.now());

  await applyAction('pause', Date.now());

  await waitFor(() => expect(phaseNotifications.scheduled).toEqual([]));
});

it('logs a run that ended while the app was closed', async () => {
  const { runtime } = await launchWithRun(Date.now() - 3 * HOUR_MS);

  await waitFor(async () =>
    expect(await runtime.database.read((db) => db.select().from(studySessions))).toMatchObject([
      { durationSec: 1500 },
    ]),
  );
});
