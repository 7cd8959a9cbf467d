import { useEffect } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useStores } from '@/hooks/useStores';

import { Notice } from '../common/Notice';

// Long enough to read, short enough not to hold up the puzzle that is waiting.
const SHOWN_MS = 1400;

/** Confirms the unlock, then returns to where Unlock was opened from. */
export function ThankYou() {
  const { haptics } = useStores().services;
  const goBack = useGoBack();
  const hasBeenRead = useHasElapsed(SHOWN_MS);

  useEffect(() => haptics.success(), [haptics]);
  useEffect(() => {
    if (hasBeenRead) goBack();
  }, [hasBeenRead, goBack]);

  return <Notice tone="done" message="Cluepress is unlocked" detail="Thank you for buying it." />;
}
