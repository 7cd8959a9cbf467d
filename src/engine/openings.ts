// The two boards that an attempt can start from.
import type { Direction } from '@/model/grid';

import { emptyBoard, fill, isClear, place, type Board } from './board';
import type { Frame } from './frames';
import { maskOf, type Piece } from './pieces';
import { between, pick, type Random } from './random';
import { boundsOf, emptyLines, spotAt, type Spot } from './spots';

/** A repair tears out up to this share of the words, and with them those that hung on them. */
const MAX_TORN_SHARE = 0.4;
/** Long and urgent words make the best first words: twice the worth is 16 times the chance. */
const FIRST_WORD_POWER = 4;

/** An empty board whose moves are so many random positions of one word. */
export function freshBoard(
  pieces: readonly Piece[],
  positions: number,
  frame: Frame,
  random: Random,
): Board {
  const board = emptyBoard(frame, maskOf(pieces), random);
  const piece = pick(random, pieces, ({ worth }) => worth ** FIRST_WORD_POWER);
  // No frame is narrower than the longest word, so there is always a position.
  while (board.moves.length < positions) {
    const direction = random() < 0.5 ? 'across' : 'down';
    const [row, col] = [between(random, 0, frame.rows - 1), between(random, 0, frame.cols - 1)];
    const spot = spotInside(frame, piece, direction, row, col);
    // By their real gains the corners would always win, where perhaps nothing can cross the word.
    if (spot) board.moves.push({ spot, gain: 0 });
  }
  return board;
}

/** What is left of a layout after it is moved into the frame and a few words are torn out. */
export function tornBoard(
  pieces: readonly Piece[],
  spots: readonly Spot[],
  frame: Frame,
  random: Random,
): Board {
  const toTear = between(random, 1, Math.ceil(pieces.length * MAX_TORN_SHARE));
  const rest = withHole(toTear, slideInto(frame, spots, random), frame, random);
  if (rest.length === 0) return freshBoard(pieces, 1, frame, random);

  const kept = joinedToFirst(rest);
  const missing = maskOf(pieces) & ~maskOf(kept.map(({ piece }) => piece));
  return kept.reduce(place, emptyBoard(frame, missing, random));
}

/** Drops the words nearest to a random point, since one large hole can be filled in more ways. */
function withHole(toTear: number, spots: readonly Spot[], frame: Frame, random: Random): Spot[] {
  const [holeRow, holeCol] = [random() * frame.rows, random() * frame.cols];
  function distanceOf({ word, row, col, direction }: Spot) {
    const [height, width] = direction === 'across' ? [1, word.length] : [word.length, 1];
    return Math.hypot(row + height / 2 - holeRow, col + width / 2 - holeCol);
  }
  return spots
    .map((spot) => ({ spot, distance: distanceOf(spot) }))
    .sort((a, b) => b.distance - a.distance)
    .slice(0, -toTear)
    .map(({ spot }) => spot);
}

/** Moves a layout to a random place in the frame, and drops the words that stick out. */
function slideInto(frame: Frame, spots: readonly Spot[], random: Random): Spot[] {
  const { top, left, rows, cols } = boundsOf(spots);
  const down = between(random, 0, frame.rows - rows) - top;
  const right = between(random, 0, frame.cols - cols) - left;
  return spots
    .map(({ piece, direction, row, col }) =>
      spotInside(frame, piece, direction, row + down, col + right),
    )
    .filter((spot) => spot !== undefined);
}

function spotInside(frame: Frame, piece: Piece, direction: Direction, row: number, col: number) {
  const startsInside = row >= 0 && col >= 0 && row < frame.rows && col < frame.cols;
  const room = direction === 'across' ? frame.cols - col : frame.rows - row;
  return startsInside && piece.word.length <= room ? spotAt(piece, direction, row, col) : undefined;
}

/**
 * The first spot and those that can be added to it one by one. That leaves out islands, and also
 * one of two words that lie side by side now that the word through both is gone.
 */
function joinedToFirst(spots: readonly Spot[]): Spot[] {
  const filled = emptyLines();
  const waiting = [...spots];
  const joined: Spot[] = [];
  for (let next = 0; next >= 0;) {
    const spot = waiting[next];
    waiting.splice(next, 1);
    joined.push(spot);
    fill(filled, spot);
    next = waiting.findIndex((other) => filled[other.line] & other.span && isClear(filled, other));
  }
  return joined;
}
