import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { createTestRuntime, saveContent } from '@testing/createTestRuntime';
import { buildDeck, buildDeckContent } from '@testing/factories';
import { parseTime, rateCardAt } from '@testing/progress';

import { countAvailableNewCards, loadStudyOverview } from './studyOverview';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime(buildDeckContent(30));
});

function loadOverview(localTime, profile = {}) {
  return runtime.database.read((db) =>
    loadStudyOverview(db, { ...DEFAULT_PROFILE, ...profile }, parseTime(localTime)),
  );
}

it('counts a card once against the daily limit, however often it was rated', async () => {
  await rateCardAt(runtime, 'card-0', 'again', '2027-01-11 10:00');
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-11 10:10');

  expect(countAvailableNewCards(await loadOverview('2027-01-11 23:59'))).toBe(19);
});

it('resets the daily limit at local midnight', async () => {
  await rateCardAt(runtime, 'card-0', 'again', '2027-01-11 23:50');
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-12 00:00');

  expect(countAvailableNewCards(await loadOverview('2027-01-12 00:01'))).toBe(20);
});

it('offers no negative number of new cards after the limit was lowered', async () => {
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-11 10:00');

  expect(countAvailableNewCards(await loadOverview('2027-01-11 11:00', { newPerDay: 0 }))).toBe(0);
});

it('counts a review card as due from the start of its local day', async () => {
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-11 22:00');

  expect((await loadOverview('2027-01-12 23:59')).reviewCount).toBe(0);
  expect((await loadOverview('2027-01-13 00:00')).reviewCount).toBe(1);
});

it('counts a learning card as due from its exact time', async () => {
  await rateCardAt(runtime, 'card-0', 'again', '2027-01-11 10:00');

  expect(await loadOverview('2027-01-11 10:09')).toMatchObject({
    learningCount: 0,
    waitingCount: 1,
  });
  expect(await loadOverview('2027-01-11 10:10')).toMatchObject({
    learningCount: 1,
    waitingCount: 0,
  });
});

it('keeps the due cards of a paused deck and withholds its new ones', async () => {
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-01 10:00');

  const overview = await loadOverview('2027-01-11 10:00', { pausedDeckIds: ['deck'] });

  expect([overview.reviewCount, countAvailableNewCards(overview)]).toEqual([1, 0]);
});

it('hides a deck of another level', async () => {
  await saveContent(runtime, { decks: [buildDeck({ levels: ['P93'] })] });

  expect((await loadOverview('2027-01-11 10:00')).decks).toEqual([]);
});

it('counts a final review as due the day before the exam', async () => {
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-01 10:00');
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-03 10:00');

  expect((await loadOverview('2027-01-11 10:00')).reviewCount).toBe(0);
  expect((await loadOverview('2027-01-11 10:00', { examDate: '2027-01-12' })).reviewCount).toBe(1);
});
