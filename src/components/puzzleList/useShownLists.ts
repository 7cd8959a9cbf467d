import { useFocusEffect } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useCallback, useState } from 'react';

import { useStores } from '@/hooks/useStores';
import { isWorthKeeping } from '@/model/wordList';
import type { ListsStore } from '@/stores/listsStore';

const snapshotOf = (store: ListsStore) => ({
  shownLists: orderBy(
    Object.values(store.getState().lists).filter(isWorthKeeping),
    ['updatedAt'],
    ['desc'],
  ),
  now: new Date(),
});

/** The lists, last edited first. They hold still behind the Editor, to keep its keystrokes cheap. */
export function useShownLists() {
  const { lists, services } = useStores();
  const [snapshot, setSnapshot] = useState(() => snapshotOf(lists));
  useFocusEffect(
    useCallback(() => {
      const refresh = () => setSnapshot(snapshotOf(lists));
      refresh();
      // "Today" may be over when the app comes back to the front.
      const subscriptions = [lists.subscribe(refresh), services.foreground.onChange(refresh)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [lists, services]),
  );
  return snapshot;
}
