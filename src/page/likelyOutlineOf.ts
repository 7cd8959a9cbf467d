import { sumBy } from 'es-toolkit/math/sumBy';

import { DIRECTIONS } from '@/model/grid';

import type { Sheet } from './measureSheet';
import type { Outline } from './room';

/** A packed grid has about this many squares, used or not, for each letter of its words. */
const SQUARES_PER_LETTER = 2;

/** What a search can be expected to find: a square grid, with half of the words each way. */
export function likelyOutlineOf(sheet: Sheet): Outline {
  const words = [...sheet.clues.values()]
    .sort((a, b) => b.height - a.height)
    .map(({ word }) => word);
  const area = SQUARES_PER_LETTER * sumBy(words, ({ length }) => length);
  const side = Math.max(Math.ceil(Math.sqrt(area)), ...words.map(({ length }) => length));
  return {
    rows: side,
    cols: side,
    placements: words.map((word, index) => ({ word, direction: DIRECTIONS[index % 2] })),
  };
}
