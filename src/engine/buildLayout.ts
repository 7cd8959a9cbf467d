import { DIRECTIONS, type Layout, type PlacedWord } from '@/model/grid';
import type { Random } from './random';

/** Lays as many of the words as will cross inside a frame. The first word lies across. */
export function buildLayout(words: string[], rows: number, cols: number, random: Random): Layout {
  const side = (lines: number, length: number) => ({
    lines,
    length,
    filled: new Int32Array(lines + 2),
    crossable: new Int32Array((lines + 2) * 128),
  });
  const sides = [side(rows, cols), side(cols, rows)];
  const placed: PlacedWord[] = [];
  const place = (word: string, axis: number, line: number, start: number) => {
    for (let i = 0; i < word.length; i++) {
      const letter = word.charCodeAt(i);
      if (sides[axis].filled[line + 1] & (1 << (start + i)))
        sides[axis].crossable[line * 128 + letter] ^= 1 << (start + i);
      else sides[1 - axis].crossable[(start + i) * 128 + letter] |= 1 << line;
      sides[axis].filled[line + 1] |= 1 << (start + i);
      sides[1 - axis].filled[start + i + 1] |= 1 << line;
    }
    const [row, col] = axis ? [start, line] : [line, start];
    placed.push({ word, row, col, direction: DIRECTIONS[axis] });
  };
  const tryWord = (word: string) => {
    let best: { score: number; axis: number; line: number; start: number } | undefined;
    for (const [axis, { lines, length, filled, crossable }] of sides.entries()) {
      for (let line = 0; line < lines; line++) {
        const here = filled[line + 1];
        const open = ~(filled[line] | here | filled[line + 2]) & ((1 << length) - 1);
        let starts = ~(here << 1) & ~(here >> word.length);
        let crossing = 0;
        for (let i = 0; i < word.length && starts; i++) {
          starts &= (open | crossable[line * 128 + word.charCodeAt(i)]) >> i;
          crossing |= here >> i;
        }
        for (starts &= crossing; starts; starts &= starts - 1) {
          const score = random();
          const start = 31 - Math.clz32(starts & -starts);
          if (!best || score > best.score) best = { score, axis, line, start };
        }
      }
    }
    if (best) place(word, best.axis, best.line, best.start);
    return best !== undefined;
  };
  const [first, ...rest] = words;
  place(first, 0, Math.floor(random() * rows), Math.floor(random() * (cols - first.length + 1)));
  rest.filter((word) => !tryWord(word)).forEach(tryWord);

  const top = Math.min(...placed.map(({ row }) => row));
  const left = Math.min(...placed.map(({ col }) => col));
  const [usedRows, usedCols] = sides.map(({ filled }) => filled.filter(Boolean).length);
  return {
    rows: usedRows,
    cols: usedCols,
    placements: placed.map((word) => ({ ...word, row: word.row - top, col: word.col - left })),
  };
}
