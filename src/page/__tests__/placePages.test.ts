import * as fc from 'fast-check';

import { numberGrid } from '@/engine/numberGrid';

import { findOverflow } from '../findOverflow';
import { measureSheet } from '../measureSheet';
import { placePages } from '../placePages';
import { clueOfLines, listOf } from './lists';

const CAT_AND_COW = numberGrid({
  rows: 3,
  cols: 3,
  placements: [
    { word: 'CAT', row: 0, col: 0, direction: 'across' },
    { word: 'COW', row: 0, col: 0, direction: 'down' },
  ],
});

const placeCatAndCow = (title, clues: object = { CAT: 'It purrs', COW: 'It moos' }) =>
  placePages(measureSheet(listOf(title, clues)), CAT_AND_COW);

const textsOf = (drawing) => drawing.flatMap(({ text }) => text ?? []);

/** Around a shape's ink, from a capital's top to a descender's foot. */
function boundsOf(shape) {
  if (shape.kind === 'box') {
    const { x, y, width, height, border } = shape;
    const half = border / 2;
    return { left: x - half, right: x + width + half, top: y - half, bottom: y + height + half };
  }
  const { x, width, align, baseline, font } = shape;
  const left = x - width * { left: 0, center: 0.5, right: 1 }[align];
  return {
    left,
    right: left + width,
    top: baseline - 0.73 * font.size,
    bottom: baseline + 0.24 * font.size,
  };
}

function overlaps(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

describe('the pages', () => {
  it('hold the numbered grid and the clues, then the labelled answers', () => {
    const { documentTitle, puzzle, answerKey } = placeCatAndCow('Farm');

    expect(documentTitle).toBe('Farm');
    expect(textsOf(puzzle).join('|')).toBe('Farm|1|Across|1|It purrs|Down|1|It moos');
    expect(textsOf(answerKey).join('|')).toBe('Farm|Answer Key|1|C|A|T|O|W');
  });

  it('start at the top margin when there is no title', () => {
    const { documentTitle, puzzle } = placeCatAndCow(null);

    expect(documentTitle).toBe('Crossword');
    expect(puzzle[0]).toMatchObject({ x: 306 - 42, y: 37, width: 84, height: 84 });
  });

  it('are never made from clues that do not fit or from the grid of another list', () => {
    expect(() => placeCatAndCow(null, { CAT: clueOfLines(60), COW: 'It moos' })).toThrow(
      'do not fit',
    );
    expect(() => placeCatAndCow(null, { CAT: 'It purrs', CUB: 'A young bear' })).toThrow('COW');
  });
});

describe('any valid list, under a grid of any shape', () => {
  const AWKWARD = [
    ' ',
    '    ',
    '\n',
    '\r\n',
    '\t',
    '\u00A0',
    '\u200B',
    '\u0301',
    '\uD83C',
    '🎂\u200D',
    '猫',
    'ש',
    '_j',
    'W',
  ];
  const textUpTo = (length) =>
    fc
      .oneof(
        { weight: 12, arbitrary: fc.lorem({ maxCount: 16 }) },
        {
          weight: 3,
          arbitrary: fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 40, size: 'max' }),
        },
        { weight: 2, arbitrary: fc.string({ unit: 'binary', maxLength: 40, size: 'max' }) },
        {
          weight: 2,
          arbitrary: fc
            .tuple(fc.constantFrom(...AWKWARD), fc.nat(100))
            .map(([unit, times]) => unit.repeat(times)),
        },
      )
      .map((text) => `A${text}`.slice(0, length).trim());

  // The page does not care whether words interlock, so they lie anywhere: that reaches shapes
  // and divisions into Across and Down that a search would seldom give.
  const entry = fc.record({
    word: fc.stringMatching(/^[A-Z]{2,15}$/),
    clue: textUpTo(200),
    direction: fc.constantFrom('across', 'down'),
    row: fc.nat(),
    col: fc.nat(),
  });
  const side = fc.integer({ min: 2, max: 25 });
  const anyPuzzle = fc.record({
    title: fc.option(textUpTo(60)),
    entries: fc.uniqueArray(entry, {
      selector: ({ word }) => word,
      minLength: 2,
      maxLength: 20,
      size: 'max',
    }),
    rows: side,
    cols: side,
  });

  function gridOf({ entries, ...least }) {
    const span = ({ word, direction }, along) => (direction === along ? word.length : 1);
    const rows = Math.max(least.rows, ...entries.map((entry) => span(entry, 'down')));
    const cols = Math.max(least.cols, ...entries.map((entry) => span(entry, 'across')));
    const placements = entries.map((entry) => ({
      ...entry,
      row: entry.row % (rows - span(entry, 'down') + 1),
      col: entry.col % (cols - span(entry, 'across') + 1),
    }));
    return numberGrid({ rows, cols, placements });
  }

  function expectInsideMargins(drawing) {
    const outside = drawing
      .map(boundsOf)
      .filter(
        ({ left, right, top, bottom }) => left < 36 || right > 576 || top < 36 || bottom > 756,
      );
    expect(outside).toEqual([]);
  }

  function expectNothingTouches(puzzle) {
    const frame = boundsOf(puzzle.find(({ fill }) => fill === 'none'));
    const gutter = { left: 297, right: 315, top: frame.bottom, bottom: 792 };
    const parts = [frame, gutter, ...puzzle.filter(({ font }) => font?.size >= 11).map(boundsOf)];

    expect(frame.bottom - frame.top).toBeLessThanOrEqual(0.55 * 792);
    expect(parts.filter((a) => parts.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
  }

  it('is either refused, or printed whole inside the margins with nothing overlapping', () => {
    const lettersOf = (text) =>
      text
        .normalize('NFD')
        .match(/[\p{L}\p{N}\p{P}]|🎂/gu)
        ?.join('');
    const outcomes = { refused: 0, printed: 0 };

    fc.assert(
      fc.property(anyPuzzle, (list) => {
        const [sheet, grid] = [measureSheet(list), gridOf(list)];
        const outcome = findOverflow(sheet, grid) ? 'refused' : 'printed';
        outcomes[outcome]++;
        if (outcome === 'refused') return;

        const { puzzle, answerKey } = placePages(sheet, grid);
        expectInsideMargins([...puzzle, ...answerKey]);
        expectNothingTouches(puzzle);
        const printedLetters = lettersOf(textsOf(puzzle).join(''));
        for (const { clue } of list.entries) expect(printedLetters).toContain(lettersOf(clue));
      }),
      { seed: 1, numRuns: 300 },
    );

    expect(Math.min(outcomes.refused, outcomes.printed)).toBeGreaterThan(30);
  });
});
