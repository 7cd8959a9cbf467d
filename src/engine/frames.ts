import { range } from 'es-toolkit/math/range';

import { MAX_GRID_SIDE } from '@/model/limits';

import type { Brief, Judged } from './judge';
import { between, pick, type Random } from './random';

/** Columns per row. Frames near square pack best, and wide ones print larger than tall ones. */
const BEST_SHAPE = 1.3;
/** How far, as a logarithm, the usual frame strays from that. Any shape gets an occasional turn. */
const SHAPE_SPREAD = 0.45;
/** Favours frames that use all the area allowed: one 6% short of it comes up half as often. */
const ROOMINESS_POWER = 12;
/** How often a frame may equal the leader's area, to look for more crossings or larger squares. */
const TIE_SHARE = 0.1;

/** The rectangle that an attempt must stay inside. */
export interface Frame {
  rows: number;
  cols: number;
  /** Whether to give up on a board as soon as its clues overflow the page. */
  mustFitPage: boolean;
}

/** A frame in which a complete layout has a good chance of beating the leader. */
export function nextFrame(brief: Brief, { verdict, layout }: Judged, random: Random): Frame {
  const { maxRows } = brief.page;
  const area = layout.rows * layout.cols;
  const fullWidth = (rows: number, mustFitPage: boolean) => ({
    rows,
    cols: MAX_GRID_SIDE,
    mustFitPage,
  });

  switch (verdict) {
    case 'incomplete':
      // Whether the words interlock is settled first, whatever the page says.
      return fullWidth(MAX_GRID_SIDE, false);
    case 'tooTall':
      // Half of the time goes to a layout that fits, half to a nearer miss in case none does.
      return maxRows > 0 && random() < 0.5
        ? fullWidth(between(random, Math.min(layout.rows - 1, maxRows), maxRows), true)
        : fullWidth(between(random, layout.rows - 1, layout.rows), false);
    case 'repeat':
      return fullWidth(maxRows, true);
    case 'familiar':
      return random() < 0.5 ? fullWidth(maxRows, true) : frameWithin(area, brief, random);
    case 'good':
      return frameWithin(random() < TIE_SHARE ? area : area - 1, brief, random);
  }
}

function frameWithin(area: number, brief: Brief, random: Random): Frame {
  const lengths = brief.words.map(({ length }) => length);
  const longest = Math.max(...lengths);
  const frames = range(Math.min(...lengths), brief.page.maxRows + 1)
    .map((rows) => ({
      rows,
      cols: Math.min(Math.floor(area / rows), MAX_GRID_SIDE),
      mustFitPage: true,
    }))
    .filter(({ cols }) => cols >= longest);
  if (frames.length === 0) return frameWithin(area + 1, brief, random);

  return pick(random, frames, ({ rows, cols }) => {
    const oddness = Math.log(cols / rows / BEST_SHAPE) / SHAPE_SPREAD;
    return ((rows * cols) / area) ** ROOMINESS_POWER / Math.hypot(1, oddness) ** 3;
  });
}
