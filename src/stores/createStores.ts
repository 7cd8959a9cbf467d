import { createRepository } from '@/services/repository/repository';
import type { Services } from '@/services/services';

import { createListsStore } from './listsStore';
import { createMakerStore } from './makerStore';
import { createPurchases } from './purchases';
import { createUnlockStore } from './unlockStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const repository = createRepository(services.storage);
  const lists = createListsStore(repository, services);
  const unlock = createUnlockStore(repository);
  const purchases = createPurchases(unlock, services);
  const maker = createMakerStore({ lists, unlock, services });

  /** Reads what is stored, then follows the device for as long as the app lives. */
  async function start() {
    await lists.load();
    const counted = Object.values(lists.getState().lists).filter((list) => list.countedTowardQuota);
    await unlock.load(counted.length);

    purchases.listen();
    void purchases.settleOpenPurchase();
    services.foreground.onChange((isActive) => {
      // Timers stop in the background, so the autosave cannot be left to them.
      void (isActive ? purchases.settleOpenPurchase() : lists.saveNow());
    });
  }

  return { lists, unlock, purchases, maker, services, start };
}
