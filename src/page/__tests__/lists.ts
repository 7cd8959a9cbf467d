// Model-written lists for the page's tests and its benchmark.
import { findGrid } from '@/engine/findGrid';
import type { Grid } from '@/model/grid';

import { measureSheet, type SheetText } from '../measureSheet';
import { pageFitOf } from '../pageFitOf';

const PROSE =
  'Gardeners who rise early know that the best time to water is before the sun climbs over the ' +
  'fence, when the soil is still cool and the bees have hardly begun their rounds among the ' +
  'lavender. By noon everything droops a little, and the wise ones go indoors to read seed ' +
  'catalogues, drink lemonade and argue about whether tomatoes should be pinched out or simply ' +
  'left to sprawl across the path until September.';

export function listOf(title: string | null, clues: Record<string, string>): SheetText {
  return { title, entries: Object.entries(clues).map(([word, clue]) => ({ word, clue })) };
}

export const GARDEN = listOf('In the Garden', {
  GREENHOUSE: 'Glass room where seedlings wait out the last frosts',
  WHEELBARROW: 'One tyre, two handles',
  SUNFLOWER: 'It turns its young face from east to west',
  COMPOST: 'Yesterday’s peelings, next year’s soil',
  LAVENDER: 'Purple and good in a linen drawer',
  TRELLIS: 'A climbing frame for roses',
  TOMATO: 'A fruit that lives in the salad',
  ORCHARD: 'Apples in rows',
  SPRINKLER: 'Children run through it in July',
  PUMPKIN: 'Cinderella’s ride, after midnight',
  TROWEL: 'A spade for one hand',
  HEDGE: 'A living fence',
  RADISH: 'Red, round and ready in a month',
  POLLEN: 'What a bee carries home on its back legs, and what makes you sneeze',
  SNAIL: 'It leaves a silver trail',
  TULIP: 'Dutch bulb',
  ROOTS: 'The hidden half of a tree',
  RAKE: 'Never leave it lying teeth up',
  WORM: 'The early bird’s reward',
  SEED: 'Where it all begins',
});

/** The garden's words with other clues: as many as are given. */
export function gardenWith(clues: string[], title = GARDEN.title): SheetText {
  return { title, entries: clues.map((clue, index) => ({ ...GARDEN.entries[index], clue })) };
}

/** Twenty different clues of ordinary English, each of exactly this many characters. */
export function proseClues(length: number): string[] {
  const words = PROSE.split(' ');
  return GARDEN.entries.map(
    (_, index) =>
      `${words
        .slice(index)
        .join(' ')
        .slice(0, length - 1)}.`,
  );
}

/** A clue that prints as exactly this many lines. */
export const clueOfLines = (count: number) => Array(count).fill('a').join('\n');

/** A short search that ends on a step count, so that its result is the same on every machine. */
export function search(text: SheetText, seed = 1) {
  const words = text.entries.map(({ word }) => word);
  const page = pageFitOf(measureSheet(text));
  return findGrid({ words, seed, page, maxSteps: 10_000, budgetMs: Infinity });
}

export async function gridFor(text: SheetText, seed = 1): Promise<Grid> {
  const result = await search(text, seed);
  if (result.kind !== 'grid') throw new Error(`The search ended with ${result.kind}`);
  return result.grid;
}
