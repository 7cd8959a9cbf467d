import type { Spot } from './spots';

/** A word, with what the search needs to know of it. */
export interface Piece {
  word: string;
  /** A set of pieces is a mask of these bits. */
  bit: number;
  /** For each of its letters, the ways in which other words can cross there. */
  hooks: Hook[][];
  /** The spots made for it so far, so that each is made once. */
  spots: Map<number, Spot>;
  /** Grows while attempts leave it out, which makes the next ones place it sooner. */
  urgency: number;
}

/** One letter of a piece, with how many of its letters come before and after. */
interface Hook {
  piece: Piece;
  before: number;
  after: number;
}

export function piecesOf(words: readonly string[]): Piece[] {
  const hooksByLetter: Record<string, Hook[]> = {};
  return words.map((word, index) => {
    const hooks = [...word].map((letter) => (hooksByLetter[letter] ??= []));
    const piece = { word, bit: 1 << index, hooks, spots: new Map(), urgency: 0 };
    hooks.forEach((list, before) => list.push({ piece, before, after: word.length - 1 - before }));
    return piece;
  });
}

export function maskOf(pieces: readonly Piece[]): number {
  return pieces.reduce((mask, { bit }) => mask | bit, 0);
}
