import { isolatedWords } from '@/engine/isolatedWords';
import type { Grid, Layout } from '@/model/grid';
import { errorsOf } from '@/model/validation';
import { filledEntries, isLayoutOf, printedText, wordsOf, type ListText } from '@/model/wordList';
import { findOverflow, type Overflow } from '@/page/findOverflow';
import { measureSheet, type Sheet } from '@/page/measureSheet';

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
  | ({ kind: 'overflow'; layout?: Layout } & Overflow)
  | { kind: 'pdfFailed'; grid: SeededGrid }
  | { kind: 'noOther' };

export function overflowSetback(sheet: Sheet, layout?: Layout): Setback | null {
  const overflow = findOverflow(sheet, layout);
  return overflow && { kind: 'overflow', layout, ...overflow };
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
      const layout =
        setback.layout && isLayoutOf(list, setback.layout) ? setback.layout : undefined;
      return overflowSetback(measureSheet(printedText(list)), layout);
    }
    case 'pdfFailed':
      return isLayoutOf(list, setback.grid) ? setback : null;
    case 'noOther':
      return null;
  }
}
