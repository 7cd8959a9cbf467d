import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WordList } from '@/model/wordList';
import type { Stores } from '@/stores/createStores';
import type { ListsState } from '@/stores/listsStore';
import type { MakerState } from '@/stores/makerStore';
import type { UnlockState } from '@/stores/unlockStore';

export const StoresContext = createContext<Stores | null>(null);

/** The stores' actions. To show their state, use the hooks below with the narrowest selector. */
export function useStores() {
  const stores = use(StoresContext);
  if (!stores) throw new Error('The stores are only available inside <App>');
  return stores;
}

export const useLists = <Slice>(select: (state: ListsState) => Slice) =>
  useStore(useStores().lists, useShallow(select));

export const useList = <Slice>(listId: string, select: (list: WordList) => Slice) =>
  useLists(({ lists }) => select(lists[listId]));

export const useMaker = <Slice>(select: (state: MakerState) => Slice) =>
  useStore(useStores().maker, useShallow(select));

export const useUnlock = <Slice>(select: (state: UnlockState) => Slice) =>
  useStore(useStores().unlock, useShallow(select));
