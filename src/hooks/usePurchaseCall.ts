import { useRef, useState } from 'react';

import type { PurchaseOutcome } from '@/stores/purchases';

import { useStores, useUnlock } from './useStores';

type Call = 'buy' | 'restore';

/** Runs Buy or Restore purchase, one at a time, and remembers how the last one ended. */
export function usePurchaseCall() {
  const { purchases, unlock } = useStores();
  const isUnlocked = useUnlock(({ unlocked }) => unlocked);
  const [waitingFor, setWaitingFor] = useState<Call>();
  const [last, setLast] = useState<{ outcome: PurchaseOutcome; wasUnlocked: boolean }>();
  // A second tap can arrive before the button has re-rendered as busy.
  const isWaiting = useRef(false);

  async function call(name: Call) {
    if (isWaiting.current) return undefined;
    isWaiting.current = true;
    setWaitingFor(name);
    setLast(undefined);
    const outcome = await purchases[name]();
    isWaiting.current = false;
    setWaitingFor(undefined);
    setLast({ outcome, wasUnlocked: unlock.getState().unlocked });
    return outcome;
  }

  // An unlock that comes later makes an earlier failure old news.
  const outcome = last?.wasUnlocked === isUnlocked ? last.outcome : undefined;
  return { call, waitingFor, outcome };
}
