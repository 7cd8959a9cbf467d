import type { z } from 'zod';

import { FRESH_APP_STATE, type AppState } from '@/model/quota';
import type { Puzzle, WordList } from '@/model/wordList';

import type { KeyValueStorage } from '../keyValueStorage';
import { APP_STATE_KEY, entriesKey, keysOf, listKey, ownerOf, puzzleKey } from './keys';
import {
  FORMAT_VERSION,
  appStateRecord,
  entriesData,
  entriesRecord,
  listData,
  listRecord,
  puzzleRecord,
} from './records';

export type Repository = ReturnType<typeof createRepository>;

/**
 * Reads and writes every stored record. Storage has no transactions, so a list's own record is
 * what commits a change, and each operation's writes are ordered to be safe to cut off anywhere.
 */
export function createRepository(storage: KeyValueStorage) {
  const write = (key: string, data: unknown) =>
    storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));

  /** Null means that nothing is stored. A record that is there but damaged rejects. */
  async function read<Data>(key: string, schema: z.ZodType<{ data: Data }>) {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json)).data;
  }

  /** Nothing points to these records, so a failure only leaves them for the next start. */
  const discard = (keys: readonly string[]) =>
    Promise.allSettled(keys.map((key) => storage.removeItem(key)));

  async function readList(id: string): Promise<{ list?: WordList; isWhole: boolean }> {
    const [record, entries] = await Promise.all([
      read(listKey(id), listRecord).catch(() => null),
      read(entriesKey(id), entriesRecord).catch(() => null),
    ]);
    if (!record || !entries) return { isWhole: false };

    const list: WordList = { ...record, title: record.title ?? '', entries, puzzle: null };
    if (list.lastPuzzleId === null) return { list, isWhole: true };

    const puzzle = await read(puzzleKey(id, list.lastPuzzleId), puzzleRecord).catch(() => null);
    // A damaged grid can be made again, so it must not lock away the words.
    return puzzle
      ? { list: { ...list, puzzle }, isWhole: true }
      : { list: { ...list, status: 'stale' }, isWhole: false };
  }

  return {
    /** Opens every list that can be read, and clears away what cut-off writes left behind. */
    async loadLists() {
      const keys = await storage.getAllKeys();
      const ids = keys.flatMap((key) => {
        const owner = ownerOf(key);
        return owner && key === listKey(owner) ? [owner] : [];
      });
      const results = await Promise.all(ids.map(readList));
      const lists = results.flatMap(({ list }) => list ?? []);
      const damagedIds = ids.filter((_, index) => !results[index].isWhole);

      const inUse = new Set(lists.flatMap(keysOf));
      await discard(
        keys.filter((key) => {
          const owner = ownerOf(key);
          return owner && !inUse.has(key) && !damagedIds.includes(owner);
        }),
      );
      return { lists, unreadableCount: damagedIds.length };
    },

    async saveText(list: WordList) {
      const writeList = () => write(listKey(list.id), listData(list));
      const writeEntries = () => write(entriesKey(list.id), entriesData(list));
      // A new list must never lack its entries. A printed one must turn stale before they change.
      const steps = list.status === 'draft' ? [writeEntries, writeList] : [writeList, writeEntries];
      for (const step of steps) await step();
    },

    /** `list` carries the new puzzle, and its text has been saved already. */
    async savePuzzle(list: WordList & { puzzle: Puzzle }, replaced: Puzzle | null) {
      await write(puzzleKey(list.id, list.puzzle.id), { ...list.puzzle, listId: list.id });
      await write(listKey(list.id), listData(list));
      if (replaced) await discard([puzzleKey(list.id, replaced.id)]);
    },

    async deleteList(list: WordList) {
      const [ownKey, ...dependentKeys] = keysOf(list);
      await storage.removeItem(ownKey);
      await discard(dependentKeys);
    },

    loadAppState: async () => (await read(APP_STATE_KEY, appStateRecord)) ?? FRESH_APP_STATE,

    saveAppState: (state: AppState) => write(APP_STATE_KEY, state),
  };
}
