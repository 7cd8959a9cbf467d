import * as fc from 'fast-check';

import { findOverflow } from '../findOverflow';
import { measureSheet } from '../measureSheet';
import { pageFitOf } from '../pageFitOf';
import { clueOfLines, gardenWith, proseClues, search } from './lists';
import { outlineOf } from './outlineOf';

const overflowOf = (list, layout?) => findOverflow(measureSheet(list), layout);

function shorten(list, marked) {
  const isMarked = (entry) => marked.some(({ word }) => word === entry.word);
  return {
    ...list,
    entries: list.entries.map((entry) => (isMarked(entry) ? { ...entry, clue: 'Short' } : entry)),
  };
}

describe('before a search', () => {
  it('twenty 200-character clues are refused, and fit once the marked ones are short', async () => {
    const list = gardenWith(proseClues(200));
    const { clues } = overflowOf(list);

    expect(clues.length).toBeLessThan(20);
    expect(await search(shorten(list, clues))).toMatchObject({ kind: 'grid' });
  });

  it('one clue of 60 one-letter lines is refused, and only it is marked', () => {
    const list = gardenWith([clueOfLines(2), clueOfLines(60), 'Short', 'Short']);

    expect(overflowOf(list).clues).toEqual([{ word: 'WHEELBARROW', lines: 60 }]);
  });

  it('cutting as many lines as were asked for is enough', async () => {
    const listWith = (lines) => gardenWith(['Short', clueOfLines(lines), 'Short', 'Short']);
    const { excessLines } = overflowOf(listWith(60));

    expect(await search(listWith(60 - excessLines))).toMatchObject({ kind: 'grid' });
  });

  it('clues that a flat grid would leave room for are not refused', () => {
    expect(overflowOf(gardenWith(Array(20).fill(clueOfLines(3))))).toBeNull();
  });

  it('a list with no entries is not refused', () => {
    expect(overflowOf(gardenWith([]))).toBeNull();
  });
});

describe('under a layout', () => {
  const lineCounts = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 14, maxLength: 20 });
  const forAnyPage = (check) =>
    fc.assert(
      fc.property(lineCounts, fc.integer({ min: 11, max: 25 }), (counts, rows) => {
        const list = gardenWith(counts.map(clueOfLines));
        check(list, outlineOf(list, { rows }));
      }),
      { seed: 1 },
    );

  it('clues overflow exactly when the search is told that the layout does not fit', () => {
    forAnyPage((list, layout) => {
      const fit = pageFitOf(measureSheet(list));

      expect(overflowOf(list, layout) !== null).toBe(fit.squareSize(layout) < fit.minSquareSize);
    });
  });

  it('the marked clues come longest first, and are enough with none to spare', () => {
    forAnyPage((list, layout) => {
      const overflow = overflowOf(list, layout);
      fc.pre(overflow !== null);
      const lines = overflow.clues.map((clue) => clue.lines);

      expect(lines).toEqual([...lines].sort((a, b) => b - a));
      expect(overflowOf(shorten(list, overflow.clues), layout)).toBeNull();
      expect(overflowOf(shorten(list, overflow.clues.slice(0, -1)), layout)).not.toBeNull();
    });
  });

  it('a long clue in the column that fits is left alone', () => {
    const list = gardenWith([9, 1, 1, 5, 7, 6].map(clueOfLines));

    expect(overflowOf(list, outlineOf(list, { rows: 25 }))).toEqual({
      excessLines: 3,
      clues: [{ word: 'LAVENDER', lines: 7 }],
    });
  });

  it('one-line clues are never marked, since shortening them frees nothing', () => {
    const list = gardenWith(Array(20).fill('Short'));

    expect(overflowOf(list, outlineOf(list, { rows: 25, across: 14 }))).toEqual({
      excessLines: 1,
      clues: [],
    });
  });
});
