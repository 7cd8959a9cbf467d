import type { Grid } from '@/model/grid';

import {
  FRAME_OUTSET,
  MARGIN,
  MIN_GAP_UNDER_GRID,
  MIN_SQUARE_SIZE,
  PAGE_WIDTH,
  TITLE_LEADING,
} from './dimensions';
import { placeLine, type Drawing } from './drawing';
import type { Sheet } from './measureSheet';
import { placeClues } from './placeClues';
import { placeGrid } from './placeGrid';
import { roomForSquares, squareSizeOf } from './room';
import type { Font } from './text/font';
import { lineOf, type Line } from './text/lineOf';

export interface Pages {
  /** What a PDF reader shows in its title bar. */
  documentTitle: string;
  puzzle: Drawing;
  answerKey: Drawing;
}

const UNTITLED_DOCUMENT = 'Crossword';
/** From the top of a line, leaving room above it for accented capitals. */
const TITLE_BASELINE = 22.5;
/** A page with height to spare sets its clues this far from the grid. */
const MAX_GAP_UNDER_GRID = 26;

const KEY_LABEL_FONT: Font = { size: 13, weight: 'semibold' };
const KEY_LABEL_BASELINE = 21;
const KEY_LABEL_HEIGHT = 37;

/** Gives every line and square its place. The grid must be one that fits the sheet. */
export function placePages(sheet: Sheet, grid: Grid): Pages {
  const squareSize = squareSizeOf(sheet, grid);
  if (squareSize < MIN_SQUARE_SIZE) throw new Error('The clues do not fit under this grid');

  const title = sheet.title.lines.map((line, index) =>
    centre(line, MARGIN + TITLE_BASELINE + index * TITLE_LEADING),
  );
  const top = MARGIN + sheet.title.height;
  const squaresHeight = grid.rows * squareSize;
  const spareHeight = roomForSquares(sheet, grid) - squaresHeight;
  const gap = Math.min(MIN_GAP_UNDER_GRID + spareHeight, MAX_GAP_UNDER_GRID);
  const labelTop = MARGIN + title.length * TITLE_LEADING;

  return {
    documentTitle: sheet.title.text || UNTITLED_DOCUMENT,
    puzzle: [
      ...title,
      ...placeGrid(grid, { top, squareSize, showsAnswers: false }),
      ...placeClues(sheet, grid, top + squaresHeight + 2 * FRAME_OUTSET + gap),
    ],
    answerKey: [
      ...title,
      centre(lineOf('Answer Key', KEY_LABEL_FONT), labelTop + KEY_LABEL_BASELINE),
      ...placeGrid(grid, { top: labelTop + KEY_LABEL_HEIGHT, squareSize, showsAnswers: true }),
    ],
  };
}

function centre(line: Line, baseline: number) {
  return placeLine(line, { x: PAGE_WIDTH / 2, align: 'center', baseline });
}
