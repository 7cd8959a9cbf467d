import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { BuyResult, Ownership, StoreBilling } from '../storeBilling';
import { errorCode } from './errorCode';

/** The id of the one non-consumable product, the same in both stores. */
export const UNLOCK_ID = 'cluepress.unlimited';

const isUnlock = (purchase: Purchase) => purchase.productId === UNLOCK_ID;
const isPaidUnlock = (purchase: Purchase) =>
  isUnlock(purchase) && purchase.purchaseState === 'purchased';
const isPendingUnlock = (purchase: Purchase) =>
  isUnlock(purchase) && purchase.purchaseState === 'pending';
const isUnacknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid;

// Every call connects first: it costs nothing while connected, and Google Play drops connections.
async function listPurchases() {
  await initConnection();
  return getAvailablePurchases();
}

async function getProduct() {
  await initConnection();
  const products = await fetchProducts({ skus: [UNLOCK_ID], type: 'in-app' });
  const localizedPrice = products?.at(0)?.displayPrice;
  if (!localizedPrice) throw new Error(`The store names no price for ${UNLOCK_ID}`);
  return { id: UNLOCK_ID, localizedPrice };
}

async function checkOwnership(): Promise<Ownership> {
  const purchases = await listPurchases();
  if (purchases.some(isPaidUnlock)) return 'owned';
  return purchases.some(isPendingUnlock) ? 'pending' : 'notOwned';
}

/** A failure always rejects the request, but on Android a purchase may reach only the listener. */
async function requestUnlock() {
  await initConnection();
  let subscription: { remove(): void } | undefined;
  return new Promise<Purchase[]>((resolve, reject) => {
    subscription = purchaseUpdatedListener((purchase) => isUnlock(purchase) && resolve([purchase]));
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: UNLOCK_ID }, google: { skus: [UNLOCK_ID] } },
    }).then((result) => resolve([result ?? []].flat()), reject);
  }).finally(() => subscription?.remove());
}

async function resultOfFailure(error: unknown): Promise<BuyResult> {
  switch (errorCode(error)) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    // Google says this of a purchase that is still waiting for its payment, too.
    case ErrorCode.AlreadyOwned:
      return checkOwnership().then(
        (ownership) => (ownership === 'owned' ? 'success' : 'pending'),
        () => 'offline',
      );
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      return 'offline';
    default:
      return 'refused';
  }
}

function resultOfPurchases(purchases: Purchase[]): BuyResult {
  if (purchases.some(isPaidUnlock)) return 'success';
  return purchases.some(isPendingUnlock) ? 'pending' : 'refused';
}

async function restore() {
  // Both stores answer from a cache. That proves ownership without a sign-in, but not its absence.
  if ((await checkOwnership()) === 'owned') return 'owned';
  try {
    // Android has no sync, so a price is its only sign that the store can be reached.
    await (Platform.OS === 'ios' ? restorePurchases() : getProduct());
  } catch (error) {
    // Errors of the iOS sync lose their code on the way here.
    if (/cancel/i.test(String(error))) return 'cancelled';
    throw error;
  }
  return (await checkOwnership()) === 'owned' ? 'owned' : 'notOwned';
}

async function findPaidUnlock() {
  const purchase = (await listPurchases()).find(isPaidUnlock);
  if (!purchase) throw new Error('The store does not list the purchase');
  return purchase;
}

async function finish() {
  await finishTransaction({ purchase: await findPaidUnlock(), isConsumable: false });
  // On Android that call resolves even when Google could not be told.
  if (isUnacknowledged(await findPaidUnlock())) throw new Error('The purchase is still unfinished');
}

export const billing: StoreBilling = {
  getProduct,
  buy: () => requestUnlock().then(resultOfPurchases, resultOfFailure),
  restore,
  checkOwnership,
  finish,
  onPurchased(listener) {
    const subscription = purchaseUpdatedListener(
      (purchase) => isPaidUnlock(purchase) && listener(),
    );
    return () => subscription.remove();
  },
};
