// Which words to lay first: the long, those that are hard to cross, and those that keep staying out.
import type { Board } from './board';
import type { Piece } from './pieces';

/** Long words go first, while there is still room for them. */
const LETTER_POINTS = 110;
/** A word with half the ways to be crossed counts as about a letter longer. */
const RARITY_POINTS = 100;
/** Points that a word gains when every board leaves it out: a letter's worth in five attempts. */
const URGENCY_STEP = 25;
/** Urgency fades by this share at each attempt, so it tops out near eleven letters' worth. */
const URGENCY_FADE = 0.02;

/** Sets what each piece is worth in the next attempt, given the boards that the last one ended on. */
export function appraise(pieces: readonly Piece[], boards: readonly Board[]) {
  for (const piece of pieces) {
    piece.urgency *= 1 - URGENCY_FADE;
    for (const { missing } of boards) {
      if (missing & piece.bit) piece.urgency += URGENCY_STEP / boards.length;
    }
    const { word, rarity, urgency } = piece;
    piece.worth = (word.length * LETTER_POINTS + rarity * RARITY_POINTS + urgency) | 0;
  }
}
