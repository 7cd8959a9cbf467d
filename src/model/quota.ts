import { FREE_PUZZLES } from './limits';
import type { WordList } from './wordList';

export interface AppState {
  puzzlesUsed: number;
  unlocked: boolean;
  unlockCheckedAt: string | null;
  /** Set from the tap on Buy until the store knows that the purchase was delivered. */
  purchaseOpenedAt: string | null;
}

export const FRESH_APP_STATE: AppState = {
  puzzlesUsed: 0,
  unlocked: false,
  unlockCheckedAt: null,
  purchaseOpenedAt: null,
};

export const freePuzzlesLeft = ({ puzzlesUsed }: AppState) =>
  Math.max(FREE_PUZZLES - puzzlesUsed, 0);

export const freePuzzlesLabel = (state: AppState) =>
  `${freePuzzlesLeft(state)} of ${FREE_PUZZLES} free puzzles left`;

/** What making a list into a puzzle takes. */
export function costOfMaking(list: Pick<WordList, 'countedTowardQuota'>, state: AppState) {
  if (state.unlocked || list.countedTowardQuota) return 'nothing';
  return freePuzzlesLeft(state) > 0 ? 'freePuzzle' : 'unlock';
}
