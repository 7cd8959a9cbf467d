// The sizes that decide what fits, in points. Every height is a multiple of half a point,
// so that sums of them are exact and "fits" never hangs on a rounding error.
import type { Font } from './text/font';

export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * MARGIN;

export const TITLE_FONT: Font = { size: 20, weight: 'semibold' };
export const TITLE_LEADING = 24;
export const GAP_UNDER_TITLE = 15;

export const MAX_SQUARE_SIZE = 28;
/** The smallest square that takes both a number and a pencilled letter. */
export const MIN_SQUARE_SIZE = 17;
export const MAX_GRID_HEIGHT = Math.floor(0.55 * PAGE_HEIGHT);
/** Kept clear on each side of the grid for the outer half of its frame. */
export const FRAME_OUTSET = 1;
export const MIN_GAP_UNDER_GRID = 14;

export const GUTTER = 18;
export const COLUMN_WIDTH = (CONTENT_WIDTH - GUTTER) / 2;
/** "Across" or "Down" and the rule under it. */
export const COLUMN_HEADING_HEIGHT = 17;

export const CLUE_FONT: Font = { size: 11, weight: 'regular' };
export const CLUE_LEADING = 13.5;
export const GAP_ABOVE_CLUE = 3;
/** Every line of a clue starts here, clear of a two-digit number. */
export const CLUE_INDENT = 21;
