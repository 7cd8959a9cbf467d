import { uniqBy } from 'es-toolkit/array/uniqBy';

import { squaresOf, type Grid } from '@/model/grid';

import { FRAME_OUTSET, PAGE_WIDTH } from './dimensions';
import { placeLine, type Box, type Drawing } from './drawing';
import { capHeightOf, type Font } from './text/font';
import { lineOf } from './text/lineOf';

const FRAME_BORDER = 1.6;
const SQUARE_BORDER = 0.8;
/** A white gap would look like a square to fill in, and black wastes ink. */
const UNUSED_FILL = '#e3e3e3';

// As shares of a square's side.
const NUMBER_SIZE = 0.25;
const NUMBER_INSET = 0.075;
const LETTER_SIZE = 0.52;
/** A little below centre, so that the widest letter stays clear of the number. */
const LETTER_BASELINE = 0.77;

const MIN_NUMBER_POINTS = 6;

interface GridSetting {
  top: number;
  squareSize: number;
  showsAnswers: boolean;
}

/** The numbered grid, centred across the page. */
export function placeGrid(grid: Grid, { top, squareSize, showsAnswers }: GridSetting): Drawing {
  const xOf = (col: number) => PAGE_WIDTH / 2 + (col - grid.cols / 2) * squareSize;
  const yOf = (row: number) => top + FRAME_OUTSET + row * squareSize;
  const area = (row: number, col: number, { rows, cols } = { rows: 1, cols: 1 }) =>
    ({
      kind: 'box',
      x: xOf(col),
      y: yOf(row),
      width: cols * squareSize,
      height: rows * squareSize,
    }) as const;

  const numberFont: Font = {
    size: Math.max(MIN_NUMBER_POINTS, NUMBER_SIZE * squareSize),
    weight: 'regular',
  };
  const numbers = uniqBy(grid.placements, ({ number }) => number)
    .sort((a, b) => a.number - b.number)
    .map(({ row, col, number }) =>
      placeLine(lineOf(String(number), numberFont), {
        x: xOf(col + NUMBER_INSET),
        align: 'left',
        baseline: yOf(row + NUMBER_INSET) + capHeightOf(numberFont),
      }),
    );

  const squares = squaresOf(grid).sort((a, b) => a.row - b.row || a.col - b.col);
  const letterFont: Font = { size: LETTER_SIZE * squareSize, weight: 'semibold' };
  const letters = (showsAnswers ? squares : []).map(({ row, col, letter }) =>
    placeLine(lineOf(letter, letterFont), {
      x: xOf(col + 0.5),
      align: 'center',
      baseline: yOf(row + LETTER_BASELINE),
    }),
  );

  return [
    { ...area(0, 0, grid), fill: UNUSED_FILL, border: 0 },
    ...squares.map(({ row, col }): Box => ({
      ...area(row, col),
      fill: 'white',
      border: SQUARE_BORDER,
    })),
    { ...area(0, 0, grid), fill: 'none', border: FRAME_BORDER },
    ...numbers,
    ...letters,
  ];
}
