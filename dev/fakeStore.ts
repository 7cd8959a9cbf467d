import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import type { Ownership, Product, StoreBilling } from '@/services/storeBilling';

const PRODUCT: Product = { id: 'fake.unlock', localizedPrice: '$4.99' };

const resultsSchema = <const Result extends string>(results: Result[]) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(results)))
    .default([]);

const delaySchema = z.coerce.number().nonnegative().default(0);

const scriptSchema = z.object({
  product: resultsSchema(['success', 'offline']),
  buy: resultsSchema(['success', 'cancelled', 'pending', 'refused', 'offline']),
  restore: resultsSchema(['owned', 'notOwned', 'cancelled', 'offline']),
  ownership: resultsSchema(['owned', 'pending', 'notOwned', 'offline']),
  productDelay: delaySchema,
  buyDelay: delaySchema,
  restoreDelay: delaySchema,
});

function parseScript(query: string) {
  const { data, error } = scriptSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (error) throw new Error(`The fake store cannot follow "${query}":\n${z.prettifyError(error)}`);
  return data;
}

function rejectOffline<Result>(result: Result | 'offline'): Result {
  if (result === 'offline') throw new Error('The fake store is offline.');
  return result;
}

/**
 * A store that charges nothing and succeeds unless told otherwise.
 * @param script A query string such as `buy=offline,success&buyDelay=500`. Commas separate the
 * results of successive calls, and the last one repeats.
 */
export function createFakeStore(script = '', isOnline = () => true): StoreBilling {
  const { product, buy, restore, ownership, productDelay, buyDelay, restoreDelay } =
    parseScript(script);
  // So that a purchase that failed does not turn up as owned when the app asks about it later.
  let boughtSoFar: Ownership = 'notOwned';

  async function play<Result>(results: Result[], delayMs = 0) {
    if (!isOnline()) return 'offline';
    const result = results.length > 1 ? results.shift() : results.at(0);
    if (delayMs > 0) await delay(delayMs);
    return result;
  }

  return {
    async getProduct() {
      rejectOffline(await play(product, productDelay));
      return PRODUCT;
    },
    async buy() {
      const result = (await play(buy, buyDelay)) ?? 'success';
      if (result === 'success') boughtSoFar = 'owned';
      if (result === 'pending') boughtSoFar = 'pending';
      return result;
    },
    restore: async () => rejectOffline((await play(restore, restoreDelay)) ?? 'owned'),
    checkOwnership: async () => rejectOffline((await play(ownership)) ?? boughtSoFar),
    async finish() {
      rejectOffline(await play([]));
    },
    onPurchased: () => () => {},
  };
}
