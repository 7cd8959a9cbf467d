/** Gives numbers from 0 up to, but not including, 1. */
export type Random = () => number;

/** Mulberry32. `Math.random` takes no seed, and the same seed must give the same grid. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A whole number between two others, given in either order and both included. */
export function between(random: Random, one: number, other: number): number {
  return Math.min(one, other) + Math.floor(random() * (Math.abs(one - other) + 1));
}

/** One of the items, each as likely as its share of the weights. */
export function pick<Item>(
  random: Random,
  items: readonly Item[],
  weightOf: (item: Item) => number,
): Item {
  let total = 0;
  const ends = items.map((item) => (total += weightOf(item)));
  const point = random() * total;
  return items[ends.findIndex((end) => point < end)];
}
