import { counted } from '@/model/counted';
import type { Setback } from '@/stores/setback';

const STUCK_BECAUSE = {
  noSharedLetter: 'Shares no letter with the other words',
  leftOut: 'Found no place to cross the other words',
};

/** What a failed Make Puzzle has to say about one word and its clue. */
export function rowMarks(
  setback: Setback | null,
  word: string,
): { word?: string; clue?: string } | null {
  if (setback?.kind === 'noInterlock' && setback.words.includes(word)) {
    return { word: STUCK_BECAUSE[setback.cause] };
  }
  const tooLong = setback?.kind === 'overflow' && setback.clues.find((clue) => clue.word === word);
  return tooLong ? { clue: `Prints on ${counted(tooLong.lines, 'line')}` } : null;
}
