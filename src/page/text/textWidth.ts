import { fallbackEms } from './fallbackEms';
import type { Font, FontMetrics } from './font';
import { INTER_METRICS } from './interMetrics.generated';

function advancesOf({ unitsPerEm, advanceRuns }: FontMetrics) {
  const ems = new Map<string, number>();
  for (const [first, advances] of advanceRuns) {
    advances.forEach((units, index) =>
      ems.set(String.fromCodePoint(first + index), units / unitsPerEm),
    );
  }
  return ems;
}

const ADVANCES = {
  regular: advancesOf(INTER_METRICS.regular),
  semibold: advancesOf(INTER_METRICS.semibold),
};

/** The width of one line of text, in points. */
export function textWidth(text: string, { size, weight }: Font): number {
  let ems = 0;
  for (const character of text) ems += ADVANCES[weight].get(character) ?? fallbackEms(character);
  return ems * size;
}
