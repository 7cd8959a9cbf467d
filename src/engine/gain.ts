import { MAX_WORD_LENGTH } from '@/model/limits';

import type { Board } from './board';
import type { Piece } from './pieces';
import type { Spot } from './spots';

// Points are whole numbers, which an interpreter adds faster than fractions.

/** Long words go first, while there is still room for them. */
const LETTER_POINTS = 100;
/** A crossing saves a square, and decides between layouts of equal area. */
const CROSSING_POINTS = 80;
/** The price of a free square. It draws words to the frame's edges and close to each other. */
const BLOCKED_SQUARE_POINTS = 45;
/** Enough to make each attempt break near ties in its own way. */
const LUCK_POINTS = 45;

/** How many bits are set, for any mask as long as a word and the squares at its two ends. */
const BIT_COUNT = new Uint8Array(1 << (MAX_WORD_LENGTH + 2));
for (let mask = 1; mask < BIT_COUNT.length; mask++)
  BIT_COUNT[mask] = BIT_COUNT[mask >> 1] + (mask & 1);

/** The points for having this word on the board at all. */
export function worthOf({ word, urgency }: Piece): number {
  return word.length * LETTER_POINTS + urgency;
}

/**
 * The points for laying a word in this spot. A square is free when neither it nor its four
 * neighbours hold a letter, and the word blocks the free squares under it and around it.
 */
export function gainOf({ filled, inside, luck }: Board, spot: Spot): number {
  const { line, start, span } = spot;
  const before = filled[line - 1];
  const here = filled[line];
  const after = filled[line + 1];
  const freeBefore =
    inside[line - 1] & ~(filled[line - 2] | here | before | (before << 1) | (before >> 1));
  const freeAfter =
    inside[line + 1] & ~(filled[line + 2] | here | after | (after << 1) | (after >> 1));
  const freeHere = inside[line] & ~(before | after | here | (here << 1) | (here >> 1));
  const blocked =
    BIT_COUNT[(freeBefore & span) >> start] +
    BIT_COUNT[(freeAfter & span) >> start] +
    BIT_COUNT[((freeHere & ((span << 1) | (span >> 1))) << 1) >> start];
  return (
    worthOf(spot.piece) +
    CROSSING_POINTS * BIT_COUNT[(here & span) >> start] -
    BLOCKED_SQUARE_POINTS * blocked +
    ((spot.hash ^ luck) % LUCK_POINTS)
  );
}
