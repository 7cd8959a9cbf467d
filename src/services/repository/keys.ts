import type { WordList } from '@/model/wordList';

export const APP_STATE_KEY = 'appState';
export const listKey = (listId: string) => `list/${listId}`;
export const entriesKey = (listId: string) => `${listKey(listId)}/entries`;
export const puzzleKey = (listId: string, puzzleId: string) =>
  `${listKey(listId)}/puzzle/${puzzleId}`;

/** The id of the list that a key belongs to, if it belongs to one. */
export const ownerOf = (key: string) => /^list\/([^/]+)/.exec(key)?.[1];

export const keysOf = ({ id, lastPuzzleId }: WordList) => [
  listKey(id),
  entriesKey(id),
  ...(lastPuzzleId ? [puzzleKey(id, lastPuzzleId)] : []),
];
