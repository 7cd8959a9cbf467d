import { draw, readsAsItsWords } from './checker';

/** Every layout of a few words: each order and each crossing, from a longest word laid across. */
export function allLayouts(words) {
  const layouts = new Map();

  function extend(placements, rest) {
    if (!readsAsItsWords({ placements })) return;
    if (rest.length === 0) layouts.set(draw({ placements }).join(), { placements });
    for (const word of rest) {
      for (const placement of placements.flatMap((placed) => waysToCross(placed, word))) {
        extend([...placements, placement], without(rest, word));
      }
    }
  }

  const longest = Math.max(...words.map(({ length }) => length));
  for (const word of words.filter(({ length }) => length === longest)) {
    extend([{ word, row: 0, col: 0, direction: 'across' }], without(words, word));
  }
  return [...layouts.values()];
}

const without = (words, word) => words.filter((other) => other !== word);

function waysToCross({ word: placed, row, col, direction }, word) {
  return [...placed].flatMap((letter, i) =>
    [...word].flatMap((own, j) => {
      if (own !== letter) return [];
      return direction === 'across'
        ? { word, row: row - j, col: col + i, direction: 'down' }
        : { word, row: row + i, col: col - j, direction: 'across' };
    }),
  );
}
