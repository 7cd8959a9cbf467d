import { setTitle } from '@/model/listEdits';

import { createFakeDevice, editRow, typeList } from './fakeDevice';

let device, app;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const afterRestart = async (id) => (await device.launch()).lists.get(id);

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  app = await device.launch();
});
afterEach(() => jest.useRealTimers());

test('an edit is saved half a second after typing stops', async () => {
  const id = typeList(app);
  await wait(499);
  expect(device.records.size).toBe(0);
  expect(app.lists.getState().saveState).toBe('saving');

  await wait(1);
  expect(app.lists.getState().saveState).toBe('saved');
  expect(await afterRestart(id)).toMatchObject(app.lists.get(id));
});

test('typing that never pauses is still saved every two seconds', async () => {
  const id = app.lists.create();
  for (const title of ['A', 'An', 'Ani', 'Anim', 'Anima']) {
    app.lists.edit(id, setTitle(title));
    await wait(400);
  }
  expect((await afterRestart(id)).title).toBe('Anima');
});

test('leaving the foreground saves at once', async () => {
  const id = typeList(app);
  device.setActive(false);
  await wait(0);
  expect((await afterRestart(id)).entries).toHaveLength(3);
});

test('an edit writes only the records of its own list', async () => {
  const [edited] = [typeList(app), typeList(app)];
  await app.lists.saveNow();
  const written = [];
  device.beforeWrite = async (key) => written.push(key);

  editRow(app, edited, 0, { clue: 'Mars is one' });
  await wait(500);
  expect(written.sort()).toEqual([`list/${edited}`, `list/${edited}/entries`]);
});

test('a failed save keeps the edit, is reported, and is tried again', async () => {
  device.failWrites();
  const id = typeList(app);
  await wait(500);
  expect(app.lists.getState().saveState).toBe('failed');

  device.repair();
  await wait(3000);
  expect(app.lists.getState().saveState).toBe('saved');
  expect((await afterRestart(id)).entries).toHaveLength(3);
});

test('a new list whose text is erased again is not kept', async () => {
  const id = app.lists.create();
  app.lists.edit(id, setTitle('Oops'));
  await wait(500);
  expect(device.records.size).toBe(2);

  app.lists.edit(id, setTitle('  '));
  await wait(500);
  expect(device.records.size).toBe(0);
});

test('neither a slow save nor a waiting one brings a deleted list back', async () => {
  device.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 400));
  const id = typeList(app);
  await wait(600);
  editRow(app, id, 0, { clue: 'Typed during the save' });

  void app.lists.remove(id);
  await wait(10_000);
  expect(device.records.size).toBe(0);
  expect(app.lists.getState()).toMatchObject({ saveState: 'saved' });
  expect(app.lists.get(id)).toBeUndefined();
});

test('a list that could not be deleted stays', async () => {
  const id = typeList(app);
  await app.lists.saveNow();
  device.failWrites();

  await expect(app.lists.remove(id)).rejects.toThrow();
  expect(app.lists.get(id).entries).toHaveLength(3);
});
