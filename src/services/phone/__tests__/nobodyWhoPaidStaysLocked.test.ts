// The real stores, adapter and expo-iap together, across restarts of the app.
import { createFakeDevice } from '@/stores/__tests__/fakeDevice';

import { billing } from '../storeBilling';
import { openNativeStore } from './fakeNativeStore';
import { nativeError } from './nativeError';

let device;
let store;

const letEventsArrive = () => jest.advanceTimersByTimeAsync(0);
const isUnlocked = (app) => app.unlock.getState().unlocked;

async function launch() {
  jest.clearAllTimers();
  store.closeApp();
  const app = await device.launch({ billing });
  await letEventsArrive();
  return app;
}

async function buy(app) {
  const result = await app.purchases.buy();
  await letEventsArrive();
  return result;
}

/** The buyer is charged, and then something goes wrong. */
function afterPaying(mishap) {
  store.paymentSheet = () => {
    const purchase = store.record();
    mishap();
    return purchase;
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    store = openNativeStore(platform);
  });

  test('a first start makes no store call', async () => {
    await launch();
    expect(store.calls).toEqual([]);
  });

  test('once unlocked and finished, start-up makes no store call', async () => {
    expect(await buy(await launch())).toBe('success');
    expect(store.finished.size).toBe(1);

    expect(isUnlocked(await launch())).toBe(true);
    expect(store.calls).toEqual([]);
  });

  test('an event delivered twice leaves nothing open', async () => {
    await buy(await launch());
    store.announce(store.purchases[0]);
    await letEventsArrive();

    expect(isUnlocked(await launch())).toBe(true);
    expect(store.calls).toEqual([]);
  });

  test('a pending purchase approved while the app is open unlocks at once', async () => {
    store.deferPayment();
    const app = await launch();
    await buy(app);
    store.approvePayment();
    await letEventsArrive();

    expect(isUnlocked(app)).toBe(true);
    expect(store.finished.size).toBe(1);
  });

  test('a pending purchase approved while the app was closed unlocks at the next start', async () => {
    store.deferPayment();
    expect(await buy(await launch())).toBe('pending');
    expect(isUnlocked(await launch())).toBe(false);

    store.closeApp();
    store.approvePayment();

    expect(isUnlocked(await launch())).toBe(true);
    expect(store.finished.size).toBe(1);
  });

  test('a failed save leaves the transaction unfinished, and the next start delivers it', async () => {
    afterPaying(() => device.failWrites());
    await buy(await launch());
    expect(store.finished.size).toBe(0);

    device.repair();
    expect(isUnlocked(await launch())).toBe(true);
    expect(store.finished.size).toBe(1);
  });

  test('a payment whose answer was lost unlocks at the next start', async () => {
    afterPaying(() => {
      throw nativeError('network-error');
    });
    expect(await buy(await launch())).toBe('offline');
    expect(isUnlocked(await launch())).toBe(true);
  });
});

test('a purchase that Google could not be told of is finished at the next start', async () => {
  store = openNativeStore('android');
  afterPaying(() => (store.isOnline = false));
  expect(await buy(await launch())).toBe('success');
  expect(store.finished.size).toBe(0);

  store.isOnline = true;
  await launch();
  expect(store.finished.size).toBe(1);
});
