import { meanBy } from 'es-toolkit/math/meanBy';

import type { Spot } from './spots';

/** A word, with what the search needs to know of it. */
export interface Piece {
  word: string;
  /** A set of pieces is a mask of these bits. */
  bit: number;
  letters: Letter[];
  /** The spots made for it so far, so that each is made once. */
  spots: Map<number, Spot>;
  /** 0 for the word that is easiest to cross, and 1 more each time the ways to cross it halve. */
  rarity: number;
  /** Grows while attempts leave it out, which makes the next ones place it sooner. */
  urgency: number;
  /** The points for having it on the board at all. */
  worth: number;
}

/** A letter of the alphabet, shared by all the pieces that hold it. */
interface Letter {
  hooks: Hook[];
  /** The answers of `hooksWithin` so far. */
  byRoom: (FittingHooks | undefined)[];
}

/** One letter of a piece, with how many of its letters come before and after. */
interface Hook {
  piece: Piece;
  before: number;
  after: number;
}

interface FittingHooks {
  hooks: Hook[];
  /** The mask of their pieces. */
  pieces: number;
}

/** More than the longest run of free squares on a line. */
const ROOM_RANGE = 32;

export function piecesOf(words: readonly string[]): Piece[] {
  const alphabet: Record<string, Letter> = {};
  const newLetter = () => ({ hooks: [], byRoom: new Array(ROOM_RANGE ** 2).fill(undefined) });
  const pieces = words.map((word, index) => {
    const letters = [...word].map((letter) => (alphabet[letter] ??= newLetter()));
    const piece = {
      word,
      bit: 1 << index,
      letters,
      spots: new Map(),
      rarity: 0,
      urgency: 0,
      worth: 0,
    };
    letters.forEach(({ hooks }, before) =>
      hooks.push({ piece, before, after: word.length - 1 - before }),
    );
    return piece;
  });

  const most = Math.max(...pieces.map(hooksPerLetter));
  for (const piece of pieces) piece.rarity = Math.log2(most / hooksPerLetter(piece));
  return pieces;
}

function hooksPerLetter(piece: Piece): number {
  return meanBy(piece.letters, ({ hooks }) => hooks.filter((hook) => hook.piece !== piece).length);
}

/** The ways to cross this letter with so many free squares before it and after it. */
export function hooksWithin(letter: Letter, before: number, after: number): FittingHooks {
  return (letter.byRoom[before * ROOM_RANGE + after] ??= fittingHooks(letter, before, after));
}

function fittingHooks(letter: Letter, before: number, after: number): FittingHooks {
  const hooks = letter.hooks.filter((hook) => hook.before <= before && hook.after <= after);
  return { hooks, pieces: maskOf(hooks.map(({ piece }) => piece)) };
}

export function maskOf(pieces: readonly Piece[]): number {
  return pieces.reduce((mask, { bit }) => mask | bit, 0);
}
