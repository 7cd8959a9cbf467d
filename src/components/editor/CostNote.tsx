import { useList, useUnlock } from '@/hooks/useStores';
import { errorsOf } from '@/model/validation';

import { Hint } from '../common/Hint';
import { costHint } from './editorHints';

/** Stands above Make Puzzle, or under the rows while that line is taken by the reason it is disabled. */
export function CostNote({ listId, place }: { listId: string; place: 'bar' | 'footer' }) {
  const { isCounted, isBlocked } = useList(listId, (list) => ({
    isCounted: list.countedTowardQuota,
    isBlocked: errorsOf(list) !== null,
  }));
  const hint = useUnlock((state) => costHint(isCounted, state));
  return place === (isBlocked ? 'footer' : 'bar') && hint !== undefined && <Hint>{hint}</Hint>;
}
