import { useUnlock } from '@/hooks/useStores';
import { displayTitle, type WordList } from '@/model/wordList';

import { ConfirmDialog } from '../common/ConfirmDialog';

interface Props {
  list: WordList;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteListDialog({ list, ...answers }: Props) {
  const usedFreePuzzle = useUnlock(({ unlocked }) => !unlocked && list.countedTowardQuota);
  const loss = `Its ${list.puzzle ? 'words, clues and PDF' : 'words and clues'} will be gone for good.`;
  return (
    <ConfirmDialog
      question={`Delete “${displayTitle(list)}”?`}
      consequence={usedFreePuzzle ? `${loss} You won’t get the free puzzle back.` : loss}
      confirmLabel="Delete"
      {...answers}
    />
  );
}
