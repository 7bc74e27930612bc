import { vectors } from '@testing/fsrsVectors.json';

import { applyRating, getReviewTimestamp, replayReviewLogs } from './scheduler';

const NOW = Date.parse('2027-01-11T12:00:00Z');

function buildLog(id, rating, reviewedAt) {
  return { id, cardId: 'card', rating, reviewedAt };
}

it.each(vectors)('agrees with py-fsrs on the sequence $name', ({ steps }) => {
  let state = null;
  for (const { rating, reviewedAt, expected } of steps) {
    state = applyRating(state, buildLog('log', rating, Date.parse(reviewedAt)));

    expect(state).toMatchObject({
      state: expected.state,
      lapses: expected.lapses,
      due: Date.parse(expected.due),
      stability: expect.closeTo(expected.stability, 3),
      difficulty: expect.closeTo(expected.difficulty, 3),
    });
  }
});

it('replays logs in time order, whatever order they arrive in', () => {
  const logs = [buildLog('b', 'easy', NOW), buildLog('a', 'again', NOW + 86_400_000)];

  expect(replayReviewLogs(logs.toReversed())).toMatchObject({ state: 'relearning', lapses: 1 });
});

it('orders logs with equal timestamps by id', () => {
  const logs = [buildLog('b', 'easy', NOW), buildLog('a', 'again', NOW)];

  expect(replayReviewLogs(logs)).toMatchObject({ state: 'review', lapses: 0 });
});

it('timestamps a log after the last review when the clock went back', () => {
  const state = applyRating(null, buildLog('log', 'easy', NOW));

  expect(getReviewTimestamp(state, NOW - 5000)).toBe(NOW + 1);
});
