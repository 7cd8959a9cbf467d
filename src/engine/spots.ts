import type { Direction, Layout, PlacedWord } from '@/model/grid';
import { MAX_GRID_SIDE } from '@/model/limits';

import type { Piece } from './pieces';
import { seededRandom } from './random';

/** Lines that stay empty, so that looking to either side of a word needs no bounds check. */
const PADDING = 2;

/** Rows and columns are both lines, numbered in one series, so across and down share all code. */
export const FIRST_LINE: Record<Direction, number> = {
  across: PADDING,
  down: PADDING + MAX_GRID_SIDE + PADDING,
};

export function emptyLines(): number[] {
  return new Array<number>(FIRST_LINE.down + MAX_GRID_SIDE + PADDING).fill(0);
}

/** A piece in one position. Bit n of a mask stands for the nth square of a line. */
export interface Spot extends PlacedWord {
  piece: Piece;
  line: number;
  /** Its first square on that line, and the mask of all its squares. */
  start: number;
  span: number;
  /** The mask of the squares just before it and just after it. */
  ends: number;
  /** The line through its first letter, and which square it takes on that line and the next. */
  firstCrossLine: number;
  crossSquare: number;
  /** The masks of the rows and the columns that it lies in. */
  rows: number;
  cols: number;
  /** Random bits, the same for every word of this length in this position. */
  hash: number;
}

export function spotOnLine(piece: Piece, line: number, start: number): Spot {
  const key = (line << 5) | start;
  let spot = piece.spots.get(key);
  if (!spot) piece.spots.set(key, (spot = makeSpot(piece, line, start, key)));
  return spot;
}

function makeSpot(piece: Piece, line: number, start: number, key: number): Spot {
  const isAcross = line < FIRST_LINE.down;
  const direction = isAcross ? 'across' : 'down';
  const crossSquare = line - FIRST_LINE[direction];
  const span = ((1 << piece.word.length) - 1) << start;
  return {
    word: piece.word,
    row: isAcross ? crossSquare : start,
    col: isAcross ? start : crossSquare,
    direction,
    piece,
    line,
    start,
    span,
    ends: ((span << 1) | (span >> 1)) & ~span,
    firstCrossLine: FIRST_LINE[isAcross ? 'down' : 'across'] + start,
    crossSquare,
    rows: isAcross ? 1 << crossSquare : span,
    cols: isAcross ? span : 1 << crossSquare,
    hash: (seededRandom((key << 5) | piece.word.length)() * 2 ** 30) | 0,
  };
}

export function spotAt(piece: Piece, direction: Direction, row: number, col: number): Spot {
  const [line, start] = direction === 'across' ? [row, col] : [col, row];
  return spotOnLine(piece, FIRST_LINE[direction] + line, start);
}

/** The smallest rectangle around the spots. */
export function boundsOf(spots: readonly Spot[]) {
  const rows = spots.reduce((mask, spot) => mask | spot.rows, 0);
  const cols = spots.reduce((mask, spot) => mask | spot.cols, 0);
  const top = 31 - Math.clz32(rows & -rows);
  const left = 31 - Math.clz32(cols & -cols);
  return { top, left, rows: 32 - Math.clz32(rows) - top, cols: 32 - Math.clz32(cols) - left };
}

export function layoutOf(spots: readonly Spot[]): Layout {
  const { top, left, rows, cols } = boundsOf(spots);
  const placements = spots.map(({ word, row, col, direction }) => ({
    word,
    row: row - top,
    col: col - left,
    direction,
  }));
  return { rows, cols, placements };
}
