import { countDaysUntil, DAY_MS } from '@/utils/time';
import { parseTime } from '@testing/progress';

import { getEffectiveDue } from './finalReview';

const EXAM = parseTime('2027-09-12 00:00');
const schedule = {
  cardId: 'card',
  stability: 200,
  lastReview: EXAM - 90 * DAY_MS,
  due: EXAM + 110 * DAY_MS,
};

it('keeps the due date without an exam', () => {
  expect(getEffectiveDue(schedule, null)).toBe(schedule.due);
});

it('keeps a due date that falls before the exam', () => {
  expect(getEffectiveDue({ ...schedule, due: EXAM - 1 }, EXAM)).toBe(EXAM - 1);
});

it('spreads final reviews of stable cards over the last 28 days', () => {
  const daysBeforeExam = Array.from({ length: 1000 }, (_, index) =>
    countDaysUntil('2027-09-12', getEffectiveDue({ ...schedule, cardId: `card-${index}` }, EXAM)),
  );

  expect(new Set(daysBeforeExam)).toEqual(
    new Set(Array.from({ length: 28 }, (_, index) => index + 1)),
  );
});

it('gives no second final review to a card reviewed within its window', () => {
  const reviewed = { ...schedule, lastReview: EXAM - 20 * DAY_MS };

  expect(getEffectiveDue(reviewed, EXAM)).toBe(schedule.due);
});
