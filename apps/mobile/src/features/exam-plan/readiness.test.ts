import { DAY_MS } from '@/utils/time';
import { createTestRuntime } from '@testing/createTestRuntime';
import { buildDeckContent } from '@testing/factories';
import { parseTime, rateCardAt } from '@testing/progress';

import { loadReadiness } from './readiness';

const STABILITY_AFTER_EASY = 2.3065;

it('expects 90% recall of a card after its stability, and none of unseen cards', async () => {
  const runtime = await createTestRuntime(buildDeckContent(4));
  await rateCardAt(runtime, 'card-0', 'easy', '2027-01-11 12:00');
  const examAt = parseTime('2027-01-11 12:00') + STABILITY_AFTER_EASY * DAY_MS;

  const actual = await runtime.database.read((db) => loadReadiness(db, 'P3', examAt));

  expect(actual).toMatchObject([
    { cardCount: 4, seenCount: 1, recalledCount: expect.closeTo(0.9) },
  ]);
});
