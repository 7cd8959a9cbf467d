import { MAX_WORD_LENGTH } from '@/model/limits';

import type { Board } from './board';
import type { Spot } from './spots';

// Points are whole numbers, which an interpreter adds faster than fractions.

/** A crossing saves a square, and decides between layouts of equal area. */
const CROSSING_POINTS = 70;
/** The price of a free square. It draws words to the frame's edges and close to each other. */
const BLOCKED_SQUARE_POINTS = 45;
/** A word that ends in the open cuts up the free room, so the square at its end costs more. */
const LOOSE_END_POINTS = 120;
/** For each letter along the frame's edge, which is the hardest place to fill later. */
const EDGE_POINTS = 10;
/** Enough to make each attempt break near ties in its own way. */
const LUCK_POINTS = 45;

/** How many bits are set, for any mask as long as a word and the squares at its two ends. */
const BIT_COUNT = new Uint8Array(1 << (MAX_WORD_LENGTH + 2));
for (let mask = 1; mask < BIT_COUNT.length; mask++)
  BIT_COUNT[mask] = BIT_COUNT[mask >> 1] + (mask & 1);

/**
 * The points for laying a word in this spot. A square is free when neither it nor its four
 * neighbours hold a letter, and the word blocks the free squares under it and around it.
 */
export function gainOf({ filled, inside, luck }: Board, spot: Spot): number {
  const { piece, line, start, span } = spot;
  const before = filled[line - 1];
  const here = filled[line];
  const after = filled[line + 1];
  const insideBefore = inside[line - 1];
  const insideAfter = inside[line + 1];
  const freeBefore =
    insideBefore & ~(filled[line - 2] | here | before | (before << 1) | (before >> 1));
  const freeAfter = insideAfter & ~(filled[line + 2] | here | after | (after << 1) | (after >> 1));
  const freeHere = inside[line] & ~(before | after | here | (here << 1) | (here >> 1));
  const blocked =
    BIT_COUNT[(freeBefore & span) >> start] +
    BIT_COUNT[(freeAfter & span) >> start] +
    BIT_COUNT[(freeHere & span) >> start];
  return (
    piece.worth +
    CROSSING_POINTS * BIT_COUNT[(here & span) >> start] -
    BLOCKED_SQUARE_POINTS * blocked -
    LOOSE_END_POINTS * BIT_COUNT[((freeHere & spot.ends) << 1) >> start] +
    (insideBefore && insideAfter ? 0 : EDGE_POINTS * piece.word.length) +
    ((spot.hash ^ piece.bit ^ luck) % LUCK_POINTS)
  );
}
