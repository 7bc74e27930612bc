import { userBadges } from '@/database/schema/progress';
import { createTestRuntime } from '@testing/createTestRuntime';
import { buildDeckContent } from '@testing/factories';
import { parseTime, rateCardAt, recordStudyAt } from '@testing/progress';

import { grantBadges, loadBadgeProgress } from './badgeProgress';

const BADGES = [
  ['streak', 1],
  ['streak', 3],
  ['cards', 2],
  ['duration', 10],
].map(([kind, threshold], sortIndex) => ({
  id: `${kind}-${threshold}`,
  kind,
  threshold,
  title: kind,
  icon: 'fire',
  sortIndex,
}));

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime({ ...buildDeckContent(2), badges: BADGES });
});

async function grantBadgeIds(localTime = '2027-01-11 23:00') {
  const granted = await runtime.database.write((tx) => grantBadges(tx, parseTime(localTime)));
  return granted.map((badge) => badge.id);
}

it.each([
  [4, []],
  [6, ['streak-1']],
  [10, ['streak-1', 'duration-10']],
])('grants after a session of %d minutes the badges %j', async (minutes, expectedIds) => {
  await recordStudyAt(runtime, '2027-01-11 10:00', minutes);

  expect(await grantBadgeIds()).toEqual(expectedIds);
});

it('writes a badge once, as pending, with the time of its first grant', async () => {
  await recordStudyAt(runtime, '2027-01-11 10:00', 6);
  await grantBadgeIds('2027-01-11 10:06');

  await grantBadgeIds('2027-01-11 20:00');

  expect(await runtime.database.read((db) => db.select().from(userBadges))).toEqual([
    { badgeId: 'streak-1', earnedAt: parseTime('2027-01-11 10:06'), syncStatus: 'pending' },
  ]);
});

it('does not add up separate sessions for a duration badge', async () => {
  await recordStudyAt(runtime, '2027-01-11 10:00', 6);
  await recordStudyAt(runtime, '2027-01-11 12:00', 6);

  expect(await grantBadgeIds()).toEqual(['streak-1']);
});

it.each([
  ['card-0', []],
  ['card-1', ['cards-2']],
])('counts distinct cards when card-0 and then %s are rated', async (secondCardId, expectedIds) => {
  await rateCardAt(runtime, 'card-0', 'again', '2027-01-11 10:00');
  await rateCardAt(runtime, secondCardId, 'easy', '2027-01-11 10:10');

  expect(await grantBadgeIds()).toEqual(expectedIds);
});

it('grants a streak badge whose streak ended before any evaluation', async () => {
  for (const day of [1, 2, 3]) await recordStudyAt(runtime, `2027-01-0${day} 10:00`, 5);

  expect(await grantBadgeIds()).toEqual(['streak-1', 'streak-3']);
});

it('reports the current streak as the progress of a locked badge', async () => {
  for (const day of ['01', '02', '11']) await recordStudyAt(runtime, `2027-01-${day} 10:00`, 5);

  const actual = await runtime.database.read((db) =>
    loadBadgeProgress(db, parseTime('2027-01-11 12:00')),
  );

  expect(actual.find((badge) => badge.id === 'streak-3')).toMatchObject({
    value: 1,
    earnedAt: null,
  });
});
