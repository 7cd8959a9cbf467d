import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { expectCrossword } from './checker';
import { gridFor, list, SAMPLE, search, TWENTY } from './searches';

/** A page on which the grid's rows and the longer column of clues share so many lines. */
function pageOf(lines, linesOf = () => 0, maxRows = lines) {
  const column = (placements, side) =>
    sumBy(placements, ({ word, direction }) => (direction === side ? linesOf(word) : 0));
  return {
    minSquareSize: 1,
    maxRows,
    squareSize: ({ rows, placements }) =>
      Math.max(0, lines - Math.max(column(placements, 'across'), column(placements, 'down'))) /
      rows,
  };
}

it('makes the grid as flat as the page needs', async () => {
  const { rows } = await gridFor(TWENTY, { page: pageOf(10), maxSteps: 30_000 });
  expect(rows).toBeLessThanOrEqual(10);
});

it('divides uneven clues between the columns when only an even split fits', async () => {
  const long = TWENTY.slice(0, 6);
  const linesOf = (word) => (long.includes(word) ? 20 : 1);
  const page = pageOf(14 + 3 * 20 + 7, linesOf, 14);
  for (const seed of range(3)) {
    expect(page.squareSize(await gridFor(TWENTY, { page, seed }))).toBeGreaterThanOrEqual(1);
  }
});

it('takes the larger squares of two layouts with equal area and crossings', async () => {
  for (const seed of range(5)) {
    const grid = await gridFor(list('CAT TOE EMU'), { page: pageOf(20), seed });
    expect([grid.rows, grid.cols]).toEqual([3, 5]);
  }
});

it('returns the flattest grid when even that is too tall', async () => {
  const words = list('GARDENER RAKE HOE');
  const { kind, flattest } = await search(words, { page: pageOf(2) });
  expect(kind).toBe('doesNotFit');
  expectCrossword(flattest, words);
  expect(flattest.rows).toBe(4);
});

it('blames the page, not the words, when it has room for no grid at all', async () => {
  const { kind, flattest } = await search(SAMPLE, { page: pageOf(0) });
  expect(kind).toBe('doesNotFit');
  expectCrossword(flattest, SAMPLE);
});
