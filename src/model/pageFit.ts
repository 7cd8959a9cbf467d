import type { Layout } from './grid';

/** What the page tells the search: how much room a list's title and clues leave for its grid. */
export interface PageFit {
  /**
   * The side of a printed square under this layout, in points; 0 when the clues leave no room.
   * The search also asks about unfinished layouts, so adding a word must never raise it.
   */
  squareSize(layout: Layout): number;
  /** A layout fits when its squares are at least this large. */
  minSquareSize: number;
  /** No layout with more rows fits, however its words divide into Across and Down. */
  maxRows: number;
}
