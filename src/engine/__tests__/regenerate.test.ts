import { range } from 'es-toolkit/math/range';

import { allLayouts } from './bruteForce';
import { draw, measure } from './checker';
import { gridFor, list, SAMPLE, search } from './searches';

/** Each pair of crossing words and where they meet, whichever of the two lies across. */
function jointsOf({ placements }) {
  const offset = (a, b) => (a.direction === 'across' ? b.col - a.col : b.row - a.row);
  return placements.flatMap((a) =>
    placements
      .filter((b) => a.word < b.word && measure({ placements: [a, b] }).crossings === 1)
      .map((b) => `${a.word} ${offset(a, b)} ${b.word} ${offset(b, a)}`),
  );
}

it('gives the sample ten more grids, each unlike all before it and hardly larger', async () => {
  const shown = [await gridFor(SAMPLE)];
  for (const seed of range(10)) {
    const grid = await gridFor(SAMPLE, { seed, avoid: shown });
    const joints = jointsOf(grid);
    for (const earlier of shown.map(jointsOf)) {
      const kept = joints.filter((joint) => earlier.includes(joint));
      expect(kept.length).toBeLessThanOrEqual(joints.length / 2);
    }
    expect(measure(grid).area).toBeLessThan(1.3 * measure(shown[0]).area);
    shown.push(grid);
  }
});

it.each(['CAT COW', 'SKY CAKE', 'THANK HOST', 'SUN MOON STAR', 'RAIN SNOW WIND'])(
  'gives every layout of %s before it says that there is no other',
  async (text) => {
    const words = list(text);
    const expected = allLayouts(words).map(draw);
    const shown = [];
    for (const seed of range(expected.length)) {
      shown.push(await gridFor(words, { seed, avoid: shown }));
    }
    expect(shown.map(draw).sort()).toEqual(expected.sort());
    expect(await search(words, { avoid: shown })).toEqual({ kind: 'noOther' });
  },
);

it('prefers a larger grid to a mirror image of the last', async () => {
  const words = list('NORTH SOUTH EAST WEST');
  const first = await gridFor(words);
  const second = await gridFor(words, { avoid: [first] });
  expect(jointsOf(second).sort()).not.toEqual(jointsOf(first).sort());
});
