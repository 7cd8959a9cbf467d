// Beam search with ruin and repair, inside a shrinking frame.
//
// Each round picks a frame a little smaller than the best layout so far (frames.ts) and makes a
// few attempts to get every word into it. The first starts from an empty board, and the others from
// the last draft with a hole torn in it (openings.ts). An attempt adds words by beam search
// (beam.ts), liking those that waste the least room (gain.ts). Words that stay out grow more urgent,
// until the rest are arranged around them (worth.ts). Every result is ranked against the leader
// (judge.ts).
import { sumBy } from 'es-toolkit/math/sumBy';

import { beamSearch } from './beam';
import { nextFrame } from './frames';
import { beats, judgeOf, NOTHING_PLACED, squaresPerLetter, type Brief, type Judged } from './judge';
import { freshBoard, tornBoard } from './openings';
import { piecesOf } from './pieces';
import type { Random } from './random';
import { layoutOf, type Spot } from './spots';
import { viabilityIn } from './viability';
import { appraise } from './worth';

/** Few, because no one can tell beforehand which shape of frame will take the words. */
const ATTEMPTS_PER_ROUND = 6;
/** Words that barely interlock need long chains of repairs, so few of their rounds start afresh. */
const STUBBORN_FRESH_SHARE = 0.04;
/** Such words, rhymes above all, show in a best layout with more squares per letter than this. */
const STUBBORN_LOOSENESS = 2.3;
/** A fresh start has every choice to make and needs a wide beam. A repair has few. */
const FRESH_WIDTH = 2500;
const REPAIR_WIDTH = 120;
/** About as many positions of the first word as the wide beam has room for. */
const FRESH_POSITIONS = 50;
/** A repair may lose up to this many points and still be kept, to get out of dead ends. */
const MAX_SETBACK = 400;

/** Never ends. It pauses after every step, and yields each layout that beats all before it. */
export function* search(brief: Brief, random: Random): Generator<Judged | void, never> {
  const pieces = piecesOf(brief.words);
  appraise(pieces, []);
  const judge = judgeOf(brief);
  let leader = NOTHING_PLACED;
  let draft: readonly Spot[] = [];

  for (;;) {
    const frame = nextFrame(brief, leader, random);
    const isViable = viabilityIn(frame, brief);
    const freshShare = isStubborn(leader, brief) ? STUBBORN_FRESH_SHARE : 1;
    // The very first attempt is a repair of nothing: its narrow beam gives a grid at once.
    const startsAfresh = draft.length > 0 && random() < freshShare;

    for (let attempt = 0; attempt < ATTEMPTS_PER_ROUND; attempt++) {
      const boards = yield* startsAfresh && attempt === 0
        ? beamSearch(freshBoard(pieces, FRESH_POSITIONS, frame, random), FRESH_WIDTH, isViable)
        : beamSearch(tornBoard(pieces, draft, frame, random), REPAIR_WIDTH, isViable);
      const { spots, missing } = boards[0];

      // The first attempt always replaces the draft, which was made for another frame.
      if (attempt === 0 || worth(spots) >= worth(draft) - MAX_SETBACK * random()) draft = spots;
      appraise(pieces, boards);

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
  return sumBy(spots, ({ piece }) => piece.worth);
}
