import { differenceInDays } from 'date-fns/differenceInDays';
import debounce from 'es-toolkit/compat/debounce';
import { noop } from 'es-toolkit/function/noop';

import type { Services } from '@/services/services';
import type { BuyResult, RestoreResult } from '@/services/storeBilling';

import { timestamp } from './timestamp';
import type { UnlockStore } from './unlockStore';
import { withStoreTimeout } from './withStoreTimeout';
import { WRITE_RETRY_MS } from './writeQueue';

// A declined approval is never reported, so the app has to stop asking by itself.
const OPEN_PURCHASE_DAYS = 7;

export type PurchaseOutcome = BuyResult | RestoreResult;

/** Every call to the store, and the order that keeps a buyer from staying locked. */
export function createPurchases(unlock: UnlockStore, { billing, foreground }: Services) {
  const retryDelivery = debounce(deliver, WRITE_RETRY_MS);

  /** Saves the unlock, and only then lets the store close the transaction. */
  async function deliver(): Promise<void> {
    const now = timestamp();
    const isSaved = await unlock.update({
      unlocked: true,
      unlockCheckedAt: now,
      purchaseOpenedAt: now,
    });
    if (!isSaved) {
      retryDelivery();
      return;
    }
    // The buyer need not wait for this. If it fails, the purchase stays open and is settled later.
    billing.finish().then(() => unlock.update({ purchaseOpenedAt: null }), noop);
  }

  /** The attempt runs on after a timeout, so that a late success still unlocks. */
  const outcomeOf = (attempt: Promise<PurchaseOutcome>) =>
    withStoreTimeout(attempt, foreground).catch((): PurchaseOutcome => 'offline');

  async function buy() {
    // An earlier purchase may still be waiting for approval, whatever becomes of this one.
    const { purchaseOpenedAt } = unlock.getState();
    await unlock.update({ purchaseOpenedAt: timestamp() });
    const result = await billing.buy();
    if (result === 'success') await deliver();
    const cameToNothing = result === 'cancelled' || result === 'refused';
    if (cameToNothing && !unlock.getState().unlocked) await unlock.update({ purchaseOpenedAt });
    return result;
  }

  async function restore() {
    const result = await billing.restore();
    if (result === 'owned') await deliver();
    return result;
  }

  return {
    getProduct: () => withStoreTimeout(billing.getProduct(), foreground),
    buy: () => outcomeOf(buy()),
    restore: () => outcomeOf(restore()),

    /** Delivers purchases that complete by themselves. */
    listen: () => billing.onPurchased(() => void deliver()),

    /** A purchase can complete while the app is closed. With none open, the store is not called. */
    async settleOpenPurchase() {
      const { purchaseOpenedAt } = unlock.getState();
      if (!purchaseOpenedAt) return;
      const ownership = await billing.checkOwnership().catch(noop);
      if (ownership === 'owned') await deliver();
      const hasLapsed =
        differenceInDays(new Date(), purchaseOpenedAt) >= OPEN_PURCHASE_DAYS &&
        purchaseOpenedAt === unlock.getState().purchaseOpenedAt;
      if (ownership === 'notOwned' && hasLapsed) await unlock.update({ purchaseOpenedAt: null });
    },
  };
}
