import { isUsable, squaresPerLetter, type Judged } from './judge';

/** Enough steps to find the best layout of up to four words, and over in a blink. */
const MIN_STEPS = 3000;
/** Gives eight ordinary words about a fifth of a second, and twenty most of the budget. */
const STEPS_PER_DIFFICULTY = 6;
/** A refusal is worse than a grid one row too large, so it takes this many times as long. */
const REFUSAL_FACTOR = 4;

/**
 * How many steps to go on for if nothing beats this leader. More words have more layouts, and a
 * loose grid is likelier than a dense one to be hiding a better one.
 */
export function patienceAfter(leader: Judged, words: readonly string[]): number {
  const difficulty = (words.length * squaresPerLetter(leader, words)) ** 3;
  const steps = Math.max(MIN_STEPS, STEPS_PER_DIFFICULTY * difficulty);
  return isUsable(leader) ? steps : steps * REFUSAL_FACTOR;
}
