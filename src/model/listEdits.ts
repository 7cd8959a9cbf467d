import { MAX_WORDS, MIN_WORDS } from './limits';
import { SAMPLE_ENTRIES, SAMPLE_TITLE } from './sample';
import {
  entryOf,
  hasSameText,
  type Entry,
  type EntryText,
  type ListText,
  type Puzzle,
  type WordList,
} from './wordList';

/** Something that a person does in the Editor. */
export type ListEdit = (list: ListText) => Partial<ListText>;

export const setTitle =
  (title: string): ListEdit =>
  () => ({ title });

export const setEntryText =
  (id: string, text: Partial<EntryText>): ListEdit =>
  ({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? entryOf(id, { ...entry, ...text }) : entry)),
  });

const inserted = (entries: readonly Entry[], entry: Entry, position: number) => [
  ...entries.slice(0, position),
  entry,
  ...entries.slice(position),
];

export const insertEntry =
  (entry: Entry, position = MAX_WORDS): ListEdit =>
  ({ entries }) => ({
    entries: entries.length < MAX_WORDS ? inserted(entries, entry, position) : entries,
  });

export const removeEntry =
  (id: string): ListEdit =>
  ({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) });

export const moveEntry =
  (from: number, to: number): ListEdit =>
  ({ entries }) => {
    const others = entries.filter((_, position) => position !== from);
    return { entries: inserted(others, entries[from], Math.max(to, 0)) };
  };

export const loadSample =
  (newId: () => string): ListEdit =>
  ({ title }) => ({
    title: title.trim() ? title : SAMPLE_TITLE,
    entries: SAMPLE_ENTRIES.map((text) => entryOf(newId(), text)),
  });

export function newList(newId: () => string, now: string): WordList {
  return {
    id: newId(),
    title: '',
    entries: Array.from({ length: MIN_WORDS }, () => entryOf(newId())),
    status: 'draft',
    lastPuzzleId: null,
    puzzle: null,
    countedTowardQuota: false,
    createdAt: now,
    updatedAt: now,
  };
}

export function withEdit(list: WordList, edit: ListEdit, now: string): WordList {
  const edited = { ...list, ...edit(list), updatedAt: now };
  const outdatesPdf = list.status === 'generated' && !hasSameText(list, edited);
  return outdatesPdf ? { ...edited, status: 'stale' } : edited;
}

/** `printed` is the text in the PDF. A keyboard can still commit a correction while that is made. */
export function withPuzzle(
  list: WordList,
  puzzle: Puzzle,
  printed: ListText,
): WordList & { puzzle: Puzzle } {
  const status = hasSameText(printed, list) ? 'generated' : 'stale';
  return { ...list, puzzle, lastPuzzleId: puzzle.id, status, countedTowardQuota: true };
}
