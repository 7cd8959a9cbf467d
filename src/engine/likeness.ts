import { partition } from 'es-toolkit/array/partition';

import type { Layout, PlacedWord } from '@/model/grid';

/**
 * A name for each crossing, made of the two words and where they meet. The names say nothing of
 * position or direction, so a mirrored layout has the same ones.
 */
export function crossingsOf({ placements }: Layout): string[] {
  const [acrosses, downs] = partition(placements, ({ direction }) => direction === 'across');
  return acrosses.flatMap((across) =>
    downs
      .filter((down) => across.word[down.col - across.col] && down.word[across.row - down.row])
      .map((down) =>
        [across.word + (down.col - across.col), down.word + (across.row - down.row)].sort().join(),
      ),
  );
}

export function likenessOf(crossings: readonly string[], others: ReadonlySet<string>): number {
  return crossings.filter((crossing) => others.has(crossing)).length / crossings.length;
}

export function isSameLayout(layout: Layout, other: Layout): boolean {
  return layout.placements.every((a) => other.placements.some((b) => isSamePlace(a, b)));
}

function isSamePlace(a: PlacedWord, b: PlacedWord): boolean {
  return a.word === b.word && a.row === b.row && a.col === b.col && a.direction === b.direction;
}
