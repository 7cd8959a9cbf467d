import { insertEntry, moveEntry, removeEntry, setTitle } from '@/model/listEdits';
import { SAMPLE_ENTRIES } from '@/model/sample';
import { entryOf } from '@/model/wordList';

import { createFakeDevice, editRow, typeList } from './fakeDevice';

let device, app;
const puzzleOf = (id) => app.lists.get(id).puzzle;
const used = () => app.unlock.getState().puzzlesUsed;
const setback = () => app.maker.getState().setback;
const shapeOf = ({ placements }) =>
  placements
    .map(({ word, row, col, direction }) => [word, row, col, direction].join())
    .sort()
    .join(' ');
const reachPhase = (wanted) =>
  new Promise((resolve) => app.maker.subscribe(({ phase }) => phase === wanted && resolve()));

/** Holds every PDF write until the returned function is called. */
function holdPdfWrites() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  device.beforeWrite = async (path) => path.endsWith('.pdf') && held;
  return release;
}

async function madeList(words) {
  const id = typeList(app, words);
  expect(await app.maker.make(id)).toBe('made');
  return id;
}

beforeEach(async () => {
  device = createFakeDevice();
  app = await device.launch();
});
afterEach(() => {
  jest.useRealTimers();
  device.repair();
  return app.lists.saveNow();
});

describe('Make Puzzle', () => {
  test('opens the saved PDF of a list whose rows were only reordered or padded', async () => {
    const id = await madeList();
    const first = puzzleOf(id);
    app.lists.edit(id, moveEntry(0, 2));
    app.lists.edit(id, insertEntry(entryOf('blank')));

    expect(await app.maker.make(id)).toBe('made');
    expect(puzzleOf(id)).toBe(first);
  });

  test('keeps the grid when only a clue and the title changed', async () => {
    const id = await madeList();
    await app.maker.regenerate(id);
    const before = puzzleOf(id);
    editRow(app, id, 0, { clue: 'Mars is one' });
    app.lists.edit(id, setTitle('Space'));
    expect(app.lists.get(id).status).toBe('stale');

    await app.maker.make(id);
    expect(puzzleOf(id).placements).toEqual(before.placements);
    expect([...device.files.values()]).toEqual([expect.stringContaining('Mars is one')]);
    expect(app.lists.get(id).status).toBe('generated');
  });

  test('finds a new grid when a word changed', async () => {
    const id = await madeList();
    editRow(app, id, 0, { rawWord: 'meteor' });
    await app.maker.make(id);
    expect(
      puzzleOf(id)
        .placements.map(({ word }) => word)
        .sort(),
    ).toEqual(['COMET', 'METEOR', 'ORBIT']);
  });

  test('rebuilds a missing PDF from its grid, for free', async () => {
    const id = await madeList();
    const [html] = device.files.values();
    device.files.clear();

    await app.maker.make(id);
    expect(device.files.get(puzzleOf(id).pdfPath)).toBe(html);
    expect(used()).toBe(1);
  });

  test('leaves a list stale if its text changed while it was being printed', async () => {
    const id = typeList(app);
    void reachPhase('printing').then(() => editRow(app, id, 0, { clue: 'Autocorrected' }));
    await app.maker.make(id);
    expect(app.lists.get(id).status).toBe('stale');
    expect(app.lists.get(id).entries[0].clue).toBe('Autocorrected');
  });
});

