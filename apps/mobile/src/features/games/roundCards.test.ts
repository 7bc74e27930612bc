import { createTestRuntime } from '@testing/createTestRuntime';
import { buildCard, buildDeck, buildDeckContent, buildSubject } from '@testing/factories';
import { rateCardAt } from '@testing/progress';

import { createSeededRandom } from '../../../dev/seededRandom';

import { loadRoundCards, SAMPLE_SIZE } from './roundCards';
import { buildStatements } from './roundSelection';

async function loadRound(runtime, mode, source = { deckId: 'deck' }) {
  return runtime.database.read((db) =>
    loadRoundCards(db, 'P3', { mode, source }, createSeededRandom(1)),
  );
}

const listIds = (round) => round.map(({ card }) => card.id).sort();

function buildContentWithAnswers(answers) {
  const cards = answers.map((back, index) => buildCard({ id: `card-${index}`, back }));
  return { ...buildDeckContent(0), cards };
}

it.each([
  ['trueFalse', 10],
  ['quickReview', 20],
  ['practice', 60],
])('draws a %s round of %d different cards from a deck of 60', async (mode, expectedCount) => {
  const round = await loadRound(await createTestRuntime(buildDeckContent(60)), mode);

  expect(new Set(listIds(round)).size).toBe(expectedCount);
});

it('draws six matching pairs with different answers', async () => {
  const answers = ['Rize', 'Sivas', 'Van', 'Kars', 'Muş', 'Bolu', 'Ordu'];
  const runtime = await createTestRuntime(
    buildContentWithAnswers([...answers, ...answers, ...answers]),
  );

  const actual = (await loadRound(runtime, 'matching')).map(({ card }) => card.back);

  expect([actual.length, new Set(actual).size]).toEqual([6, 6]);
});

it('returns a short matching round when the deck has too few different answers', async () => {
  const runtime = await createTestRuntime(
    buildContentWithAnswers([...Array(9).fill('Rize'), 'Van']),
  );

  expect(await loadRound(runtime, 'matching')).toHaveLength(2);
});

it('samples a subject for free practice', async () => {
  const runtime = await createTestRuntime(buildDeckContent(SAMPLE_SIZE + 10));

  expect(await loadRound(runtime, 'practice', { subjectId: 'history' })).toHaveLength(SAMPLE_SIZE);
});

it('omits decks of other levels', async () => {
  const runtime = await createTestRuntime({
    subjects: [buildSubject()],
    decks: [buildDeck(), buildDeck({ id: 'other', levels: ['P94'] })],
    cards: [buildCard(), buildCard({ id: 'other-card', deckId: 'other' })],
  });

  expect(listIds(await loadRound(runtime, 'practice', {}))).toEqual(['card-0']);
});

it.each([
  ['studied', ['card-0', 'card-1']],
  ['forgotten', ['card-1']],
])('draws only %s cards under that filter', async (filter, expectedIds) => {
  const runtime = await createTestRuntime(buildDeckContent(3));
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-11 10:00');
  await rateCardAt(runtime, 'card-1', 'again', '2027-01-11 10:01');

  expect(listIds(await loadRound(runtime, 'practice', { filter }))).toEqual(expectedIds);
});

it.each([
  [0.1, { isTrue: true, text: 'True statement of card-0' }],
  [0.9, { isTrue: false, text: 'False statement of card-0' }],
])('pairs a statement with its truth value for the random number %d', (randomValue, expected) => {
  expect(buildStatements([{ card: buildCard() }], () => randomValue)).toMatchObject([expected]);
});
