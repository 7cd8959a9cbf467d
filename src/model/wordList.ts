import { cleanWord } from './cleanWord';
import type { Layout, NumberedWord } from './grid';

/** One row of the Editor. It may be blank or invalid. */
export interface Entry {
  id: string;
  rawWord: string;
  word: string;
  clue: string;
}

export type EntryText = Pick<Entry, 'rawWord' | 'clue'>;

export interface Puzzle extends Layout<NumberedWord & { entryId: string }> {
  id: string;
  seed: number;
  pdfPath: string;
  createdAt: string;
}

export interface WordList {
  id: string;
  title: string;
  entries: readonly Entry[];
  /** `stale`: the text has changed since the puzzle was printed. */
  status: 'draft' | 'generated' | 'stale';
  lastPuzzleId: string | null;
  /** Null also when the puzzle's record could not be read. */
  puzzle: Puzzle | null;
  countedTowardQuota: boolean;
  createdAt: string;
  updatedAt: string;
}

export type ListText = Pick<WordList, 'title' | 'entries'>;

export function entryOf(
  id: string,
  { rawWord, clue }: EntryText = { rawWord: '', clue: '' },
): Entry {
  return { id, rawWord, word: cleanWord(rawWord), clue };
}

export const isFilled = ({ rawWord, clue }: EntryText) => /\S/.test(rawWord) || /\S/.test(clue);

export const filledEntries = ({ entries }: ListText) => entries.filter(isFilled);

export const wordsOf = (list: ListText) => filledEntries(list).map(({ word }) => word);

export const displayTitle = ({ title }: ListText) => title.trim() || 'Untitled';

/** An emptied list that has used a free puzzle stays, since it can be made again for nothing. */
export const isWorthKeeping = (list: WordList) =>
  list.countedTowardQuota || list.title.trim() !== '' || list.entries.some(isFilled);

/** The title, words and clues as they go on the page. */
export function printedText(list: ListText) {
  return {
    title: list.title.trim() || null,
    entries: filledEntries(list).map(({ word, clue }) => ({ word, clue: clue.trim() })),
  };
}

/** Row order and blank rows are not part of the text. */
export function hasSameText(a: ListText, b: ListText) {
  const [entriesOfA, entriesOfB] = [filledEntries(a), filledEntries(b)];
  return (
    a.title === b.title &&
    entriesOfA.length === entriesOfB.length &&
    entriesOfA.every(({ rawWord, clue }) =>
      entriesOfB.some((other) => other.rawWord === rawWord && other.clue === clue),
    )
  );
}

export function isLayoutOf(
  list: ListText,
  { placements }: { placements: readonly { word: string }[] },
) {
  const words = wordsOf(list);
  return words.length === placements.length && placements.every(({ word }) => words.includes(word));
}
