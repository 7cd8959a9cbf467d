import { median } from 'es-toolkit/math/median';
import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import { allLayouts } from './bruteForce';
import { draw, expectCrossword, measure } from './checker';
import { ENGLISH, gridFor, list, listsOf, RHYMES, SAMPLE, search, TWENTY } from './searches';

describe('a grid', () => {
  it.each([
    ['English letters', ENGLISH, 15],
    ['short words', ENGLISH, 5],
    ['three letters, which invite accidental words', 'ABC', 6],
  ])('is a valid crossword for any list of %s', async (_, letters, maxLength) => {
    let grids = 0;
    const property = fc.asyncProperty(
      listsOf(letters, { maxWords: 20, maxLength }),
      fc.nat(),
      async (words, seed) => {
        const result = await search(words, { seed, maxSteps: 1500 });
        if (result.kind === 'noInterlock') return;
        expectCrossword(result.grid, words);
        grids++;
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 50 });
    expect(grids).toBeGreaterThan(15);
  });

  it('has the least area, then the most crossings, that up to four words can have', async () => {
    const property = fc.asyncProperty(
      listsOf('AEIOLNRST', { maxWords: 4, maxLength: 6 }),
      async (words) => {
        const [optimum] = allLayouts(words)
          .map(measure)
          .sort((a, b) => a.area - b.area || b.crossings - a.crossings);
        const { grid } = await search(words);
        expect(grid && measure(grid)).toEqual(optimum);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it.each([
    ['twenty ordinary words', 1.63, TWENTY],
    ['rhymes', 2.7, RHYMES],
  ])('for %s takes under %d squares a letter on most seeds', async (_, limit, words) => {
    const areas = [];
    for (const seed of range(3)) {
      areas.push(measure(await gridFor(words, { seed, maxSteps: 60_000 })).area);
    }
    expect(median(areas) / words.join('').length).toBeLessThan(limit);
  });

  it('holds twenty long words within 25 by 25', async () => {
    await gridFor(
      list(`
        ADMINISTRATION APPRENTICESHIP CIRCUMFERENCE COMMUNICATION CORRESPONDENCE
        DEMONSTRATION ENCYCLOPEDIA ENTERTAINMENT GRANDDAUGHTER HIPPOPOTAMUS
        IDENTIFICATION INFRASTRUCTURE INTERNATIONAL KALEIDOSCOPE MEDITERRANEAN
        MULTIPLICATION NEIGHBORHOOD REPRESENTATIVE THUNDERSTORM TRANSPORTATION`),
    );
  });

  it('is found for rhymes, which barely interlock', async () => {
    await gridFor(list('BEST NEST REST TEST VEST WEST PEST ZEST CHEST QUEST GUEST CREST'));
  });

  it('gives a word inside another its own run', async () => {
    await gridFor(list('SUN SUNFLOWER FLOWER'));
  });

  it('is found when a short word must go before a longer one', async () => {
    await gridFor(list('BANANA SCHOOL ACTS'));
  });

  it('is found for BOX, OX and BEE on every seed', async () => {
    for (const seed of range(40)) await gridFor(list('OX BOX BEE'), { seed, maxSteps: 500 });
  });

  it('gives one number to two words that start together', async () => {
    const { placements } = await gridFor(list('CAT COW'));
    expect(placements.map(({ number }) => number)).toEqual([1, 1]);
  });

  it('has its longest word across', async () => {
    expect(draw(await gridFor(list('SKY CAKE')))).toEqual(['..S.', 'CAKE', '..Y.']);
  });

  it('is the same for the same seed and steps, and another for another seed', async () => {
    const grid = await gridFor(TWENTY, { seed: 7 });
    expect(await gridFor(TWENTY, { seed: 7 })).toEqual(grid);
    expect(await gridFor(TWENTY, { seed: 8 })).not.toEqual(grid);
  });
});

describe('a refusal', () => {
  it.each([
    ['MOM DAD LOVE', 'DAD'],
    ['BOX CUP', 'BOX CUP'],
  ])('of %s names %s without a search', async (words, named) => {
    expect(await search(list(words), { maxSteps: 0 })).toEqual({
      kind: 'noInterlock',
      words: list(named),
      cause: 'noSharedLetter',
    });
  });

  it('names one of two islands', async () => {
    const { words, cause } = await search(list('CAT HAT DOG LOG'));
    expect(cause).toBe('leftOut');
    expect([list('CAT HAT'), list('DOG LOG')]).toContainEqual(words);
  });

  it('names the smaller island, even if the longest word is on it', async () => {
    for (const seed of range(5)) {
      const { words } = await search(list('MISSISSIPPI IMP CAT TOE EAR'), { seed });
      expect(words).toEqual(list('MISSISSIPPI IMP'));
    }
  });

  it('comes by itself, with no limit set, when three words want the same square', async () => {
    expect(await search(list('CAT COW CUP'), { maxSteps: Infinity })).toEqual({
      kind: 'noInterlock',
      words: [expect.any(String)],
      cause: 'leftOut',
    });
  });
});

describe('a search', () => {
  /** A clock that moves on a millisecond each time that it is read. */
  function tickingClock() {
    const clock = { ms: 0 };
    jest.spyOn(performance, 'now').mockImplementation(() => clock.ms++);
    return clock;
  }

  afterEach(() => jest.restoreAllMocks());

  it('ends by itself once more steps are unlikely to help', async () => {
    await gridFor(SAMPLE, { maxSteps: Infinity });
  });

  it('gives its best grid so far at the deadline', async () => {
    const clock = tickingClock();
    const result = await search(TWENTY, { budgetMs: 500, maxSteps: Infinity });
    expect(clock.ms).toBeGreaterThanOrEqual(500);
    expect(clock.ms).toBeLessThan(510);
    expectCrossword(result.grid, TWENTY);
  });

  it('lets timers run between slices, and stops when one of them cancels it', async () => {
    const clock = tickingClock();
    const cancel = new AbortController();
    const result = search(TWENTY, { signal: cancel.signal });
    setTimeout(() => cancel.abort(), 0);
    expect(await result).toEqual({ kind: 'cancelled' });
    expect(clock.ms).toBeGreaterThan(10);
    expect(clock.ms).toBeLessThan(50);
  });
});
