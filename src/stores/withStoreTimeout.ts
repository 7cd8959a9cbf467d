import type { Foreground } from '@/services/foreground';

const STORE_TIMEOUT_MS = 10_000;

/**
 * Rejects when the store is slow. The clock stops while the app is not in front, because time in
 * the store's payment or sign-in sheet belongs to the buyer.
 */
export function withStoreTimeout<Result>(call: Promise<Result>, foreground: Foreground) {
  return new Promise<Result>((resolve, reject) => {
    let msLeft = STORE_TIMEOUT_MS;
    let running: { timer: ReturnType<typeof setTimeout>; since: number } | undefined;

    function setClock(shouldRun: boolean) {
      if (running) {
        clearTimeout(running.timer);
        msLeft -= Date.now() - running.since;
      }
      running = shouldRun ? { timer: setTimeout(giveUp, msLeft), since: Date.now() } : undefined;
    }
    function giveUp() {
      stopWatching();
      reject(new Error('The store did not answer in time'));
    }

    const stopWatching = foreground.onChange(setClock);
    setClock(foreground.isActive());
    void call.then(resolve, reject).finally(() => {
      stopWatching();
      setClock(false);
    });
  });
}
