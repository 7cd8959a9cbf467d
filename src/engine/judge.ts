import type { Layout } from '@/model/grid';
import type { PageFit } from '@/model/pageFit';

import { crossingsOf, isSameLayout, likenessOf } from './likeness';

/** A layout looks new when no more than this share of its crossings come from an earlier one. */
const MAX_LIKENESS = 0.5;

/** From best to worst. */
const VERDICTS = [
  'good',
  'familiar', // much like a layout to avoid, and given only if there is nothing newer
  'repeat', // exactly a layout to avoid
  'tooTall', // for the page, with its clues
  'incomplete',
] as const;
type Verdict = (typeof VERDICTS)[number];

export interface Judged {
  layout: Layout;
  verdict: Verdict;
  /** What counts against it, the weightiest first. */
  faults: number[];
}

/** The leader before the first attempt, which any layout beats. */
export const NOTHING_PLACED: Judged = {
  layout: { rows: 0, cols: 0, placements: [] },
  verdict: 'incomplete',
  faults: [Infinity],
};

/** What the search is asked for. */
export interface Brief {
  words: readonly string[];
  page: PageFit;
  avoid: readonly Layout[];
}

export function judgeOf({ words, page, avoid }: Brief): (layout: Layout) => Judged {
  const avoidedCrossings = avoid.map((layout) => new Set(crossingsOf(layout)));

  return (layout) => {
    const judged = (verdict: Verdict, ...faults: number[]) => ({
      layout,
      verdict,
      faults: [VERDICTS.indexOf(verdict), ...faults],
    });

    const leftOut = words.length - layout.placements.length;
    if (leftOut > 0) return judged('incomplete', leftOut);

    const squareSize = page.squareSize(layout);
    if (squareSize < page.minSquareSize) return judged('tooTall', -squareSize, layout.rows);

    if (avoid.some((other) => isSameLayout(layout, other))) return judged('repeat');

    const crossings = crossingsOf(layout);
    const faults = [layout.rows * layout.cols, -crossings.length, -squareSize];
    const likeness = Math.max(0, ...avoidedCrossings.map((other) => likenessOf(crossings, other)));
    return likeness > MAX_LIKENESS
      ? judged('familiar', likeness, ...faults)
      : judged('good', ...faults);
  };
}

export function isUsable({ verdict }: Judged): boolean {
  return verdict === 'good' || verdict === 'familiar';
}

/** How loose a layout is. Ordinary words pack to about 1.6. */
export function squaresPerLetter({ layout }: Judged, words: readonly string[]): number {
  return (layout.rows * layout.cols) / words.join('').length;
}

export function beats(challenger: Judged, leader: Judged): boolean {
  const first = challenger.faults.findIndex((fault, index) => fault !== leader.faults[index]);
  return first >= 0 && challenger.faults[first] < leader.faults[first];
}
