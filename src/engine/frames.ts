import { range } from 'es-toolkit/math/range';

import type { Layout } from '@/model/grid';
import { MAX_GRID_SIDE } from '@/model/limits';

import type { Brief, Judged } from './judge';
import { between, pick, type Random } from './random';

/** Columns per row. The longest word lies across, so frames a little wide pack best. */
const BEST_SHAPE = 1.4;
/**
 * How far frames stray from that shape. It is divided by the word count, because the best layout
 * of three words can have any shape, while that of twenty is seldom long and thin.
 */
const SHAPE_SPREAD = 8;
/** Favours frames that print large: one with 22 pt squares comes up half as often as with 28 pt. */
const SQUARE_SIZE_POWER = 3;
/**
 * Favours frames that use all the area allowed. It is multiplied by the word count: a frame 6% short
 * comes up half as often for eight words, and a sixth as often for twenty, which seldom fit it.
 */
const ROOMINESS_POWER = 1.5;
/** How often a frame may equal the leader's area, to look for more crossings or larger squares. */
const TIE_SHARE = 0.1;
/** While nothing fits the page, the share of frames that could. The rest seek a nearer miss. */
const FITTING_SHARE = 0.75;

export type Size = Pick<Layout, 'rows' | 'cols'>;

/** The rectangle that an attempt must stay inside. */
export interface Frame extends Size {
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
      return maxRows > 0 && random() < FITTING_SHARE
        ? fullWidth(between(random, Math.min(layout.rows - 1, maxRows), maxRows), true)
        : fullWidth(between(random, layout.rows - 1, layout.rows), false);
    case 'repeat':
      return fullWidth(maxRows, true);
    case 'familiar':
      // A newer layout wins at any size; failing that, a smaller one does.
      return random() < 0.5 ? fullWidth(maxRows, true) : frameWithin(area, brief, layout, random);
    case 'good':
      return frameWithin(random() < TIE_SHARE ? area : area - 1, brief, layout, random);
  }
}

/** A random frame of at most this area, or the leader's own if the words allow none. */
function frameWithin(area: number, { words, page }: Brief, leader: Layout, random: Random): Frame {
  const lengths = words.map(({ length }) => length);
  const longest = Math.max(...lengths);
  const sizes = range(Math.min(...lengths), page.maxRows + 1)
    .map((rows) => ({ rows, cols: Math.min(Math.floor(area / rows), MAX_GRID_SIDE) }))
    .filter(({ cols }) => cols >= longest);

  function appealOf({ rows, cols }: Size) {
    const oddness = (Math.log(cols / rows / BEST_SHAPE) * words.length) / SHAPE_SPREAD;
    const squareSize = Math.max(page.squareSize({ ...leader, rows, cols }), page.minSquareSize);
    const roominess = ((rows * cols) / area) ** (ROOMINESS_POWER * words.length);
    return (roominess * squareSize ** SQUARE_SIZE_POWER) / (1 + oddness ** 2);
  }

  const { rows, cols } = sizes.length > 0 ? pick(random, sizes, appealOf) : leader;
  return { rows, cols, mustFitPage: true };
}
