import { memoize } from 'es-toolkit/function/memoize';

import { fallbackEms } from './fallbackEms';
import type { Font, Weight } from './font';
import { INTER_METRICS } from './interMetrics.generated';

/**
 * The width in points that `text` adds to a line whose last character is `previous`.
 *
 * Kerning counts only where it widens a pair, so the result is enough whether or not the web view
 * kerns.
 */
export function textWidth(text: string, { size, weight }: Font, previous = ''): number {
  const { advances, gaps } = lookupsFor(weight);
  let ems = 0;
  for (const character of text) {
    ems += advances.get(character) ?? fallbackEms(character);
    ems += gaps.get(previous)?.get(character) ?? 0;
    previous = character;
  }
  return ems * size;
}

/** The generated table by character and in ems, unpacked on first use to keep start-up short. */
const lookupsFor = memoize((weight: Weight) => {
  const { unitsPerEm, advanceRuns, kerningGroups } = INTER_METRICS[weight];

  const advances = new Map<string, number>();
  for (const run of advanceRuns) {
    run.advances.forEach((advance, index) => {
      advances.set(String.fromCodePoint(run.first + index), advance / unitsPerEm);
    });
  }

  const gaps = new Map<string, Map<string, number>>();
  for (const { lefts, rightsByGap } of kerningGroups) {
    const gapBefore = new Map<string, number>();
    for (const [gap, rights] of Object.entries(rightsByGap)) {
      for (const right of rights) gapBefore.set(right, Number(gap) / unitsPerEm);
    }
    for (const left of lefts) gaps.set(left, gapBefore);
  }

  return { advances, gaps };
});
