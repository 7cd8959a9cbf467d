import { createStore } from 'zustand';

import { FREE_PUZZLES } from '@/model/limits';
import { FRESH_APP_STATE, type AppState } from '@/model/quota';
import type { Repository } from '@/services/repository/repository';

import { createWriteQueue } from './writeQueue';

export interface UnlockState extends AppState {
  /** How the stored record stands to this state. */
  record: 'saved' | 'unsaved' | 'unreadable';
}

export type UnlockStore = ReturnType<typeof createUnlockStore>;

/** The free-puzzle count and the unlock. */
export function createUnlockStore(repository: Repository) {
  const store = createStore<UnlockState>(() => ({ ...FRESH_APP_STATE, record: 'saved' }));
  const inTurn = createWriteQueue();

  const capped = (puzzlesUsed: number) => ({ puzzlesUsed: Math.min(puzzlesUsed, FREE_PUZZLES) });

  /** Takes effect at once, and resolves to whether it was saved too. */
  function update(change: Partial<AppState>) {
    store.setState(change);
    return inTurn(async () => {
      const { record, ...state } = store.getState();
      // An unreadable record may hold an unlock, so only an unlock may replace it.
      if (record === 'unreadable' && !state.unlocked) return false;
      const isSaved = await repository.saveAppState(state).then(
        () => true,
        () => false,
      );
      store.setState({ record: isSaved ? 'saved' : 'unsaved' });
      return isSaved;
    });
  }

  return {
    ...store,
    update,

    /** A list is marked before the count is written, so the marked lists are a floor for it. */
    async load(countedLists: number) {
      store.setState(
        await repository.loadAppState().catch(() => ({ record: 'unreadable' as const })),
      );
      store.setState(({ puzzlesUsed }) => capped(Math.max(puzzlesUsed, countedLists)));
    },

    countPuzzle: () => update(capped(store.getState().puzzlesUsed + 1)),
  };
}
