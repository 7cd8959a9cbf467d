import {
  insertEntry,
  loadSample,
  moveEntry,
  removeEntry,
  setEntryText,
  setTitle,
  withEdit,
} from '../listEdits';
import { errorsOf } from '../validation';
import { entryOf, wordsOf } from '../wordList';

const generated = {
  title: 'Pets',
  status: 'generated',
  entries: ['cat', 'rat', 'newt'].map((word) =>
    entryOf(word, { rawWord: word, clue: `A ${word}` }),
  ),
};
const after = (edit, list = generated) => withEdit(list, edit, 'now');

test.each([
  ['the title', setTitle('Animals')],
  ['a word', setEntryText('cat', { rawWord: 'bat' })],
  ['a clue', setEntryText('cat', { clue: 'It purrs' })],
  ['the number of words', removeEntry('cat')],
])('changing %s makes a generated list stale', (_name, edit) => {
  expect(after(edit).status).toBe('stale');
});

test.each([
  [0, 2, ['RAT', 'NEWT', 'CAT']],
  [2, 1, ['CAT', 'NEWT', 'RAT']],
  [0, -1, ['CAT', 'RAT', 'NEWT']],
  [2, 3, ['CAT', 'RAT', 'NEWT']],
])('moving row %i to %i keeps every word and the badge', (from, to, order) => {
  const moved = after(moveEntry(from, to));
  expect([wordsOf(moved), moved.status]).toEqual([order, 'generated']);
});

test('a twenty-first row cannot be added', () => {
  let list = generated;
  for (let row = 0; row < 25; row++) list = after(insertEntry(entryOf(`row${row}`)), list);
  expect(list.entries).toHaveLength(20);
});

test('the sample is a valid list of eight, and gives a title only where there is none', () => {
  let lastId = 0;
  const sample = loadSample(() => `id${++lastId}`);
  expect([errorsOf(after(sample)), after(sample).entries.length]).toEqual([null, 8]);
  expect(after(sample).title).toBe('Pets');
  expect(after(sample, { ...generated, title: ' ' }).title).toBe('Our Solar System');
});
