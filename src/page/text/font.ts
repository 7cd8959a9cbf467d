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
  kerningGroups: KerningGroup[];
}

/** Kerning opens a gap of `gaps[i]` between any of `lefts` and `rights[i]`. */
export interface KerningGroup {
  lefts: string;
  rights: string;
  gaps: number[];
}

const CAP_HEIGHT_EMS = 0.7275;

export const capHeightOf = ({ size }: Font) => size * CAP_HEIGHT_EMS;
