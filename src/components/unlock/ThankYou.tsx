import { useEffect } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useStores } from '@/hooks/useStores';
import type { Layout } from '@/model/grid';

import { Poster } from '../common/Poster';

const PICTURE: Layout = {
  rows: 3,
  cols: 5,
  placements: [
    { word: 'ENJOY', row: 0, col: 0, direction: 'across' },
    { word: 'YES', row: 0, col: 4, direction: 'down' },
  ],
};
const TITLE = 'You’re unlocked';
// Long enough to read, short enough not to hold up the puzzle that is waiting.
const SHOWN_MS = 1500;

/** Confirms the unlock, then returns to where Unlock was opened from. */
export function ThankYou() {
  const { haptics } = useStores().services;
  const goBack = useGoBack();
  const hasBeenRead = useHasElapsed(SHOWN_MS);

  useAnnouncement(TITLE);
  useEffect(() => haptics.success(), [haptics]);
  useEffect(() => {
    if (hasBeenRead) goBack();
  }, [hasBeenRead, goBack]);

  return (
    <Poster picture={PICTURE} title={TITLE}>
      Thank you. Make as many puzzles as you like, for good.
    </Poster>
  );
}
