import { place, type Board } from './board';

/** The work of making a board, counted in moves carried and ranked. */
const BOARD_COST = 8;
/** Enough to count the boards of a beam, or the moves of a board (20 words × 2 × 25 × 25). */
const INDEX_BITS = 15;
const INDEX_RANGE = 1 << INDEX_BITS;

/**
 * Adds one word at a time, keeping only the best boards of each size, and returns the fullest
 * boards that it reached, best first. It pauses after each board that it makes.
 *
 * The width counts work, not boards. So the beam holds few boards early, when each has hundreds
 * of moves, and many at the end, when few of them can take another word.
 *
 * Of boards with the same outline only the best is kept. Otherwise rhymes, which can all swap
 * places, would fill the beam with one layout.
 */
export function* beamSearch(
  start: Board,
  width: number,
  isViable: (board: Board) => boolean,
): Generator<void, Board[]> {
  let boards = [start];
  for (;;) {
    const next: Board[] = [];
    const seen = new Set<number>();
    const ranking = rankMoves(boards);
    for (let rank = ranking.length - 1, room = width; rank >= 0 && room > 0; rank--) {
      const indexes = ranking[rank] & (INDEX_RANGE * INDEX_RANGE - 1);
      const parent = boards[indexes >> INDEX_BITS];
      const { spot } = parent.moves[indexes % INDEX_RANGE];
      const hash = parent.hash ^ spot.hash;
      if (seen.has(hash)) continue;
      const board = place(parent, spot);
      yield;
      if (!isViable(board)) continue;
      seen.add(hash);
      next.push(board);
      room -= BOARD_COST + board.moves.length;
    }
    if (next.length === 0) return boards;
    boards = next;
  }
}

/**
 * Every move of every board, worst first. Each is one number that holds the score that it leads
 * to, the board's index and the move's, because numbers sort natively, without a slow comparator.
 */
function rankMoves(boards: readonly Board[]): Float64Array {
  const keys = new Float64Array(boards.reduce((count, { moves }) => count + moves.length, 0));
  let count = 0;
  boards.forEach(({ score, moves }, board) => {
    for (let move = 0; move < moves.length; move++) {
      keys[count++] = ((score + moves[move].gain) * INDEX_RANGE + board) * INDEX_RANGE + move;
    }
  });
  return keys.sort();
}
