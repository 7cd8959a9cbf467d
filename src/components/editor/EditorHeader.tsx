import { useLists } from '@/hooks/useStores';
import { isWorthKeeping } from '@/model/wordList';

import { TitledHeader } from '../common/TitledHeader';

const SAVE_STATE_LABELS = { saved: 'Saved', saving: 'Saving…', failed: 'Not saved' };

export function EditorHeader({ listId }: { listId: string }) {
  const subtitle = useLists(({ lists, saveState }) =>
    isWorthKeeping(lists[listId]) ? SAVE_STATE_LABELS[saveState] : 'Saves as you type',
  );
  return <TitledHeader title="Edit puzzle" subtitle={subtitle} />;
}