describe('the free puzzles', () => {
  test('run out at the fourth list, are not refunded, and leave counted lists working', async () => {
    const [first, second] = [await madeList(), await madeList(), await madeList()];
    await app.lists.remove(second);
    app = await device.launch();

    expect(await app.maker.make(typeList(app))).toBe('needsUnlock');
    editRow(app, first, 0, { rawWord: 'meteor' });
    expect(await app.maker.make(first)).toBe('made');
    expect(await app.maker.regenerate(first)).toBe('made');
  });

  test('lose only one to a double tap', async () => {
    const id = typeList(app);
    expect(await Promise.all([app.maker.make(id), app.maker.make(id)])).toEqual([
      'made',
      'stopped',
    ]);
    expect([used(), device.files.size]).toEqual([1, 1]);
  });

  test.each(['searching', 'printing'])('lose none to Cancel while %s', async (phase) => {
    const releasePdf = holdPdfWrites();
    void reachPhase(phase).then(app.maker.cancel);
    expect(await app.maker.make(typeList(app))).toBe('stopped');

    releasePdf();
    await new Promise((resolve) => setTimeout(resolve));
    expect([used(), device.files.size, setback()]).toEqual([0, 0, null]);
  });

  test.each([/\.pdf$/, /puzzle/])(
    'lose none to a failed write of %s, whose retry keeps the grid',
    async (key) => {
      const id = typeList(
        app,
        SAMPLE_ENTRIES.map(({ rawWord }) => rawWord),
      );
      device.failWrites(key);
      await app.maker.make(id);
      const { kind, grid } = setback();
      expect([kind, used(), puzzleOf(id)]).toEqual(['pdfFailed', 0, null]);

      device.repair();
      await app.maker.make(id);
      expect(puzzleOf(id)).toMatchObject(grid);
      expect([used(), device.files.size]).toEqual([1, 1]);
    },
  );

  test('lose none to a PDF write that hangs', async () => {
    holdPdfWrites();
    app.maker.subscribe(({ phase }) => phase === 'printing' && jest.useFakeTimers());
    const printing = reachPhase('printing');
    const making = app.maker.make(typeList(app));
    await printing;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await making).toBe('stopped');
    expect([setback().kind, used()]).toEqual(['pdfFailed', 0]);
  });
});

describe('Regenerate', () => {
  test('gives the sample ten more grids, all different, and keeps one file', async () => {
    const id = await madeList(SAMPLE_ENTRIES.map(({ rawWord }) => rawWord));
    const shapes = new Set([shapeOf(puzzleOf(id))]);
    for (let tap = 0; tap < 10; tap++) {
      await app.maker.regenerate(id);
      shapes.add(shapeOf(puzzleOf(id)));
    }
    expect([shapes.size, device.files.size, used()]).toEqual([11, 1, 1]);
  });

  test('says so when there is no other grid, and keeps the puzzle', async () => {
    const id = await madeList(['planet', 'pig']);
    const only = puzzleOf(id);
    expect(await app.maker.regenerate(id)).toBe('stopped');
    expect([setback().kind, puzzleOf(id)]).toEqual(['noOther', only]);
  });

  test('keeps the old puzzle and its file when the new one cannot be saved', async () => {
    const id = await madeList();
    const old = puzzleOf(id);
    device.failWrites(/\.pdf$/);
    await app.maker.regenerate(id);
    expect([setback().kind, puzzleOf(id), [...device.files.keys()]]).toEqual([
      'pdfFailed',
      old,
      [old.pdfPath],
    ]);
  });
});

describe('marks', () => {
  test('on words that share no letter stay through clue edits and clear once they share one', async () => {
    const id = typeList(app, ['box', 'cup']);
    await app.maker.make(id);
    editRow(app, id, 0, { clue: 'Carton' });
    expect([setback().words, used()]).toEqual([['BOX', 'CUP'], 0]);

    editRow(app, id, 1, { rawWord: 'cop' });
    expect(setback()).toBeNull();
  });

  test('on left-out words clear one by one, as each is replaced or gets a word to cross', async () => {
    const id = typeList(app, ['cat', 'hat', 'tea', 'dog', 'log']);
    await app.maker.make(id);
    expect([...setback().words].sort()).toEqual(['DOG', 'LOG']);

    editRow(app, id, 3, { rawWord: 'goat' });
    expect(setback().words).toEqual(['LOG']);
    app.lists.edit(id, insertEntry(entryOf('added', { rawWord: 'lamb', clue: '' })));
    expect(setback()).toBeNull();
  });

  test('on a clue that is too long count down as it is shortened', async () => {
    const lines = (count) => Array(count).fill('x').join('\n');
    const id = typeList(app, undefined, (word) => (word === 'orbit' ? lines(60) : 'Short'));
    await app.maker.make(id);
    const { excessLines, clues } = setback();
    expect([clues, used(), device.files.size]).toEqual([[{ word: 'ORBIT', lines: 60 }], 0, 0]);

    editRow(app, id, 1, { clue: lines(55) });
    expect(setback().excessLines).toBe(excessLines - 5);
    app.lists.edit(id, removeEntry(app.lists.get(id).entries[1].id));
    expect(setback()).toBeNull();
  });
});
