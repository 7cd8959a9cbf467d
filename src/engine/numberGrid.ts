import type { Grid, Layout, PlacedWord } from '@/model/grid';

/** Numbers the squares that start a word, row by row. Words that start together share a number. */
export function numberGrid({ rows, cols, placements }: Layout): Grid {
  const startOf = ({ row, col }: PlacedWord) => row * cols + col;
  const inReadingOrder = [...placements].sort((a, b) => startOf(a) - startOf(b));
  const starts = [...new Set(inReadingOrder.map(startOf))];
  return {
    rows,
    cols,
    placements: inReadingOrder.map((placement) => ({
      ...placement,
      number: starts.indexOf(startOf(placement)) + 1,
    })),
  };
}
