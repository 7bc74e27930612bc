import { findLineIndex } from './lyrics';

const LYRICS = [
  { startMs: 5000, text: 'First line' },
  { startMs: 9000, text: 'Second line' },
];

it.each([
  [0, -1],
  [5000, 0],
  [8000, 0],
  [8999.7, 1],
  [60_000, 1],
])('at %d ms returns line index %d', (positionMs, expected) => {
  expect(findLineIndex(LYRICS, positionMs)).toBe(expected);
});
