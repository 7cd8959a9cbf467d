import { expect } from '@playwright/test';

import type { Row } from '../fixtures/wordLists';
import { readPdf, type PdfPage } from './readPdf';

const lettersAbove = ({ items }: PdfPage, limit = Infinity) =>
  items.filter(({ text, y }) => /^[A-Z]$/.test(text) && y < limit);

/** Reads the answer key as a solver would: every run of two or more letters, with its squares. */
function runsOn(key: PdfPage) {
  const letters = lettersAbove(key).map(({ text, x, y, width }) => ({ text, x: x + width / 2, y }));
  const [top, next] = [...new Set(letters.map(({ y }) => y))].sort((a, b) => a - b);
  const left = Math.min(...letters.map(({ x }) => x));
  const squares = (distance: number) => Math.round(distance / (next - top));
  const grid = new Map(
    letters.map(({ text, x, y }) => [`${squares(y - top)},${squares(x - left)}`, text]),
  );

  return [...grid.keys()].flatMap((start) =>
    [
      [0, 1],
      [1, 0],
    ].flatMap(([down, right]) => {
      const [row, col] = start.split(',').map(Number);
      const square = (step: number) => `${row + down * step},${col + right * step}`;
      const run = [];
      while (grid.has(square(run.length))) run.push(square(run.length));
      if (grid.has(square(-1)) || run.length < 2) return [];
      return { word: run.map((at) => grid.get(at)).join(''), squares: run };
    }),
  );
}

/** Checks a finished PDF against the list that was typed. */
export async function expectCrossword(bytes: Uint8Array, rows: readonly Row[]) {
  const pages = await readPdf(bytes);
  expect(pages.map(({ width, height }) => `${width}×${height}`)).toEqual(['612×792', '612×792']);
  const [puzzle, key] = pages;

  const cluesTop = puzzle.items.find(({ text }) => text === 'Across').y;
  const numbers = puzzle.items.filter(({ text }) => /^\d{1,2}$/.test(text));
  const [inGrid, inClues] = [true, false].map(
    (isAbove) =>
      new Set(numbers.filter(({ y }) => y < cluesTop === isAbove).map(({ text }) => text)),
  );
  expect(inGrid).toContain('1');
  expect(inGrid).toEqual(inClues);
  expect(lettersAbove(puzzle, cluesTop)).toEqual([]);
  for (const [, clue] of rows)
    expect(puzzle.text.replace(/\s/g, '')).toContain(clue.replace(/\s/g, ''));

  expect(key.text).toContain('Answer Key');
  const runs = runsOn(key);
  const words = rows.map(([word]) =>
    word
      .normalize('NFD')
      .toUpperCase()
      .replace(/[^A-Z]/g, ''),
  );
  expect(runs.map(({ word }) => word).sort()).toEqual(words.sort());
  for (const run of runs) {
    const isCrossed = runs.some(
      (other) => other !== run && other.squares.some((at) => run.squares.includes(at)),
    );
    expect(isCrossed, `${run.word} crosses another word`).toBe(true);
  }
}
