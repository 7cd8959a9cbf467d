import type { PrintFonts } from '@/model/printFonts';

export type Weight = keyof PrintFonts;

/** Inter at one size, in points, and one weight. */
export interface Font {
  size: number;
  weight: Weight;
}

/** What the generated table holds about one weight, in font units. */
export interface FontMetrics {
  unitsPerEm: number;
  /** The advance widths of each run of consecutive code points. */
  advanceRuns: { first: number; advances: number[] }[];
  /** Characters that kern alike, and for each gap that they open, the characters that get it. */
  kerningGroups: { lefts: string; rightsByGap: Record<number, string> }[];
}

const CAP_HEIGHT_EMS = 0.7275;

export const capHeightOf = ({ size }: Font) => size * CAP_HEIGHT_EMS;
