import { isolatedWords } from '@/engine/isolatedWords';
import type { Grid } from '@/model/grid';
import { errorsOf } from '@/model/validation';
import { filledEntries, isLayoutOf, printedText, wordsOf, type ListText } from '@/model/wordList';
import { findOverflow, type Overflow } from '@/page/findOverflow';
import { likelyOutlineOf } from '@/page/likelyOutlineOf';
import { measureSheet, type Sheet } from '@/page/measureSheet';
import type { Outline } from '@/page/room';

export type SeededGrid = Grid & { seed: number };

interface NoInterlock {
  kind: 'noInterlock';
  words: string[];
  cause: 'noSharedLetter' | 'leftOut';
  searched: ListText;
}

/** Why the last attempt gave no new PDF. */
export type Setback =
  | NoInterlock
  | ({ kind: 'overflow'; outline: Outline } & Overflow)
  | { kind: 'pdfFailed'; grid: SeededGrid }
  | { kind: 'noOther' };

/** Without an outline, only clues that fit under no grid at all are a setback. */
export function overflowSetback(sheet: Sheet, outline?: Outline): Setback | null {
  const overflow = findOverflow(sheet, outline);
  return overflow && { kind: 'overflow', outline: outline ?? likelyOutlineOf(sheet), ...overflow };
}

function wordsStillStuck({ words, cause, searched }: NoInterlock, list: ListText) {
  const current = wordsOf(list);
  if (cause === 'noSharedLetter')
    return isolatedWords(current).filter((word) => words.includes(word));

  // Only a search can tell for sure, so a new word that it could cross counts as a fix. One that
  // replaces another marked word does not, or the first replacement would clear every mark.
  const newWords = filledEntries(list)
    .filter(({ id, word }) => {
      const before = searched.entries.find((entry) => entry.id === id)?.word ?? '';
      return word !== before && !words.includes(before);
    })
    .map(({ word }) => word);
  return words.filter(
    (word) => current.includes(word) && isolatedWords([word, ...newWords]).includes(word),
  );
}

/** What remains of a setback once the list has been edited. */
export function setbackAfterEdit(setback: Setback, list: ListText): Setback | null {
  switch (setback.kind) {
    case 'noInterlock': {
      const words = wordsStillStuck(setback, list);
      return words.length > 0 ? { ...setback, words } : null;
    }
    case 'overflow': {
      // Halfway through rewriting a row there is nothing sound to measure.
      if (errorsOf(list)) return setback;
      const sheet = measureSheet(printedText(list));
      const { outline } = setback;
      return overflowSetback(sheet, isLayoutOf(list, outline) ? outline : likelyOutlineOf(sheet));
    }
    case 'pdfFailed':
      return isLayoutOf(list, setback.grid) ? setback : null;
    case 'noOther':
      return null;
  }
}
