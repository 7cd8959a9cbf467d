import { createFakeStore } from '../../../dev/fakeStore';
import { createFakeDevice } from './fakeDevice';

const DAY_MS = 86_400_000;
let device;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const isUnlocked = (app) => app.unlock.getState().unlocked;

async function launch(script) {
  const billing = createFakeStore(script);
  jest.spyOn(billing, 'finish');
  jest.spyOn(billing, 'checkOwnership');
  const app = await device.launch({ billing });
  await wait(0);
  return { ...app, billing };
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});
afterEach(() => jest.useRealTimers());

test.each(['buy', 'restore'])(
  '%s unlocks for good, and later starts leave the store alone',
  async (call) => {
    await (await launch()).purchases[call]();
    await wait(0);

    const restarted = await launch();
    expect(restarted.unlock.getState()).toMatchObject({
      unlocked: true,
      unlockCheckedAt: new Date().toISOString(),
    });
    expect(restarted.billing.checkOwnership).not.toHaveBeenCalled();
  },
);

test.each(['cancelled', 'refused'])('a %s purchase changes nothing', async (result) => {
  const app = await launch(`buy=${result}`);
  const before = app.unlock.getState();
  expect(await app.purchases.buy()).toBe(result);
  expect((await launch()).unlock.getState()).toEqual(before);
});

test('cancelling a second try does not forget a purchase that waits for approval', async () => {
  const app = await launch('buy=pending,cancelled&ownership=owned');
  await app.purchases.buy();
  await app.purchases.buy();
  expect(isUnlocked(app)).toBe(false);

  device.setActive(true);
  await wait(0);
  expect(isUnlocked(app)).toBe(true);
});

test('the app stops asking about a purchase that the store has not heard of for a week', async () => {
  await (await launch('buy=pending')).purchases.buy();
  const asksAfter = async (days) => {
    await wait(days * DAY_MS);
    return (await launch('ownership=notOwned')).billing.checkOwnership.mock.calls.length;
  };
  expect([await asksAfter(1), await asksAfter(7), await asksAfter(1)]).toEqual([1, 1, 0]);
});

test('an unlock that could not be saved is finished only once a retry has saved it', async () => {
  const app = await launch();
  device.failWrites();
  await app.purchases.buy();
  expect(isUnlocked(app)).toBe(true);
  expect(app.billing.finish).not.toHaveBeenCalled();

  device.repair();
  await wait(3000);
  expect(app.billing.finish).toHaveBeenCalledTimes(1);
  expect(isUnlocked(await launch())).toBe(true);
});

test('the ten-second timeout counts only time in front, and a late success still unlocks', async () => {
  const app = await launch('buyDelay=90000');
  const answered = jest.fn();
  void app.purchases.buy().then(answered);
  await wait(6000);
  device.setActive(false);
  await wait(60_000);
  device.setActive(true);
  await wait(3999);
  expect(answered).not.toHaveBeenCalled();

  await wait(1);
  expect(answered).toHaveBeenCalledWith('offline');
  expect(isUnlocked(app)).toBe(false);

  await wait(20_000);
  expect(isUnlocked(app)).toBe(true);
});

test('a price that takes over ten seconds counts as unavailable', async () => {
  const price = (await launch('productDelay=11000')).purchases.getProduct();
  await Promise.all([expect(price).rejects.toThrow('in time'), wait(10_000)]);
});

test('an unlock that could not be read is not overwritten by a count', async () => {
  await (await launch()).purchases.buy();
  await wait(0);
  device.beforeRead = () => Promise.reject(new Error('Database is locked'));
  const app = await launch();
  expect(app.unlock.getState().record).toBe('unreadable');
  await app.unlock.countPuzzle();

  device.repair();
  expect(isUnlocked(await launch())).toBe(true);
});

test('Restore purchase replaces a damaged unlock record', async () => {
  device.records.set('appState', '{"version":1,"da');
  await (await launch()).purchases.restore();
  expect((await launch()).unlock.getState()).toMatchObject({ unlocked: true, record: 'saved' });
});
