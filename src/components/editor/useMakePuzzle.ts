import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

import { rowMarks } from './rowMarks';
import type { RowScroller } from './rowScroller';

/** Make Puzzle, and where it leads: to Preview, to Unlock and back, or to the first marked row. */
export function useMakePuzzle(
  listId: string,
  navigation: ScreenProps<'Editor'>['navigation'],
  scroller: RowScroller,
) {
  const { lists, maker, unlock } = useStores();
  const isAwayToUnlock = useRef(false);

  function showFirstMarkedRow() {
    const { setback } = maker.getState();
    const first = lists.get(listId).entries.find(({ word }) => rowMarks(setback, word));
    // The message takes room from the list, so the row is measured once that has been drawn.
    if (first) requestAnimationFrame(() => scroller.show(first.id, 'top'));
  }

  async function makePuzzle() {
    Keyboard.dismiss();
    const outcome = await maker.make(listId);
    if (!navigation.isFocused()) return;
    isAwayToUnlock.current = outcome === 'needsUnlock';
    if (outcome === 'made') navigation.navigate('Preview', { listId });
    else if (outcome === 'needsUnlock') navigation.navigate('Unlock');
    else showFirstMarkedRow();
  }

  const resume = useEffectEvent(() => {
    if (isAwayToUnlock.current && unlock.getState().unlocked) void makePuzzle();
    isAwayToUnlock.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => resume()), [navigation]);

  return makePuzzle;
}
