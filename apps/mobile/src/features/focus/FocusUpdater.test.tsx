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
  await phaseNotifications.requestPermission();
  await applyAction('start', startedAt);
  await render(
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <FocusUpdater />
      </QueryClientProvider>
    </RuntimeContext>,
  );
  await waitFor(() => expect(phaseNotifications.scheduled).toHaveLength(2));
  return { runtime, phaseNotifications, applyAction, queryClient };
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

describe('when the progress is erased during a run', () => {
  async function eraseProgress({ runtime, queryClient }) {
    await runtime.accountStore.getState().eraseLocalProgress();
    await act(() => invalidateLocalQueries(queryClient));
  }

  it('cancels the notifications', async () => {
    const app = await launchWithRun(Date.now());

    await eraseProgress(app);

    await waitFor(() => expect(app.phaseNotifications.scheduled).toEqual([]));
  });

  it.each([
    ['stops the focus music', 'focusMusic', false],
    ['leaves a song playing', 'song', true],
  ])('%s', async (_name, kind, expected) => {
    const app = await launchWithRun(Date.now());
    app.runtime.playbackStore.getState().playTrack({ kind, mediaUrl: '/media/track.mp3' });

    await eraseProgress(app);

    await waitFor(() => expect(app.phaseNotifications.scheduled).toEqual([]));
    expect(app.runtime.services.audioPlayer.isPlaying).toBe(expected);
  });
});

it('logs a run that ended while the app was closed', async () => {
  const { runtime } = await launchWithRun(Date.now() - 3 * HOUR_MS);

  await waitFor(async () =>
    expect(await runtime.database.read((db) => db.select().from(studySessions))).toMatchObject([
      { durationSec: 1500 },
    ]),
  );
});
