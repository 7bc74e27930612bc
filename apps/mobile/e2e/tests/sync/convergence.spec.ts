import { expect, test } from '@playwright/test';
import { groupBy } from 'es-toolkit/array';

import { replayReviewLogs } from '@/features/scheduling/scheduler';
import { calculateStreak } from '@/features/streak/streak';
import { loadDailyStudySeconds } from '@/features/study-time/studySessions';
import { hasUploads } from '@/features/sync/syncStorage';
import { DAY_MS } from '@/utils/time';

import { createDevicePair, type Device, syncInOrder } from '../../support/device';
import { RandomScenario } from '../../support/randomScenario';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

async function loadProgress(device: Device, now: number) {
  const dailySeconds = await device.runtime.database.read(loadDailyStudySeconds);
  const streak = calculateStreak(dailySeconds, now);
  return { ...(await device.loadRecords()), profile: device.profile, dailySeconds, streak };
}

async function downloadServerStates({ runtime, account }: Device) {
  const headers = { Authorization: `Bearer ${account.session?.token}` };
  const { data } = await runtime.api.POST('/sync', { body: { cursor: 0 }, headers });
  return data?.cardStates
    .map(({ cardId, due, stability, reps }) => ({ cardId, due: Date.parse(due), stability, reps }))
    .sort((a, b) => a.cardId.localeCompare(b.cardId));
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three devices converge without losing a record, seed ${seed}`, async () => {
    const [a, b] = await createDevicePair();
    const devices = [a, b, await a.addDevice()];
    const scenario = new RandomScenario(seed, devices);
    await scenario.runSteps();

    for (const device of devices) device.isOffline = false;
    await syncInOrder(...devices, ...devices);

    const now = Date.now();
    const [progress, ...others] = await Promise.all(
      devices.map((device) => loadProgress(device, now)),
    );
    expect(others).toEqual([progress, progress]);
    expect(new Set(progress.logs.map((log) => log.id))).toEqual(scenario.expectedLogIds);
    expect(new Set(progress.badges.map((badge) => badge.badgeId))).toEqual(
      scenario.expectedBadgeIds,
    );
    expect(new Map(progress.sessions.map(({ id, durationSec }) => [id, durationSec]))).toEqual(
      scenario.expectedDurations,
    );
    expect(progress.logs.filter((log) => log.reviewedAt > now + DAY_MS)).toEqual([]);

    const logsByCard = groupBy(progress.logs, (log) => log.cardId);
    const expectedStates = Object.keys(logsByCard)
      .sort()
      .map((cardId) => ({ ...replayReviewLogs(logsByCard[cardId]), syncStatus: 'synced' }));
    expect(progress.states).toEqual(expectedStates);
    expect(expectedStates).toMatchObject(await downloadServerStates(a));

    for (const device of devices) device.syncRequests.length = 0;
    await syncInOrder(...devices);
    expect(devices.flatMap((device) => device.syncRequests).map(hasUploads)).toEqual([
      false,
      false,
      false,
    ]);
  });
}
