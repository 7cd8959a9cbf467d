import { createFakeStore } from '../fakeStore';

afterEach(() => jest.useRealTimers());

test('with no script, every call succeeds', async () => {
  const store = createFakeStore();
  expect((await store.getProduct()).localizedPrice).toBe('$4.99');
  expect(await store.buy()).toBe('success');
  expect(await store.restore()).toBe('owned');
});

test('results come call by call, and the last one repeats', async () => {
  const { buy } = createFakeStore('?buy=offline,refused');
  expect([await buy(), await buy(), await buy()]).toEqual(['offline', 'refused', 'refused']);
});

test.each([
  ['offline', 'notOwned'],
  ['pending', 'pending'],
  ['success', 'owned'],
])('after buy=%s, the ownership is %s', async (result, ownership) => {
  const store = createFakeStore(`buy=${result}`);
  await store.buy();
  expect(await store.checkOwnership()).toBe(ownership);
});

test('a scripted ownership approves a pending purchase', async () => {
  const store = createFakeStore('buy=pending&ownership=owned');
  await store.buy();
  expect(await store.checkOwnership()).toBe('owned');
});

test('a delay holds the answer back', async () => {
  jest.useFakeTimers();
  const onAnswer = jest.fn();
  createFakeStore('restore=notOwned&restoreDelay=11000').restore().then(onAnswer);

  await jest.advanceTimersByTimeAsync(10_999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalledWith('notOwned');
});

test('while the device is offline every call fails, and the script keeps its place', async () => {
  let isOnline = false;
  const store = createFakeStore('buy=cancelled,success', () => isOnline);
  expect(await store.buy()).toBe('offline');
  for (const call of [store.getProduct, store.restore, store.checkOwnership, store.finish]) {
    await expect(call()).rejects.toThrow('offline');
  }

  isOnline = true;
  expect(await store.buy()).toBe('cancelled');
});

test.each([
  ['buy=sucess', /"success"\|"cancelled".*at buy/s],
  ['buyDelay=soon', /expected number.*at buyDelay/s],
])('the mistyped script %s is explained', (script, explanation) => {
  expect(() => createFakeStore(script)).toThrow(explanation);
});
