import { buildValueAxis } from './valueAxis';

it.each([
  [0, 100, [0, 25, 50, 75, 100]],
  [0, 37, [0, 10, 20, 30, 40]],
  [0, 9, [0, 5, 10]],
  [0, 0.2, [0, 1]],
  [71.4, 86.2, [70, 75, 80, 85, 90]],
  [80, 80, [80, 81]],
])('covers %d to %d with the ticks %j', (lowest, highest, expected) => {
  expect(buildValueAxis(lowest, highest).ticks).toEqual(expected);
});
