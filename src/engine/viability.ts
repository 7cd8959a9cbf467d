import type { PlacedWord } from '@/model/grid';

import type { Board } from './board';
import type { Frame, Size } from './frames';
import type { Brief } from './judge';
import { boundsOf, type Spot } from './spots';

type Test = (spots: readonly Spot[]) => boolean;

/** A test that fails a board as soon as no further word could redeem it. */
export function viabilityIn(frame: Frame, brief: Brief): (board: Board) => boolean {
  const hasEveryLongestDown = everyLongestDown(brief);
  const overflows = overflowIn(frame, brief);
  return ({ spots }) => !hasEveryLongestDown(spots) && !overflows(spots);
}

function everyLongestDown({ words }: Brief): Test {
  const longest = Math.max(...words.map(({ length }) => length));
  const count = words.filter(({ length }) => length === longest).length;
  const isLongestDown = ({ word, direction }: Spot) =>
    word.length === longest && direction === 'down';
  // Only the word just laid can have made it so.
  return (spots) =>
    isLongestDown(spots[spots.length - 1]) && spots.filter(isLongestDown).length === count;
}

/** Dropping the boards whose clues already overflow steers each word to a column with room. */
function overflowIn(frame: Frame, { words, page }: Brief): Test {
  const overflows = ({ rows, cols }: Size, placements: readonly PlacedWord[]) =>
    page.squareSize({ rows, cols, placements }) < page.minSquareSize;
  // Short clues fit even all in one column, and then the page need not be asked at every step.
  const allAcross = words.map((word) => ({ word, row: 0, col: 0, direction: 'across' as const }));
  const isAtRisk = frame.mustFitPage && overflows(frame, allAcross);
  return (spots) => isAtRisk && overflows(boundsOf(spots), spots);
}
