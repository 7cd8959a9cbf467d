import { useList, useMaker } from '@/hooks/useStores';
import { counted } from '@/model/counted';
import { MAX_WORDS } from '@/model/limits';
import { filledEntries } from '@/model/wordList';

import { Notice } from '../common/Notice';

/** Says why Make Puzzle or Regenerate gave no new PDF. */
export function SetbackNotice({ listId, onRetry }: { listId: string; onRetry(): void }) {
  const setback = useMaker((state) => state.setback);
  const isFull = useList(listId, (list) => filledEntries(list).length === MAX_WORDS);

  switch (setback?.kind) {
    case undefined:
      return null;
    case 'noInterlock':
      return (
        <Notice
          tone="caution"
          message={`These words can't all interlock. Add words that share letters with: ${setback.words.join(', ')}`}
          detail={isFull ? 'The list is full, so try replacing the marked words.' : undefined}
        />
      );
    case 'overflow':
      return (
        <Notice
          tone="caution"
          message="Clues don't fit on one page — shorten some clues"
          detail={`About ${counted(setback.excessLines, 'line')} too long. ${setback.clues.length > 0 ? 'The longest are marked.' : 'Try removing a word.'}`}
        />
      );
    case 'pdfFailed':
      return (
        <Notice
          tone="error"
          message="Couldn't save the PDF"
          detail="Check that there is free storage."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'noOther':
      return (
        <Notice
          tone="accent"
          message="No other layout found for these words"
          detail="Add a word to open up more."
        />
      );
  }
}
