import { EMPTY_BOARD, getTileStatus, selectTile } from './matchingBoard';

const selectTiles = (...tiles) =>
  tiles.reduce((board, [side, cardId]) => selectTile(board, side, cardId), EMPTY_BOARD);

it.each([
  ['question', 'answer'],
  ['answer', 'question'],
])('matches a pair selected %s first', (firstSide, secondSide) => {
  expect(selectTiles([firstSide, 'a'], [secondSide, 'a'])).toMatchObject({
    matchedIds: ['a'],
    missedIds: [],
  });
});

it('counts a wrong pair against its question only', () => {
  expect(selectTiles(['question', 'a'], ['answer', 'b'])).toMatchObject({
    matchedIds: [],
    missedIds: ['a'],
  });
});

it('deselects a tile on its second tap', () => {
  expect(getTileStatus(selectTiles(['question', 'a'], ['question', 'a']), 'question', 'a')).toBe(
    'idle',
  );
});

it('does not match a pair twice', () => {
  const board = selectTiles(['question', 'a'], ['answer', 'a'], ['answer', 'a'], ['question', 'a']);

  expect(board).toMatchObject({ matchedIds: ['a'], attempt: null });
});
