import { useEffect, useState } from 'react';

import { useList, useStores } from '@/hooks/useStores';
import { MAX_WORDS } from '@/model/limits';
import { insertEntry, removeEntry } from '@/model/listEdits';
import { entryOf, isFilled, type Entry } from '@/model/wordList';

const UNDO_MS = 10_000;

/** Adding rows, deleting them, and taking deletions back, the latest first. */
export function useRowActions(listId: string) {
  const { lists, services } = useStores();
  const hasRoom = useList(listId, ({ entries }) => entries.length < MAX_WORDS);
  const [addedId, setAddedId] = useState<string>();
  const [deletions, setDeletions] = useState<{ entry: Entry; position: number }[]>([]);
  const undoable = hasRoom ? deletions.at(-1) : undefined;

  useEffect(() => {
    if (deletions.length === 0) return undefined;
    const timer = setTimeout(() => setDeletions([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [deletions]);

  function add() {
    const entry = entryOf(services.newId());
    setAddedId(entry.id);
    lists.edit(listId, insertEntry(entry));
  }

  function remove(entryId: string) {
    const { entries } = lists.get(listId);
    const position = entries.findIndex(({ id }) => id === entryId);
    const entry = entries[position];
    if (!entry) return;
    services.haptics.tap();
    setAddedId(undefined);
    lists.edit(listId, removeEntry(entry.id));
    if (isFilled(entry)) setDeletions((earlier) => [...earlier, { entry, position }]);
  }

  function undo() {
    if (!undoable) return;
    lists.edit(listId, insertEntry(undoable.entry, undoable.position));
    setDeletions(deletions.filter(({ entry }) => entry.id !== undoable.entry.id));
  }

  return { hasRoom, addedId, lastDeleted: undoable?.entry, add, remove, undo };
}
