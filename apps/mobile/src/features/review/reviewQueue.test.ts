import { DEFAULT_PROFILE } from '@/features/settings/profile';
import { createTestRuntime, saveContent } from '@testing/createTestRuntime';
import { buildCard, buildDeck, buildDeckContent, buildSubject } from '@testing/factories';
import { parseTime, rateCardAt } from '@testing/progress';

import { buildReviewQueue, getNextEntry } from './reviewQueue';

const NOW = parseTime('2027-01-11 12:00');
let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime(buildDeckContent(4));
});

function buildQueue(options = {}) {
  return runtime.database.read((db) => buildReviewQueue(db, DEFAULT_PROFILE, options, NOW));
}

it('puts review cards with the lowest recall first, then new cards', async () => {
  await rateCardAt(runtime, 'card-2', 'easy', '2027-01-08 12:00');
  await rateCardAt(runtime, 'card-3', 'easy', '2027-01-01 12:00');

  expect((await buildQueue()).upcomingCardIds).toEqual(['card-3', 'card-2', 'card-0', 'card-1']);
});

it('shows a due learning card before any other', async () => {
  await rateCardAt(runtime, 'card-2', 'easy', '2027-01-01 12:00');
  await rateCardAt(runtime, 'card-3', 'again', '2027-01-11 11:50');

  expect(getNextEntry(await buildQueue(), NOW).cardId).toBe('card-3');
});

it('shows other cards while a learning card waits', async () => {
  await rateCardAt(runtime, 'card-3', 'again', '2027-01-11 11:55');

  expect(getNextEntry(await buildQueue(), NOW).cardId).toBe('card-0');
});

it('leaves out new cards when a backlog is cleared', async () => {
  await rateCardAt(runtime, 'card-2', 'easy', '2027-01-01 12:00');

  expect((await buildQueue({ newCardLimit: 0 })).upcomingCardIds).toEqual(['card-2']);
});

it.each([{ subjectId: 'geography' }, { deckId: 'rivers' }])(
  'limits the queue to %j',
  async (scope) => {
    await saveContent(runtime, {
      subjects: [buildSubject({ id: 'geography' })],
      decks: [buildDeck({ id: 'rivers', subjectId: 'geography' })],
      cards: [buildCard({ id: 'river', deckId: 'rivers' })],
    });
    await rateCardAt(runtime, 'card-2', 'easy', '2027-01-01 12:00');

    expect((await buildQueue(scope)).upcomingCardIds).toEqual(['river']);
  },
);
