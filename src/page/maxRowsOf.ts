import { sumBy } from 'es-toolkit/math/sumBy';

import { MAX_GRID_SIDE, MIN_WORD_LENGTH } from '@/model/limits';

import type { Sheet } from './measureSheet';
import { roomForClues } from './room';

/**
 * The most rows that any grid can have above these clues; 0 if no grid leaves them room.
 *
 * Tries every division of the clues into two columns, as a subset sum. A word can run down only
 * in a grid with as many rows as it has letters, so each added row admits the next longer words.
 */
export function maxRowsOf(sheet: Sheet): number {
  const clues = [...sheet.clues.values()];
  const totalHeight = sumBy(clues, ({ height }) => height);
  const downHeights = new Set<number>();
  let maxRows = 0;

  for (let rows = MIN_WORD_LENGTH; rows <= MAX_GRID_SIDE; rows++) {
    const room = roomForClues(sheet, rows);
    for (const { height } of clues.filter(({ word }) => word.length === rows)) {
      for (const others of [0, ...downHeights]) {
        if (others + height <= room) downHeights.add(others + height);
      }
    }
    if ([...downHeights].some((down) => down <= room && totalHeight - down <= room)) maxRows = rows;
  }
  return maxRows;
}
