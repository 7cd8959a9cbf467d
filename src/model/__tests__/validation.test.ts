import { errorsOf } from '../validation';
import { entryOf } from '../wordList';

const check = (rows, title = '') =>
  errorsOf({
    title,
    entries: rows.map(([rawWord, clue], index) => entryOf(`row${index + 1}`, { rawWord, clue })),
  });
const CAT = ['cat', 'It purrs'];
const DOG = ['dog', 'It barks'];

test('blank rows are neither counted nor flagged', () => {
  expect(check([CAT, [' ', '\n'], DOG, ['', '']])).toBeNull();
  expect(check([CAT, ['', '']])).toEqual({ wordCount: 'Use 2 to 20 words', rows: {} });
});

test.each([
  [['A', 'A letter'], { word: 'Words need 2–15 letters' }],
  [['abcdefghijklmnop', 'Sixteen'], { word: 'Words need 2–15 letters' }],
  [['ßßßßßßßß', 'Sixteen once folded'], { word: 'Words need 2–15 letters' }],
  [['', 'Only a clue'], { word: 'Words need 2–15 letters' }],
  [['dog', ' \n '], { clue: 'Add a clue' }],
  [['dog', '\u200b'], { clue: 'Add a clue' }],
  [['dog', 'x'.repeat(201)], { clue: 'Clues take up to 200 characters' }],
  [[' C-A-T ', 'Again'], { word: 'This word is already in the list' }],
  [['Cät', ''], { word: 'This word is already in the list', clue: 'Add a clue' }],
])('a second row of %j is flagged, and the first is not', (row, errors) => {
  expect(check([CAT, row])).toEqual({ rows: { row2: errors } });
});

test('two words that are too short are told so, not that they are equal', () => {
  expect(
    check([
      ['a', 'One'],
      ['a', 'Two'],
    ]).rows.row2,
  ).toEqual({ word: 'Words need 2–15 letters' });
});

test('limits count characters as a person sees them, without the spaces around them', () => {
  expect(
    check(
      [
        ['ox', ` ${'👩‍🏫'.repeat(200)} `],
        ['abcdefghijklmno', 'Fifteen'],
      ],
      'e\u0301'.repeat(60),
    ),
  ).toBeNull();
  expect(check([CAT, DOG], 'x'.repeat(61)).title).toBe('Titles take up to 60 characters');
});
