// Beam search with ruin and repair, inside a shrinking frame.
//
// Each round picks a frame a little smaller than the best layout so far (frames.ts) and makes a
// few attempts to get every word into it. An attempt starts from an empty board, or from the last
// draft with some words torn out (openings.ts), and adds words by beam search (beam.ts), liking
// those that waste the least room (gain.ts). Words that stay out grow more urgent, until the rest
// are arranged around them. Every result is ranked against the leader (judge.ts).
import { sumBy } from 'es-toolkit/math/sumBy';

import { beamSearch } from './beam';
import { nextFrame } from './frames';
import { worthOf } from './gain';
import { beats, judgeOf, NOTHING_PLACED, squaresPerLetter, type Brief, type Judged } from './judge';
import { freshBoard, tornBoard } from './openings';
import { piecesOf, type Piece } from './pieces';
import type { Random } from './random';
import { layoutOf, type Spot } from './spots';
import { viabilityIn } from './viability';

/** Few, because no one can tell beforehand which shape of frame will take the words. */
const ATTEMPTS_PER_ROUND = 8;
/** The share of rounds that start from an empty board, which is what packs ordinary words best. */
const FRESH_SHARE = 0.5;
/** Words that barely interlock need long chains of repairs, and a fresh start breaks the chain. */
const STUBBORN_FRESH_SHARE = 0.02;
/** Such words, rhymes above all, show in a best layout with more squares per letter than this. */
const STUBBORN_LOOSENESS = 2.3;
/** A fresh start has every choice to make and needs a wide beam. A repair has few. */
const FRESH_WIDTH = 3000;
const REPAIR_WIDTH = 80;
/** About as many positions of the first word as the wide beam has room for. */
const FRESH_POSITIONS = 50;
/** Points that a word gains each time it is left out: a letter's worth in four attempts. */
const URGENCY_STEP = 25;
/** Urgency fades by this share at each attempt, so it tops out near twelve letters' worth. */
const URGENCY_FADE = 0.02;
/** A repair may lose up to this many points and still be kept, to get out of dead ends. */
const MAX_SETBACK = 250;

/** Never ends. It pauses after every step, and yields each layout that beats all before it. */
export function* search(brief: Brief, random: Random): Generator<Judged | void, never> {
  const pieces = piecesOf(brief.words);
  const judge = judgeOf(brief);
  let leader = NOTHING_PLACED;
  let draft: readonly Spot[] = [];

  for (;;) {
    const frame = nextFrame(brief, leader, random);
    const isViable = viabilityIn(frame, brief);
    const freshShare = isStubborn(leader, brief) ? STUBBORN_FRESH_SHARE : FRESH_SHARE;

    for (let attempt = 0; attempt < ATTEMPTS_PER_ROUND; attempt++) {
      // The very first attempt is a repair of nothing: its narrow beam gives a grid at once.
      const startsAfresh = attempt === 0 && draft.length > 0 && random() < freshShare;
      const boards = yield* startsAfresh
        ? beamSearch(freshBoard(pieces, FRESH_POSITIONS, frame, random), FRESH_WIDTH, isViable)
        : beamSearch(tornBoard(pieces, draft, frame, random), REPAIR_WIDTH, isViable);
      const { spots, missing } = boards[0];

      // The first attempt always replaces the draft, which was made for another frame.
      if (attempt === 0 || worth(spots) >= worth(draft) - MAX_SETBACK * random()) draft = spots;
      urge(pieces, missing);

      // Among complete boards, the one with the best score need not be the smallest.
      for (const board of missing ? [boards[0]] : boards) {
        const challenger = judge(layoutOf(board.spots));
        if (beats(challenger, leader)) leader = challenger;
        yield leader === challenger ? leader : undefined;
      }
      if (!missing) break;
    }
  }
}

function isStubborn(leader: Judged, { words }: Brief): boolean {
  return leader.verdict === 'incomplete' || squaresPerLetter(leader, words) > STUBBORN_LOOSENESS;
}

function worth(spots: readonly Spot[]): number {
  return sumBy(spots, ({ piece }) => worthOf(piece));
}

function urge(pieces: readonly Piece[], leftOut: number) {
  for (const piece of pieces) {
    piece.urgency = Math.floor(piece.urgency * (1 - URGENCY_FADE));
    if (piece.bit & leftOut) piece.urgency += URGENCY_STEP;
  }
}
