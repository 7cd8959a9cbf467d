import { uniqBy } from 'es-toolkit/array/uniqBy';

import { squaresOf, type Grid, type Square } from '@/model/grid';

import { FRAME_OUTSET, PAGE_WIDTH } from './dimensions';
import { placeLine, type Box, type Drawing } from './drawing';
import { capHeightOf, type Font } from './text/font';
import { lineOf } from './text/lineOf';

const FRAME_BORDER = 1.6;
const SQUARE_BORDER = 0.8;
/** A white gap would look like a square to fill in, and black wastes ink. */
const UNUSED_FILL = '#e3e3e3';

const NUMBER_INSET = 1.8;
const MIN_NUMBER_SIZE = 6;

// As shares of a square's side.
const NUMBER_SIZE_SHARE = 0.25;
const LETTER_SIZE_SHARE = 0.5;
/** A little below centre, so that the widest letter stays clear of the number. */
const LETTER_BASELINE_SHARE = 0.77;

/** Turns rows and columns into points on the page. */
interface Scale {
  squareSize: number;
  xOf(col: number): number;
  yOf(row: number): number;
}

interface GridSetting {
  top: number;
  squareSize: number;
  showsAnswers: boolean;
}

/** The numbered grid, centred across the page. Its text comes in reading order. */
export function placeGrid(grid: Grid, { top, squareSize, showsAnswers }: GridSetting): Drawing {
  const scale: Scale = {
    squareSize,
    xOf: (col) => PAGE_WIDTH / 2 + (col - grid.cols / 2) * squareSize,
    yOf: (row) => top + FRAME_OUTSET + row * squareSize,
  };
  const squares = squaresOf(grid).sort((a, b) => a.row - b.row || a.col - b.col);
  return [
    ...placeSquares(grid, squares, scale),
    ...placeNumbers(grid, scale),
    ...(showsAnswers ? placeLetters(squares, scale) : []),
  ];
}

function placeSquares(
  { rows, cols }: Grid,
  squares: Square[],
  { squareSize, xOf, yOf }: Scale,
): Box[] {
  const frame = { x: xOf(0), y: yOf(0), width: cols * squareSize, height: rows * squareSize };
  const square = { width: squareSize, height: squareSize, fill: 'white', border: SQUARE_BORDER };
  return [
    { kind: 'box', ...frame, fill: UNUSED_FILL, border: 0 },
    ...squares.map(({ row, col }): Box => ({ kind: 'box', ...square, x: xOf(col), y: yOf(row) })),
    { kind: 'box', ...frame, fill: 'none', border: FRAME_BORDER },
  ];
}

function placeNumbers({ placements }: Grid, { squareSize, xOf, yOf }: Scale) {
  const size = Math.max(MIN_NUMBER_SIZE, NUMBER_SIZE_SHARE * squareSize);
  const font: Font = { size, weight: 'regular' };
  return uniqBy(placements, ({ number }) => number)
    .sort((a, b) => a.number - b.number)
    .map(({ row, col, number }) =>
      placeLine(lineOf(String(number), font), {
        x: xOf(col) + NUMBER_INSET,
        align: 'left',
        baseline: yOf(row) + NUMBER_INSET + capHeightOf(font),
      }),
    );
}

function placeLetters(squares: Square[], { squareSize, xOf, yOf }: Scale) {
  const font: Font = { size: LETTER_SIZE_SHARE * squareSize, weight: 'semibold' };
  return squares.map(({ row, col, letter }) =>
    placeLine(lineOf(letter, font), {
      x: xOf(col) + squareSize / 2,
      align: 'center',
      baseline: yOf(row) + LETTER_BASELINE_SHARE * squareSize,
    }),
  );
}
