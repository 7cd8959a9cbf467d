import { useRef, useState } from 'react';

import type { PurchaseOutcome } from '@/stores/purchases';

import { useStores } from './useStores';

type Call = 'buy' | 'restore';

/** Runs Buy or Restore purchase, one at a time, and remembers how the last one ended. */
export function usePurchaseCall() {
  const { purchases } = useStores();
  const [state, setState] = useState<{ waitingFor?: Call; outcome?: PurchaseOutcome }>({});
  // A second tap can arrive before the button has re-rendered as busy.
  const isWaiting = useRef(false);

  async function call(name: Call) {
    if (isWaiting.current) return undefined;
    isWaiting.current = true;
    setState({ waitingFor: name });
    const outcome = await purchases[name]();
    isWaiting.current = false;
    setState({ outcome });
    return outcome;
  }

  return { ...state, call };
}
