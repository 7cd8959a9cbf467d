import { createFakeDevice } from '@/stores/__tests__/fakeDevice';

import { createRepository } from '../repository';
import version1 from './version1.json';

let device, repository;
const idsOf = ({ lists }) => lists.map(({ id }) => id);

beforeEach(() => {
  device = createFakeDevice();
  for (const [key, record] of Object.entries(version1))
    device.records.set(key, JSON.stringify(record));
  device.files.set('p1.pdf', '');
  repository = createRepository(device.services().storage);
});

test('what version 1 stored opens whole, invalid drafts included', async () => {
  const { lists, unreadableCount } = await repository.loadLists();

  expect(unreadableCount).toBe(0);
  expect(lists).toMatchObject([
    {
      title: 'Pets',
      status: 'generated',
      countedTowardQuota: true,
      updatedAt: '2027-01-04T09:05:00.000Z',
      entries: version1['list/pets/entries'].data,
      puzzle: version1['list/pets/puzzle/p1'].data,
    },
    { title: '', status: 'draft', puzzle: null, entries: version1['list/draft/entries'].data },
  ]);
  expect(await repository.loadAppState()).toEqual(version1.appState.data);
});

test('what is written today is still version 1', async () => {
  const other = createFakeDevice();
  const copy = createRepository(other.services().storage);
  for (const list of (await repository.loadLists()).lists) {
    await copy.saveText(list);
    if (list.puzzle) await copy.savePuzzle(list, null);
  }
  await copy.saveAppState(await repository.loadAppState());

  const written = [...other.records].map(([key, json]) => [key, JSON.parse(json)]);
  expect(Object.fromEntries(written)).toEqual(version1);
});

describe.each([
  ['is cut short', (key) => device.records.set(key, device.records.get(key).slice(0, 30))],
  ['has the wrong shape', (key) => device.records.set(key, '{"version":1,"data":{"id":5}}')],
  [
    'is from a later version',
    (key) => device.records.set(key, JSON.stringify({ ...version1[key], version: 2 })),
  ],
  [
    'fails to read',
    (key) => (device.beforeRead = async (read) => read === key && Promise.reject(new Error('I/O'))),
  ],
])('a record that %s', (_name, damage) => {
  test.each(['list/pets', 'list/pets/entries'])(
    '(%s) is reported and harms no other list',
    async (key) => {
      damage(key);
      const loaded = await repository.loadLists();
      expect([idsOf(loaded), loaded.unreadableCount]).toEqual([['draft'], 1]);
    },
  );

  test('does not lock away the words if it is only the grid', async () => {
    damage('list/pets/puzzle/p1');
    const { lists, unreadableCount } = await repository.loadLists();
    expect(unreadableCount).toBe(1);
    expect(lists[0]).toMatchObject({
      title: 'Pets',
      status: 'stale',
      puzzle: null,
      countedTowardQuota: true,
    });
  });

  test('is still there after its list is edited, in case it reads next time', async () => {
    damage('list/pets/puzzle/p1');
    const [list] = (await repository.loadLists()).lists;
    await repository.saveText({ ...list, title: 'Our pets' });
    await repository.loadLists();
    expect(device.records.has('list/pets/puzzle/p1')).toBe(true);
  });

  test.each(Object.keys(version1))(
    '(%s) is left as it is by a start, with every file',
    async (key) => {
      damage(key);
      const before = new Map(device.records);
      await device.launch();
      expect(device.records).toEqual(before);
      expect([...device.files.keys()]).toEqual(['p1.pdf']);
    },
  );
});
