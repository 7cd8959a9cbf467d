import { UNLOCK_ID, billing } from '../storeBilling';
import { openNativeStore } from './fakeNativeStore';
import { nativeError } from './nativeError';

const never = () => new Promise(() => {});

describe.each(['ios', 'android'])('on %s', (platform) => {
  let store;
  beforeEach(() => {
    store = openNativeStore(platform);
  });

  test("the price is the store's own", async () => {
    expect(await billing.getProduct()).toEqual({ id: UNLOCK_ID, localizedPrice: '4,99 €' });
  });

  test.each([[[]], [[{ id: UNLOCK_ID, displayPrice: '' }]]])(
    'no price is invented when the store lists %j',
    async (products) => {
      store.products = products;
      await expect(billing.getProduct()).rejects.toThrow('no price');
    },
  );

  test('a purchase succeeds, and stays unfinished until the app says so', async () => {
    expect(await billing.buy()).toBe('success');
    expect(store.finished.size).toBe(0);
    await billing.finish();
    expect([...store.finished]).toEqual([store.purchases[0].id]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['not-prepared', 'offline'],
    ['service-disconnected', 'offline'],
    ['service-error', 'offline'],
    ['service-timeout', 'offline'],
    ['billing-unavailable', 'refused'],
    ['sku-not-found', 'refused'],
    ['a-code-from-the-future', 'refused'],
  ])('a payment that fails with %s is %s', async (code, result) => {
    store.failPaymentWith(code);
    expect(await billing.buy()).toBe(result);
    expect(store.listeners.size).toBe(0);
  });

  test('an empty answer is not a success', async () => {
    store.paymentSheet = () => undefined;
    expect(await billing.buy()).toBe('refused');
  });

  test('a deferred payment is pending, and its approval is heard', async () => {
    const onPurchased = jest.fn();
    billing.onPurchased(onPurchased);
    store.deferPayment();
    expect(await billing.buy()).toBe('pending');
    store.purchases.forEach(store.announce);
    expect(onPurchased).not.toHaveBeenCalled();

    store.approvePayment();
    expect(onPurchased).toHaveBeenCalledTimes(1);
  });

  test('buying what is already owned is a success', async () => {
    store.record();
    store.failPaymentWith('already-owned');
    expect(await billing.buy()).toBe('success');
  });

  test("another product's purchase is never taken for the unlock", async () => {
    const onPurchased = jest.fn();
    billing.onPurchased(onPurchased);
    store.paymentSheet = async () => {
      store.announce(store.record({ productId: 'something.else' }));
      throw nativeError('user-cancelled');
    };

    expect(await billing.buy()).toBe('cancelled');
    expect(await billing.restore()).toBe('notOwned');
    await expect(billing.finish()).rejects.toThrow('does not list');
    expect(onPurchased).not.toHaveBeenCalled();
  });

  test('offline, there is no price, no purchase and no claim that nothing is owned', async () => {
    store.isOnline = false;
    await expect(billing.getProduct()).rejects.toThrow();
    expect(await billing.buy()).toBe('offline');
    await expect(billing.restore()).rejects.toThrow();
  });

  test('a purchase that the phone remembers is restored offline', async () => {
    store.record();
    store.isOnline = false;
    expect(await billing.restore()).toBe('owned');
  });

  test('listening makes no store call, and can be stopped', () => {
    const onPurchased = jest.fn();
    billing.onPurchased(onPurchased)();
    store.announce(store.record());
    expect(onPurchased).not.toHaveBeenCalled();
    expect(store.calls).toEqual([]);
  });
});

describe('the App Store', () => {
  test('restores a purchase made on another phone by syncing', async () => {
    const store = openNativeStore('ios');
    store.record();
    store.notYetSynced = store.purchases.splice(0);
    expect(await billing.restore()).toBe('owned');
  });

  test('lets the sign-in of a restore be closed', async () => {
    openNativeStore('ios').closesSignIn = true;
    expect(await billing.restore()).toBe('cancelled');
  });

  test('refuses when purchases are switched off on the phone', async () => {
    openNativeStore('ios').canMakePayments = false;
    expect(await billing.buy()).toBe('refused');
  });
});

describe('Google Play', () => {
  let store;
  beforeEach(() => {
    store = openNativeStore('android');
  });

  test('is offline until it connects', async () => {
    store.canMakePayments = false;
    expect(await billing.buy()).toBe('offline');
    store.canMakePayments = true;
    expect(await billing.buy()).toBe('success');
  });

  test('is reconnected after it drops the connection', async () => {
    await billing.getProduct();
    store.isConnected = false;
    expect(await billing.buy()).toBe('success');
  });

  test('may report a purchase to the listener alone', async () => {
    store.paymentSheet = () => {
      store.announce(store.record());
      return never();
    };
    expect(await billing.buy()).toBe('success');
  });

  test('calls an unpaid purchase "already owned", which unlocks nothing', async () => {
    store.record({ purchaseState: 'pending' });
    store.failPaymentWith('already-owned');
    expect(await billing.buy()).toBe('pending');
    expect(await billing.checkOwnership()).toBe('pending');
    expect(await billing.restore()).toBe('notOwned');
  });

  test('hides a failed acknowledgement, which still counts as a failure', async () => {
    await billing.buy();
    store.isOnline = false;
    await expect(billing.finish()).rejects.toThrow('still unfinished');
  });
});
