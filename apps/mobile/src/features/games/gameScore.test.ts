import { countCombo, countStars } from './gameScore';

it.each([
  [2, 0],
  [3, 1],
  [6, 2],
  [9, 3],
])('gives %d correct answers out of 10 %d stars', (correctCount, expected) => {
  expect(countStars(correctCount, 10)).toBe(expected);
});

it('restarts the combo after a mistake', () => {
  expect(countCombo([true, false, true, true].map((isCorrect) => ({ isCorrect })))).toBe(2);
});
