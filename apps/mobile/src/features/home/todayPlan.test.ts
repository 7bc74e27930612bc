import { getTodayPlan } from './todayPlan';

const SECONDS_PER_CARD = 10;

function buildOverview(overrides) {
  const deck = { cardCount: 100, seenCount: 0, isPaused: false };
  const counts = { learningCount: 0, reviewCount: 0, overdueCount: 0, waitingCount: 0 };
  return { decks: [deck], newCardAllowance: 20, ...counts, ...overrides };
}

it.each([
  [
    'the backlog alone after a break',
    { reviewCount: 90, overdueCount: 80 },
    { kind: 'backlog', durationSec: 900 },
  ],
  ['due and new cards on a usual day', { reviewCount: 30 }, { kind: 'due', durationSec: 700 }],
  ['new cards when nothing is due', {}, { kind: 'new', durationSec: 400 }],
  ['a wait for a learning card', { newCardAllowance: 0, waitingCount: 1 }, { kind: 'waiting' }],
  ['extra cards after the daily limit', { newCardAllowance: 0 }, { kind: 'extra', cardCount: 10 }],
  [
    'nothing once every card is seen',
    { decks: [{ cardCount: 5, seenCount: 5 }] },
    { kind: 'complete' },
  ],
])('proposes %s', (_name, overrides, expected) => {
  expect(getTodayPlan(buildOverview(overrides), SECONDS_PER_CARD)).toEqual(expected);
});
