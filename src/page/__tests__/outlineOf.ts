import type { SheetText } from '../measureSheet';
import type { Outline } from '../room';

/** A grid of the given size in which the first words of the list run across and the rest down. */
export function outlineOf(
  { entries }: SheetText,
  {
    rows,
    cols = 15,
    across = entries.length / 2,
  }: { rows: number; cols?: number; across?: number },
): Outline {
  return {
    rows,
    cols,
    placements: entries.map(({ word }, index) => ({
      word,
      direction: index < across ? 'across' : 'down',
    })),
  };
}
