import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { createTestRuntime, saveContent } from '@testing/createTestRuntime';
import { buildCard, buildDeck, buildSubject } from '@testing/factories';
import { parseTime, rateCardAt, recordStudyAt } from '@testing/progress';

import { loadStatistics } from './statistics';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime({
    subjects: [buildSubject(), buildSubject({ id: 'geography', sortIndex: 1 })],
    decks: [
      buildDeck({ id: 'a' }),
      buildDeck({ id: 'b' }),
      buildDeck({ id: 'c', subjectId: 'geography' }),
    ],
    cards: ['a', 'b', 'c'].map((deckId) => buildCard({ id: `card-${deckId}`, deckId })),
  });
});

function loadStatisticsAt(localTime = '2027-01-13 12:00', profile = {}) {
  return runtime.database.read((db) =>
    loadStatistics(db, { ...DEFAULT_PROFILE, ...profile }, parseTime(localTime)),
  );
}

async function rateRepeatedly(cardId, againCount, easyCount) {
  const ratings = [...Array(againCount).fill('again'), ...Array(easyCount).fill('easy')];
  for (const rating of ratings) await rateCardAt(runtime, cardId, rating, '2027-01-11 10:00');
}

const listValues = (series) => series.map(({ value }) => value);

it('reports zeros and empty lists without any history', async () => {
  expect(await loadStatisticsAt()).toMatchObject({
    reviewCount: 0,
    elapsedMs: 0,
    totalStudySec: 0,
    subjectTotals: [],
    weakestDecks: [],
    forgottenCards: [],
  });
});

it('totals the reviews and their time', async () => {
  await rateRepeatedly('card-a', 1, 2);

  expect(await loadStatisticsAt()).toMatchObject({
    reviewCount: 3,
    correctCount: 2,
    elapsedMs: 15_000,
  });
});

it('adds up the decks of each subject', async () => {
  await rateRepeatedly('card-a', 1, 1);
  await rateRepeatedly('card-b', 0, 2);
  await rateRepeatedly('card-c', 1, 0);

  expect((await loadStatisticsAt()).subjectTotals).toMatchObject([
    { subject: { id: 'history' }, reviewCount: 4, correctCount: 3 },
    { subject: { id: 'geography' }, reviewCount: 1, correctCount: 0 },
  ]);
});

it('lists the last 30 days of study time, with 0 for days without study', async () => {
  await recordStudyAt(runtime, '2026-12-14 10:00', 9);
  await recordStudyAt(runtime, '2026-12-15 10:00', 2);
  await recordStudyAt(runtime, '2027-01-13 10:00', 3, 'game');

  expect(listValues((await loadStatisticsAt()).recentStudySeconds)).toEqual([
    120,
    ...Array(28).fill(0),
    180,
  ]);
});

it('spans the activity calendar from a Monday to today', async () => {
  const { activitySeconds } = await loadStatisticsAt();

  expect([activitySeconds[0].localDate, activitySeconds.at(-1).localDate]).toEqual([
    '2026-10-05',
    '2027-01-13',
  ]);
});

it('counts a card as learned only in the week of its first Easy rating', async () => {
  await rateCardAt(runtime, 'card-a', 'easy', '2027-01-10 23:59');
  await rateCardAt(runtime, 'card-a', 'easy', '2027-01-12 10:00');
  await rateCardAt(runtime, 'card-b', 'again', '2027-01-10 23:50');
  await rateCardAt(runtime, 'card-b', 'easy', '2027-01-11 00:00');
  await rateCardAt(runtime, 'card-c', 'easy', '2026-10-01 10:00');

  expect(listValues((await loadStatisticsAt()).weeklyLearnedCounts)).toEqual([0, 0, 0, 0, 1, 1]);
});

it('forecasts an overdue card for today', async () => {
  await rateCardAt(runtime, 'card-a', 'easy', '2026-12-01 10:00');

  expect(listValues((await loadStatisticsAt()).dueCounts)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it('forecasts the final review of a card that is due after the exam', async () => {
  for (const date of ['2026-11-01', '2026-11-10', '2027-01-01'])
    await rateCardAt(runtime, 'card-a', 'easy', `${date} 10:00`);
  const countDueCards = async (examDate) =>
    Math.max(...listValues((await loadStatisticsAt('2027-01-26 12:00', { examDate })).dueCounts));

  expect([await countDueCards(null), await countDueCards('2027-02-01')]).toEqual([0, 1]);
});

it('ranks the weakest deck first and omits a deck with few reviews', async () => {
  await rateRepeatedly('card-a', 2, 8);
  await rateRepeatedly('card-b', 6, 4);
  await rateRepeatedly('card-c', 2, 0);

  expect((await loadStatisticsAt()).weakestDecks.map(({ deck }) => deck.id)).toEqual(['b', 'a']);
});

it('ranks forgotten cards by their Repeat ratings', async () => {
  await rateRepeatedly('card-a', 1, 1);
  await rateRepeatedly('card-b', 3, 1);
  await rateRepeatedly('card-c', 0, 1);

  expect((await loadStatisticsAt()).forgottenCards).toMatchObject([
    { id: 'card-b', againCount: 3 },
    { id: 'card-a', againCount: 1 },
  ]);
});

it('keeps the reviews of a removed card in the total but hides the card', async () => {
  await rateRepeatedly('card-a', 1, 0);

  await saveContent(runtime, { removedRecords: [{ kind: 'cards', id: 'card-a' }] });

  expect(await loadStatisticsAt()).toMatchObject({ reviewCount: 1, forgottenCards: [] });
});
