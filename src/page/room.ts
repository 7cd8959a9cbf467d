// How the grid and the clues share the height that the title leaves.
import type { Direction, PlacedWord } from '@/model/grid';

import {
  COLUMN_HEADING_HEIGHT,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  FRAME_OUTSET,
  MAX_GRID_HEIGHT,
  MAX_SQUARE_SIZE,
  MIN_GAP_UNDER_GRID,
  MIN_SQUARE_SIZE,
} from './dimensions';
import type { Sheet } from './measureSheet';

/** As much of a layout as its fit depends on: its size, and which way each word runs. */
export interface Outline {
  rows: number;
  cols: number;
  placements: readonly Pick<PlacedWord, 'word' | 'direction'>[];
}

const BOTH_FRAME_EDGES = 2 * FRAME_OUTSET;
const FIXED_HEIGHT = BOTH_FRAME_EDGES + MIN_GAP_UNDER_GRID + COLUMN_HEADING_HEIGHT;

const sharedRoom = ({ title }: Sheet) => CONTENT_HEIGHT - FIXED_HEIGHT - title.height;

/** The height that a column of clues may take under so many rows of the smallest squares. */
export function roomForClues(sheet: Sheet, rows: number): number {
  return sharedRoom(sheet) - rows * MIN_SQUARE_SIZE;
}

/** The height that the longer column of clues leaves for the squares. */
export function roomForSquares(sheet: Sheet, { placements }: Outline): number {
  const heights: Record<Direction, number> = { across: 0, down: 0 };
  for (const { word, direction } of placements) {
    heights[direction] += sheet.clues.get(word)?.height ?? 0;
  }
  return sharedRoom(sheet) - Math.max(heights.across, heights.down);
}

/** The side of the largest square that the ceilings and the clues allow. */
export function squareSizeOf(sheet: Sheet, outline: Outline): number {
  const height = Math.min(roomForSquares(sheet, outline), MAX_GRID_HEIGHT - BOTH_FRAME_EDGES);
  const width = CONTENT_WIDTH - BOTH_FRAME_EDGES;
  return Math.max(0, Math.min(MAX_SQUARE_SIZE, height / outline.rows, width / outline.cols));
}
