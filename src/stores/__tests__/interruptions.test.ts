import { createFakeDevice, editRow, typeList } from './fakeDevice';

// An interrupted app leaves timers behind, which must not outlive these tests.
jest.useFakeTimers({ advanceTimers: 1 });

const WORDS = ['cat', 'tea'];
const editClue = (app, id) => {
  editRow(app, id, 0, { clue: 'Purrs' });
  return app.lists.saveNow();
};

const OPERATIONS = {
  'the first save': { from: 'typed', run: (app) => app.lists.saveNow() },
  'an edit to a draft': { from: 'saved', run: editClue },
  'an edit to a generated list': { from: 'made', run: editClue },
  'Make Puzzle': { from: 'saved', run: (app, id) => app.maker.make(id) },
  'Make Puzzle after an edit': {
    from: 'made',
    run: (app, id) => Promise.all([editClue(app, id), app.maker.make(id)]),
  },
  Regenerate: { from: 'made', run: (app, id) => app.maker.regenerate(id) },
  Delete: { from: 'made', run: (app, id) => app.lists.remove(id), mayRemoveList: true },
};

const FAULTS = {
  fails: () => Promise.reject(new Error('No space left on device')),
  'is cut off': () => new Promise(() => {}),
};

/** Runs an operation with a fault at one write. Returns nothing once there is no such write. */
async function interrupt({ from, run }, fault, faultyWrite) {
  const device = createFakeDevice();
  const app = await device.launch();
  const id = typeList(app, WORDS);
  if (from === 'saved') await app.lists.saveNow();
  if (from === 'made') await app.maker.make(id);

  let writes = 0;
  await new Promise((stop) => {
    device.beforeWrite = async () => {
      if (++writes !== faultyWrite) return;
      if (fault === 'is cut off') stop();
      await FAULTS[fault]();
    };
    run(app, id).then(stop, stop);
  });

  // The restart gets a copy, which the retries of the interrupted app cannot reach.
  const restarted = createFakeDevice();
  device.records.forEach((value, key) => restarted.records.set(key, value));
  device.files.forEach((value, key) => restarted.files.set(key, value));
  const { newId } = app.services;
  return writes >= faultyWrite && { id, device: restarted, app: await restarted.launch({ newId }) };
}

async function expectWhole({ id, device, app }, operation) {
  const list = app.lists.get(id);
  expect(list.entries.map(({ rawWord }) => rawWord)).toEqual(WORDS);
  expect(['About cat', 'Purrs']).toContain(list.entries[0].clue);
  if (operation.from === 'made') expect(list.puzzle).not.toBeNull();

  expect([...device.files.keys()]).toEqual(list.puzzle ? [list.puzzle.pdfPath] : []);
  if (list.status === 'generated') {
    expect(device.files.get(list.puzzle.pdfPath)).toContain(list.entries[0].clue);
  }
  expect(app.unlock.getState().puzzlesUsed).toBe(list.puzzle ? 1 : 0);

  expect(await app.maker.make(id)).toBe('made');
  expect(app.unlock.getState().puzzlesUsed).toBe(1);
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(Object.keys(FAULTS))(
    'leaves the list whole or cleanly gone when any write %s',
    async (fault) => {
      let write = 1;
      for (let after; (after = await interrupt(operation, fault, write)); write++) {
        const { id, device, app } = after;
        const list = app.lists.get(id);
        const listKeys = [...device.records.keys()].filter((key) => key !== 'appState');
        expect(app.lists.getState().unreadableCount).toBe(0);

        if (list) {
          expect(listKeys).toHaveLength(list.puzzle ? 3 : 2);
          await expectWhole(after, operation);
        } else {
          expect(operation.mayRemoveList ?? operation.from === 'typed').toBe(true);
          expect([...listKeys, ...device.files.keys()]).toEqual([]);
        }
      }
      expect(write).toBeGreaterThan(2);
    },
  );
});
