import { calculatePace } from './pace';

it.each([
  [{ daysUntilExam: 228, remainingCount: 4000, newPerDay: 20 }, { kind: 'onTrack' }],
  [
    { daysUntilExam: 227, remainingCount: 4000, newPerDay: 20 },
    { kind: 'behind', requiredPerDay: 21 },
  ],
  [
    { daysUntilExam: 20, remainingCount: 4000, newPerDay: 20 },
    { kind: 'outOfReach', reachableCount: 3000 },
  ],
  [{ daysUntilExam: 1, remainingCount: 0, newPerDay: 0 }, { kind: 'onTrack' }],
])('judges %j as %j', (input, expected) => {
  expect(calculatePace(input)).toEqual(expected);
});
