import { counted } from '@/model/counted';
import { costOfMaking, freePuzzlesLeft, type AppState } from '@/model/quota';
import { errorsOf } from '@/model/validation';
import type { ListText } from '@/model/wordList';

/** Why Make Puzzle is disabled, if it is. */
export function blockerHint(list: ListText) {
  const errors = errorsOf(list);
  if (!errors) return undefined;
  if (errors.wordCount) return errors.wordCount;
  const rowCount = Object.keys(errors.rows).length;
  return `${rowCount > 0 ? `Fix ${counted(rowCount, 'row')}` : 'Shorten the title'} to make the puzzle`;
}

/** What Make Puzzle will take from the free puzzles, if anything. */
export function costHint(countedTowardQuota: boolean, state: AppState) {
  const left = freePuzzlesLeft(state);
  switch (costOfMaking({ countedTowardQuota }, state)) {
    case 'freePuzzle':
      return `Making this uses ${left === 1 ? 'your last free puzzle' : `1 of your ${left} free puzzles`}`;
    case 'unlock':
      return 'No free puzzles left. This one needs the unlock.';
    case 'nothing':
      return undefined;
  }
}
