// Stands in for expo-iap's Swift and Kotlin modules, so that its own JavaScript runs in the tests.
import { Platform } from 'react-native';

import { UNLOCK_ID } from '../storeBilling';
import { nativeError } from './nativeError';

let store;
let transactionCount = 0;

const isIos = () => Platform.OS === 'ios';

function requireConnection(androidCode) {
  if (isIos() && !store.canMakePayments) throw nativeError('iap-not-available');
  if (!isIos() && !store.isConnected) throw nativeError(androidCode);
}

function markFinished(id) {
  store.finished.add(id);
  if (!isIos()) store.purchases.find((purchase) => purchase.id === id).isAcknowledgedAndroid = true;
}

const nativeCalls = {
  async initConnection() {
    if (isIos()) return store.canMakePayments;
    if (!store.canMakePayments) throw nativeError('init-connection');
    return (store.isConnected = true);
  },
  async fetchProducts() {
    requireConnection('not-prepared');
    if (!store.isOnline) throw nativeError('query-product');
    return store.products.map((product) => ({ ...product, platform: Platform.OS }));
  },
  async requestPurchase(request) {
    requireConnection('not-prepared');
    if (!store.isOnline) throw nativeError(isIos() ? 'network-error' : 'query-product');
    const purchase = await store.paymentSheet(request.request?.apple.sku ?? request.skus[0]);
    if (!purchase) return isIos() ? null : [];
    setTimeout(store.announce, 0, purchase);
    return isIos() ? purchase : [purchase];
  },
  // Answers from the phone's cache, so it works offline.
  async getAvailableItems() {
    requireConnection('service-error');
    return store.purchases.map((purchase) => ({ ...purchase }));
  },
  async syncIOS() {
    if (!store.isOnline) throw nativeError('ERR_UNEXPECTED', 'The connection is offline.');
    if (store.closesSignIn) throw nativeError('ERR_UNEXPECTED', 'Request Canceled');
    store.purchases.push(...store.notYetSynced.splice(0));
    return true;
  },
  finishTransaction: async ({ id }) => markFinished(id),
  // Reports success whatever Google answered.
  async acknowledgePurchaseAndroid(token) {
    if (store.isOnline) markFinished(token);
    return { responseCode: 0 };
  },
};

const logged = ([name, call]) => [
  name,
  (...args) => {
    store.calls.push(name);
    return call(...args);
  },
];

globalThis.expo.modules.ExpoIap = {
  ...Object.fromEntries(Object.entries(nativeCalls).map(logged)),
  addListener(_event, listener) {
    const { listeners } = store;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Opens an empty account, in which a purchase succeeds unless `paymentSheet` is replaced. */
export function openNativeStore(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listeners = new Set();
  store = {
    isOnline: true,
    isConnected: false,
    canMakePayments: true,
    closesSignIn: false,
    products: [{ id: UNLOCK_ID, displayPrice: '4,99 €' }],
    purchases: [],
    notYetSynced: [],
    finished: new Set(),
    calls: [],
    listeners,
    paymentSheet: (productId) => store.record({ productId }),
    record(details = {}) {
      const id = String(++transactionCount);
      store.purchases.push({
        id,
        productId: UNLOCK_ID,
        purchaseState: 'purchased',
        transactionDate: 0,
        quantity: 1,
        isAutoRenewing: false,
        ...(isIos()
          ? { store: 'apple', transactionId: id }
          : { store: 'google', purchaseToken: id, isAcknowledgedAndroid: false }),
        ...details,
      });
      return store.purchases.at(-1);
    },
    announce: (purchase) => listeners.forEach((listener) => listener(purchase)),
    failPaymentWith(code) {
      store.paymentSheet = () => Promise.reject(nativeError(code));
    },
    /** Ask to Buy leaves no trace on iOS. Google lists a pending purchase. */
    deferPayment() {
      if (isIos()) store.failPaymentWith('deferred-payment');
      else store.paymentSheet = () => store.record({ purchaseState: 'pending' });
    },
    approvePayment() {
      store.purchases = [];
      store.announce(store.record());
    },
    closeApp() {
      listeners.clear();
      Object.assign(store, { isConnected: false, calls: [] });
    },
  };
  return store;
}
