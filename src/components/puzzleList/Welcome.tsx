import type { Layout } from '@/model/grid';

import { Poster } from '../common/Poster';

const PICTURE: Layout = {
  rows: 4,
  cols: 5,
  placements: [
    { word: 'CLUE', row: 0, col: 2, direction: 'down' },
    { word: 'PRESS', row: 3, col: 0, direction: 'across' },
  ],
};

export function Welcome() {
  return (
    <Poster picture={PICTURE} title="No puzzles yet">
      Turn your own words and clues into a crossword that’s ready to print.
    </Poster>
  );
}
