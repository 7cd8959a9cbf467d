import { DIRECTIONS, type Direction, type Grid } from '@/model/grid';

import {
  CLUE_FONT,
  CLUE_INDENT,
  CLUE_LEADING,
  COLUMN_HEADING_HEIGHT,
  COLUMN_WIDTH,
  GAP_ABOVE_CLUE,
  GUTTER,
  MARGIN,
} from './dimensions';
import { placeLine, type Drawing } from './drawing';
import type { Clue, Sheet } from './measureSheet';
import type { Font } from './text/font';
import { lineOf } from './text/lineOf';

const COLUMNS: Record<Direction, { heading: string; left: number }> = {
  across: { heading: 'Across', left: MARGIN },
  down: { heading: 'Down', left: MARGIN + COLUMN_WIDTH + GUTTER },
};

const HEADING_FONT: Font = { size: 12, weight: 'semibold' };
const HEADING_BASELINE = 10;
const RULE_TOP = 14.5;
const RULE_THICKNESS = 0.6;

const NUMBER_FONT: Font = { ...CLUE_FONT, weight: 'semibold' };
const GAP_AFTER_NUMBER = 6.5;
/** From the top of a line, leaving room under it for descenders. */
const CLUE_BASELINE = 10.5;

/** The Across and Down columns, side by side from `top` down. */
export function placeClues(sheet: Sheet, grid: Grid, top: number): Drawing {
  return DIRECTIONS.flatMap((direction) => {
    const { heading, left } = COLUMNS[direction];
    const placements = grid.placements
      .filter((placement) => placement.direction === direction)
      .sort((a, b) => a.number - b.number);

    const column = placeHeading(heading, left, top);
    let clueTop = top + COLUMN_HEADING_HEIGHT;
    for (const { word, number } of placements) {
      const clue = sheet.clues.get(word);
      if (!clue) throw new Error(`The grid holds ${word}, which has no clue`);
      column.push(...placeClue(clue, number, left, clueTop));
      clueTop += clue.height;
    }
    return column;
  });
}

function placeHeading(heading: string, left: number, top: number): Drawing {
  const rule = { x: left, y: top + RULE_TOP, width: COLUMN_WIDTH, height: RULE_THICKNESS };
  return [
    placeLine(lineOf(heading, HEADING_FONT), {
      x: left,
      align: 'left',
      baseline: top + HEADING_BASELINE,
    }),
    { kind: 'box', ...rule, fill: 'black', border: 0 },
  ];
}

function placeClue({ lines }: Clue, number: number, left: number, top: number): Drawing {
  const x = left + CLUE_INDENT;
  const baseline = top + GAP_ABOVE_CLUE + CLUE_BASELINE;
  return [
    placeLine(lineOf(String(number), NUMBER_FONT), {
      x: x - GAP_AFTER_NUMBER,
      align: 'right',
      baseline,
    }),
    ...lines.map((line, index) =>
      placeLine(line, { x, align: 'left', baseline: baseline + index * CLUE_LEADING }),
    ),
  ];
}
