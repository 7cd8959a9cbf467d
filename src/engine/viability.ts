import type { PlacedWord } from '@/model/grid';

import type { Board } from './board';
import type { Frame, Size } from './frames';
import type { Brief } from './judge';
import { boundsOf } from './spots';

/**
 * A test for boards that no further word can redeem: those on which every longest word runs down,
 * and those whose clues already overflow. Dropping the second kind steers long clues to whichever
 * column has room for them.
 */
export function viabilityIn(frame: Frame, { words, page }: Brief): (board: Board) => boolean {
  const longest = Math.max(...words.map(({ length }) => length));
  const longestCount = words.filter(({ length }) => length === longest).length;
  const isLongestDown = ({ word, direction }: PlacedWord) =>
    word.length === longest && direction === 'down';

  const fits = ({ rows, cols }: Size, placements: readonly PlacedWord[]) =>
    page.squareSize({ rows, cols, placements }) >= page.minSquareSize;
  // Short clues fit even all in one column, and then the page need not be asked at every step.
  const allAcross = words.map((word): PlacedWord => ({
    word,
    row: 0,
    col: 0,
    direction: 'across',
  }));
  const mayOverflow = frame.mustFitPage && !fits(frame, allAcross);

  return ({ spots }) => {
    if (
      isLongestDown(spots[spots.length - 1]) &&
      spots.filter(isLongestDown).length === longestCount
    )
      return false;
    return !mayOverflow || fits(boundsOf(spots), spots);
  };
}
