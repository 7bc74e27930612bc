export type TileSide = 'question' | 'answer';

/** Tiles are identified by their side and their card's id. */
export interface MatchingBoard {
  selection: Record<TileSide, string | null>;
  matchedIds: string[];
  /** The questions that were paired with a wrong answer. */
  missedIds: string[];
  /** The latest pair, while its feedback shows. */
  attempt: (Record<TileSide, string> & { isMatch: boolean }) | null;
}

export type TileStatus = 'idle' | 'selected' | 'correct' | 'wrong' | 'matched';

export const EMPTY_BOARD: MatchingBoard = {
  selection: { question: null, answer: null },
  matchedIds: [],
  missedIds: [],
  attempt: null,
};

/** Selects or deselects a tile. A selection on both sides becomes an attempt. */
export function selectTile(board: MatchingBoard, side: TileSide, cardId: string): MatchingBoard {
  if (board.matchedIds.includes(cardId)) return { ...board, attempt: null };
  const selection = {
    ...board.selection,
    [side]: board.selection[side] === cardId ? null : cardId,
  };
  const { question, answer } = selection;
  if (question === null || answer === null) return { ...board, selection, attempt: null };
  const isMatch = question === answer;
  return {
    selection: EMPTY_BOARD.selection,
    matchedIds: isMatch ? [...board.matchedIds, question] : board.matchedIds,
    missedIds: isMatch ? board.missedIds : [...board.missedIds, question],
    attempt: { question, answer, isMatch },
  };
}

export function getTileStatus(board: MatchingBoard, side: TileSide, cardId: string): TileStatus {
  if (board.attempt?.[side] === cardId) return board.attempt.isMatch ? 'correct' : 'wrong';
  if (board.matchedIds.includes(cardId)) return 'matched';
  return board.selection[side] === cardId ? 'selected' : 'idle';
}
