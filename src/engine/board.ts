// The placement rules. Nearly all of the search's time is spent here, so the loops count indexes:
// without a JIT, `for...of` takes twice as long.
import type { Frame } from './frames';
import { gainOf } from './gain';
import { hooksWithin } from './pieces';
import { between, type Random } from './random';
import { emptyLines, FIRST_LINE, spotOnLine, type Spot } from './spots';

/** Some words that interlock inside a frame. It never changes once `place` has returned it. */
export interface Board {
  /** For each line, the mask of its squares inside the frame, and of those that hold a letter. */
  inside: readonly number[];
  filled: number[];
  spots: readonly Spot[];
  /** The mask of the pieces still to be laid. */
  missing: number;
  /** Where those pieces can go now. */
  moves: Move[];
  /** The sum of the gains so far. */
  score: number;
  /** The same for the same outline, whichever words fill it and in whichever order they came. */
  hash: number;
  /** Random bits that all the boards of one attempt share. */
  luck: number;
}

interface Move {
  spot: Spot;
  gain: number;
}

export function emptyBoard({ rows, cols }: Frame, missing: number, random: Random): Board {
  const { across, down } = FIRST_LINE;
  const luck = between(random, 0, 2 ** 30) | 0;
  const inside = emptyLines()
    .fill((1 << cols) - 1, across, across + rows)
    .fill((1 << rows) - 1, down, down + cols);
  return { inside, filled: emptyLines(), spots: [], missing, moves: [], score: 0, hash: 0, luck };
}

/** The board with one more word. Its moves are derived from the old ones, never sought afresh. */
export function place(board: Board, spot: Spot): Board {
  const next: Board = {
    inside: board.inside,
    filled: board.filled.slice(),
    spots: [...board.spots, spot],
    missing: board.missing & ~spot.piece.bit,
    moves: [],
    score: board.score + gainOf(board, spot),
    hash: board.hash ^ spot.hash,
    luck: board.luck,
  };
  fill(next.filled, spot);
  keepMoves(next, board.moves, spot);
  addMovesThrough(next, spot, board.filled[spot.line]);
  return next;
}

export function fill(filled: number[], { word, line, span, firstCrossLine, crossSquare }: Spot) {
  filled[line] |= span;
  const square = 1 << crossSquare;
  const end = firstCrossLine + word.length;
  for (let crossLine = firstCrossLine; crossLine < end; crossLine++) filled[crossLine] |= square;
}

/** Nothing touches the word's ends, or its sides other than at a crossing: no accidental word. */
export function isClear(filled: readonly number[], { line, span, ends }: Spot): boolean {
  const here = filled[line];
  const beside = (filled[line - 1] | filled[line + 1]) & span & ~here;
  return !(beside | (here & ends));
}

/** Only a move that touches the placed word needs another look. It may now cross that word too. */
function keepMoves(board: Board, earlier: readonly Move[], placed: Spot) {
  const { filled, moves } = board;
  const { piece, rows, cols } = placed;
  const nearRows = rows | (rows << 1) | (rows >> 1);
  const nearCols = cols | (cols << 1) | (cols >> 1);
  for (let index = 0; index < earlier.length; index++) {
    const move = earlier[index];
    const { spot } = move;
    if (spot.piece === piece) continue;
    if (!(spot.rows & nearRows && spot.cols & nearCols)) moves.push(move);
    else if (agree(spot, placed) && isClear(filled, spot))
      moves.push({ spot, gain: gainOf(board, spot) });
  }
}

/** Two words may share a square only by crossing on the same letter. */
function agree(a: Spot, b: Spot): boolean {
  if (!(a.rows & b.rows && a.cols & b.cols)) return true;
  return a.line !== b.line && a.word[b.crossSquare - a.start] === b.word[a.crossSquare - b.start];
}

/** Adds the moves that cross the placed word, at any letter not yet `crossed`, and no other word. */
function addMovesThrough(board: Board, placed: Spot, crossed: number) {
  const { inside, filled, missing, moves } = board;
  const { piece, start, firstCrossLine, crossSquare } = placed;
  const { letters } = piece;
  const square = 1 << crossSquare;
  for (let letter = 0; letter < letters.length; letter++) {
    if ((crossed >> (start + letter)) & 1) continue;
    const line = firstCrossLine + letter;
    const others = filled[line] ^ square;
    const walls =
      (~inside[line] |
        filled[line - 1] |
        filled[line + 1] |
        others |
        (others << 1) |
        (others >> 1)) &
      ~square;
    // The room each way is the run of zeros between this square and the nearest wall.
    const wallsAfter = walls >> crossSquare;
    const roomAfter = 30 - Math.clz32(wallsAfter & -wallsAfter);
    const roomBefore = crossSquare - 32 + Math.clz32(walls & (square - 1));
    if (roomBefore + roomAfter === 0) continue;
    const { hooks, pieces } = hooksWithin(letters[letter], roomBefore, roomAfter);
    if (!(pieces & missing)) continue;
    for (let index = 0; index < hooks.length; index++) {
      const hook = hooks[index];
      if (hook.piece.bit & missing) {
        const spot = spotOnLine(hook.piece, line, crossSquare - hook.before);
        moves.push({ spot, gain: gainOf(board, spot) });
      }
    }
  }
}
