// What the placing step hands to the renderer. Positions are in points from the page's top left.
import type { Line } from './text/lineOf';

export interface PlacedLine extends Line {
  kind: 'line';
  /** Where the line's left edge, centre or right edge lies, as `align` says. */
  x: number;
  align: 'left' | 'center' | 'right';
  baseline: number;
}

export interface Box {
  kind: 'box';
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
  /** The width of a black border, centred on the box's edge. */
  border: number;
}

/** Painted in order, each over the ones before it. */
export type Drawing = (PlacedLine | Box)[];

export function placeLine(
  line: Line,
  at: Pick<PlacedLine, 'x' | 'align' | 'baseline'>,
): PlacedLine {
  return { kind: 'line', ...line, ...at };
}
