import { keyBy } from 'es-toolkit/array/keyBy';
import debounce from 'es-toolkit/compat/debounce';
import { noop } from 'es-toolkit/function/noop';
import { omit } from 'es-toolkit/object/omit';
import { createStore } from 'zustand';

import { newList, withEdit, withPuzzle, type ListEdit } from '@/model/listEdits';
import { isWorthKeeping, type Puzzle, type WordList } from '@/model/wordList';
import type { Repository } from '@/services/repository/repository';
import type { Services } from '@/services/services';

import { timestamp } from './timestamp';
import { WRITE_RETRY_MS, createWriteQueue } from './writeQueue';

const AUTOSAVE_PAUSE_MS = 500;
const AUTOSAVE_LONGEST_WAIT_MS = 2000;

export interface ListsState {
  lists: Record<string, WordList>;
  unreadableCount: number;
  saveState: 'saved' | 'saving' | 'failed';
}

export type ListsStore = ReturnType<typeof createListsStore>;

/** Every word list. An edit lands in memory at once and in storage shortly after. */
export function createListsStore(repository: Repository, { pdfFiles, newId }: Services) {
  const store = createStore<ListsState>(() => ({
    lists: {},
    unreadableCount: 0,
    saveState: 'saved',
  }));
  const unsavedIds = new Set<string>();
  const inTurn = createWriteQueue();

  const get = (id: string) => store.getState().lists[id];
  const put = (list: WordList) =>
    store.setState(({ lists }) => ({ lists: { ...lists, [list.id]: list } }));

  const autosave = debounce(saveNow, AUTOSAVE_PAUSE_MS, { maxWait: AUTOSAVE_LONGEST_WAIT_MS });
  const retrySave = debounce(saveNow, WRITE_RETRY_MS);

  async function writeEdits() {
    autosave.cancel();
    retrySave.cancel();
    // A list that is edited during its write joins the set again, and so comes round again.
    for (const id of unsavedIds) {
      const list = get(id);
      unsavedIds.delete(id);
      try {
        await (isWorthKeeping(list) ? repository.saveText(list) : repository.deleteList(list));
      } catch (error) {
        unsavedIds.add(id);
        store.setState({ saveState: 'failed' });
        retrySave();
        throw error;
      }
    }
    store.setState({ saveState: 'saved' });
  }

  /** Never rejects: a failure shows in `saveState`. */
  function saveNow(): Promise<void> {
    return inTurn(writeEdits).catch(noop);
  }

  /** A PDF that cannot be removed now is a stray at the next start. */
  const discardPdf = (puzzle: Puzzle | null) =>
    puzzle && pdfFiles.remove(puzzle.pdfPath).catch(noop);

  async function removeStrayPdfs(lists: WordList[]) {
    const inUse = new Set(lists.map(({ puzzle }) => puzzle?.pdfPath));
    const strays = (await pdfFiles.list()).filter((path) => !inUse.has(path));
    await Promise.all(strays.map((path) => pdfFiles.remove(path)));
  }

  return {
    ...store,
    get,
    saveNow,

    async load() {
      const { lists, unreadableCount } = await repository.loadLists();
      store.setState({ lists: keyBy(lists, ({ id }) => id), unreadableCount });
      // A record that could not be read may own any of the files.
      if (unreadableCount === 0) await removeStrayPdfs(lists).catch(noop);
    },

    /** Returns the id of a new list, which is stored once it has any text. */
    create() {
      const list = newList(newId, timestamp());
      put(list);
      return list.id;
    },

    edit(id: string, edit: ListEdit) {
      put(withEdit(get(id), edit, timestamp()));
      unsavedIds.add(id);
      if (store.getState().saveState === 'saved') store.setState({ saveState: 'saving' });
      autosave();
    },

    /** Gives a list the puzzle that was printed from it. On failure it keeps the one it had. */
    attachPuzzle: (printed: WordList, puzzle: Puzzle) =>
      inTurn(async () => {
        await writeEdits();
        const replaced = get(printed.id).puzzle;
        const attached = () => withPuzzle(get(printed.id), puzzle, printed);
        await repository.savePuzzle(attached(), replaced);
        put(attached());
        await discardPdf(replaced);
      }),

    remove: (id: string) =>
      inTurn(async () => {
        const list = get(id);
        if (!list) return;
        await repository.deleteList(list);
        unsavedIds.delete(id);
        store.setState(({ lists }) => ({ lists: omit(lists, [id]) }));
        await discardPdf(list.puzzle);
      }),
  };
}
