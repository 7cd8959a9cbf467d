import { sumBy } from 'es-toolkit/math/sumBy';

import { DIRECTIONS } from '@/model/grid';

import { CLUE_LEADING } from './dimensions';
import { likelyOutlineOf } from './likelyOutlineOf';
import { maxRowsOf } from './maxRowsOf';
import type { Clue, Sheet } from './measureSheet';
import { roomForClues, type Outline } from './room';

export interface Overflow {
  /** How many printed lines must go, from both columns together. */
  excessLines: number;
  /** The fewest clues that can give up those lines, longest first. */
  clues: { word: string; lines: number }[];
}

/**
 * What must go for the clues to fit under a layout, or null if they fit.
 *
 * Without a layout, only clues that fit under no grid at all overflow. The advice then makes room
 * for a likely grid, since the flattest conceivable one is seldom there to be found.
 */
export function findOverflow(sheet: Sheet, layout?: Outline): Overflow | null {
  if (!layout && maxRowsOf(sheet) > 0) return null;

  const { rows, placements } = layout ?? likelyOutlineOf(sheet);
  const columns = DIRECTIONS.map((direction) => {
    const clues = placements
      .filter((placement) => placement.direction === direction)
      .flatMap(({ word }) => sheet.clues.get(word) ?? []);
    return columnOverflow(clues, roomForClues(sheet, rows));
  });

  const excessLines = sumBy(columns, (column) => column.excessLines);
  if (excessLines === 0) return null;
  const marked = longestFirst(columns.flatMap((column) => column.marked));
  return { excessLines, clues: marked.map(({ word, lines }) => ({ word, lines: lines.length })) };
}

function columnOverflow(clues: Clue[], room: number) {
  const excessHeight = sumBy(clues, ({ height }) => height) - room;
  const excessLines = Math.max(0, Math.ceil(excessHeight / CLUE_LEADING));

  const marked: Clue[] = [];
  let freedLines = 0;
  for (const clue of longestFirst(clues)) {
    // However short it gets, a clue keeps one line.
    const spareLines = clue.lines.length - 1;
    if (freedLines >= excessLines || spareLines === 0) break;
    marked.push(clue);
    freedLines += spareLines;
  }
  return { excessLines, marked };
}

function longestFirst(clues: Clue[]) {
  return [...clues].sort((a, b) => b.lines.length - a.lines.length);
}
