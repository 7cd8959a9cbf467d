import { memoize } from 'es-toolkit/function/memoize';

import { fallbackEms } from './fallbackEms';
import type { Font, KerningGroup, Weight } from './font';
import { INTER_METRICS } from './interMetrics.generated';

/**
 * The width in points that `text` adds to a line whose last character is `previous`.
 *
 * Kerning counts only where it widens a pair, so the result is enough whether or not the web view
 * kerns.
 */
export function textWidth(text: string, { size, weight }: Font, previous = ''): number {
  const { unitsPerEm, advances, kerningAfter } = lookupsFor(weight);
  let units = 0;
  for (const character of text) {
    const kerning = kerningAfter.get(previous);
    units += kerning?.gaps[kerning.rights.indexOf(character)] ?? 0;
    units += advances.get(character) ?? fallbackEms(character) * unitsPerEm;
    previous = character;
  }
  return (units / unitsPerEm) * size;
}

/** The generated table by character, unpacked on first use to keep start-up short. */
const lookupsFor = memoize((weight: Weight) => {
  const { unitsPerEm, advanceRuns, kerningGroups } = INTER_METRICS[weight];

  const advances = new Map<string, number>();
  for (const run of advanceRuns) {
    run.advances.forEach((advance, index) => {
      advances.set(String.fromCodePoint(run.first + index), advance);
    });
  }

  const kerningAfter = new Map<string, KerningGroup>();
  for (const group of kerningGroups) {
    for (const left of group.lefts) kerningAfter.set(left, group);
  }

  return { unitsPerEm, advances, kerningAfter };
});
