import * as fc from 'fast-check';

import { measureSheet } from '../measureSheet';
import { pageFitOf } from '../pageFitOf';
import { clueOfLines, gardenWith, gridFor, proseClues } from './lists';
import { outlineOf } from './outlineOf';

const fitOf = (list) => pageFitOf(measureSheet(list));
const squareSizeOf = (list, shape) => fitOf(list).squareSize(outlineOf(list, shape));
const shortClues = Array(20).fill('A short clue');

describe('squares', () => {
  it('are 28 pt for 15 rows by 19 columns, between a two-line title and twelve short clues', () => {
    const list = gardenWith(shortClues, 'A VERY LONG TITLE '.repeat(3));

    expect(measureSheet(list).title.lines).toHaveLength(2);
    expect(squareSizeOf(list, { rows: 15, cols: 19, across: 12 })).toBe(28);
    expect(squareSizeOf(list, { rows: 15, cols: 19, across: 8 })).toBe(28);
  });

  it('shrink to keep a tall grid within 55% of the page and a wide one inside the margins', () => {
    const list = gardenWith(shortClues);

    expect(25 * squareSizeOf(list, { rows: 25 })).toBeCloseTo(433);
    expect(25 * squareSizeOf(list, { rows: 10, cols: 25 })).toBeCloseTo(538);
  });

  it('shrink for the longer column of clues, until the layout no longer fits', () => {
    const list = gardenWith(proseClues(80));

    expect(fitOf(list).minSquareSize).toBe(17);
    expect(squareSizeOf(list, { rows: 16, across: 10 })).toBeGreaterThan(20);
    expect(squareSizeOf(list, { rows: 16, across: 14 })).toBeLessThan(17);
    expect(squareSizeOf(gardenWith(proseClues(200)), { rows: 16 })).toBe(0);
  });

  it.each([1, 2, 3])('fit above twenty 80-character clues on seed %i', async (seed) => {
    const list = gardenWith(proseClues(80));

    expect(fitOf(list).squareSize(await gridFor(list, seed))).toBeGreaterThanOrEqual(17);
  });
});

describe('the most rows', () => {
  function byTryingEveryDivision(list) {
    const fit = fitOf(list);
    for (let rows = 25; rows >= 2; rows--) {
      for (let downBits = 1; downBits < 2 ** list.entries.length - 1; downBits++) {
        const placements = list.entries.map(({ word }, index) => ({
          word,
          direction: (downBits >> index) & 1 ? 'down' : 'across',
        }));
        const isTooTall = placements.some(
          ({ word, direction }) => direction === 'down' && word.length > rows,
        );
        if (!isTooTall && fit.squareSize({ rows, cols: 25, placements }) >= 17) return rows;
      }
    }
    return 0;
  }

  it('are those of the best division of the words into Across and Down', () => {
    const entry = fc.record({
      letters: fc.integer({ min: 2, max: 15 }),
      lines: fc.integer({ min: 1, max: 30 }),
    });
    fc.assert(
      fc.property(fc.array(entry, { minLength: 2, maxLength: 6 }), (shapes) => {
        const entries = shapes.map(({ letters, lines }, index) => ({
          word: 'ABCDEF'[index].repeat(letters),
          clue: clueOfLines(lines),
        }));
        const list = { title: 'Title', entries };

        expect(fitOf(list).maxRows).toBe(byTryingEveryDivision(list));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
