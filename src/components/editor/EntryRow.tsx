import { useList, useStores } from '@/hooks/useStores';
import { errorsOf } from '@/model/validation';

import { EntryCard, type EntryCardProps } from './EntryCard';

interface Props extends Pick<
  EntryCardProps,
  'isDragged' | 'autoFocus' | 'scroller' | 'onDrag' | 'onDelete'
> {
  listId: string;
  entryId: string;
}

/** Follows one entry in the store, so that a keystroke re-renders this row and no other. */
export function EntryRow({
  listId,
  entryId,
  isDragged,
  autoFocus,
  scroller,
  onDrag,
  onDelete,
}: Props) {
  const { lists } = useStores();
  const row = useList(listId, (list) => {
    const position = list.entries.findIndex(({ id }) => id === entryId);
    const errors = errorsOf(list)?.rows[entryId];
    return {
      position,
      entry: list.entries[position],
      wordError: errors?.word,
      clueError: errors?.clue,
    };
  });
  // A deleted row can render once more before the list drops it.
  if (!row.entry) return null;
  return (
    <EntryCard
      {...row}
      isDragged={isDragged}
      autoFocus={autoFocus}
      scroller={scroller}
      onDrag={onDrag}
      onDelete={onDelete}
      onEdit={(edit) => lists.edit(listId, edit)}
    />
  );
}
