import { measureSheet } from '../measureSheet';
import { listOf } from './lists';

const measuredLines = (clue: string) =>
  measureSheet(listOf(null, { CAT: clue })).clues.get('CAT')!.lines;
const linesOf = (clue: string) => measuredLines(clue).map(({ text }) => text);
const titleOf = (title: string | null) => measureSheet(listOf(title, {})).title;
const titleLinesOf = (title: string) => titleOf(title).lines.map(({ text }) => text);

/** Slides text along a line, and collects every ending of it that gets carried to the next. */
function breaksIn(text: string) {
  const carried = Array.from(
    { length: 88 },
    (_, index) => linesOf(`${'l'.repeat(88 - index)} ${text}`)[1],
  );
  return [...new Set(carried)].filter((line) => line && line !== linesOf(text)[0]);
}

describe('a clue', () => {
  it('wraps between words', () => {
    expect(linesOf('All the land that drains into the same stream or lake')).toEqual([
      'All the land that drains into the same stream',
      'or lake',
    ]);
  });

  it('keeps its own line breaks, blank lines, indents and runs of spaces', () => {
    expect(linesOf('a\r\nb\rc\u2028d\n\n  e   f')).toEqual(['a', 'b', 'c', 'd', '', '  e   f']);
  });

  it('gains no line from spaces that run past the column', () => {
    expect(linesOf(`a${' '.repeat(190)}b`)).toEqual(['a', 'b']);
    expect(linesOf(`a\n${' '.repeat(190)}b`)).toEqual(['a', 'b']);
  });

  it.each([
    ['a hyphenated word', 'well-known', ['known']],
    ['a pair with a slash', 'his/hers', ['hers']],
    ['a word with a zero-width space', 'green\u200Bhouse', ['house']],
    ['Chinese, but not before its punctuation', '小猫，你好。', ['猫，你好。', '你好。', '好。']],
    ['Japanese, but not after a bracket or before a small kana', '「きょう」', ['う」']],
  ])('may break inside %s', (_, text, carried) => {
    expect(breaksIn(text)).toEqual(carried);
  });

  it.each([
    'X-ray',
    'pick-up',
    '1914–18',
    '10\u00A0km',
    '« oui ! »',
    '_ _ _ _ _',
    'pet (3)',
    'sea (3, 5)',
  ])('never breaks inside %s', (text) => {
    expect(breaksIn(text)).toEqual([]);
  });

  it('breaks a run that is wider than the column, starting on the current line', () => {
    const clue = `Fill in: ${'_'.repeat(120)}`;

    expect(linesOf(clue)).toHaveLength(3);
    expect(linesOf(clue).join('')).toBe(clue);
  });

  it.each(['👨‍👩‍👧‍👦', '🇵🇱', '👍🏽', 'q\u0301', 'कि'])(
    'never splits the visible character %s',
    (character) => {
      const lines = linesOf(character.repeat(50));

      expect(lines.length).toBeGreaterThan(1);
      expect(lines.map((line) => line.replaceAll(character, '')).join('')).toBe('');
    },
  );

  it.each([
    ['a tab', 'a\tb', 'a b'],
    ['a soft hyphen', 'green\u00ADhouse', 'greenhouse'],
    ['control codes', 'a\u0000b\u0007c\u009B', 'abc'],
    ['halves of emoji', 'a\uD83Cb\uDF82c🎂', 'abc🎂'],
    ['a direction override', '\u202Eabc', 'abc'],
    ['decomposed accents', 'Vie\u0323\u0302t', 'Vi\u1EC7t'],
    ['a pile of marks', `q${'\u0301'.repeat(50)}`, `q${'\u0301'.repeat(4)}`],
    ['nothing but invisible characters', '\u200B\u00AD', ''],
  ])('with %s prints sensibly', (_, typed, printed) => {
    expect(linesOf(typed)).toEqual([printed]);
  });

  it('takes the direction of each paragraph from its first letter', () => {
    const lines = measuredLines(`3 מילים ${'and more '.repeat(5)}\nIt means שלום`);

    expect(lines.map(({ writingDirection }) => writingDirection)).toEqual(['rtl', 'rtl', 'ltr']);
  });
});

describe('a title', () => {
  it.each([null, '', '  ', '\u00AD', '\u200B'])('of %j takes no room', (title) => {
    expect(titleOf(title)).toMatchObject({ lines: [], height: 0 });
  });

  it('wraps into even lines, with no word left alone', () => {
    expect(titleLinesOf('Everything That We Learned About Weather This Wet Summer')).toEqual([
      'Everything That We Learned',
      'About Weather This Wet Summer',
    ]);
  });

  it('never cuts a word to even its lines', () => {
    expect(titleLinesOf(`${'W'.repeat(24)} WOW`)).toEqual(['W'.repeat(24), 'WOW']);
  });

  it('runs pasted lines together', () => {
    expect(titleLinesOf('Week 3\r\n\r\nSpelling')).toEqual(['Week 3 Spelling']);
  });
});
