import { delay } from 'es-toolkit/promise/delay';

import type { Grid, Layout } from '@/model/grid';
import { MAX_GRID_SIDE } from '@/model/limits';
import type { PageFit } from '@/model/pageFit';

import { isolatedWords } from './isolatedWords';
import { isUsable, NOTHING_PLACED, type Brief, type Judged } from './judge';
import { numberGrid } from './numberGrid';
import { patienceAfter } from './patience';
import { seededRandom } from './random';
import { search } from './search';

export const SEARCH_BUDGET_MS = 3000;

/** Each pause costs a phone up to a frame, so shorter slices would waste much of the budget. */
const SLICE_MS = 30;

const ENDLESS_PAGE: PageFit = { squareSize: () => 1, minSquareSize: 1, maxRows: MAX_GRID_SIDE };

interface SearchRequest {
  /** Cleaned and distinct. */
  words: readonly string[];
  /** The same seed and number of steps give the same grid. */
  seed: number;
  budgetMs?: number;
  /** A step lays one word on one board. */
  maxSteps?: number;
  signal?: AbortSignal;
  page?: PageFit;
  /** Layouts already shown. The result is none of them, and unlike them if it can be. */
  avoid?: readonly Layout[];
}

export type SearchResult =
  | { kind: 'grid'; grid: Grid }
  | { kind: 'noInterlock'; words: string[]; cause: 'noSharedLetter' | 'leftOut' }
  | { kind: 'doesNotFit'; flattest: Grid }
  | { kind: 'noOther' }
  | { kind: 'cancelled' };

/** Runs the search in slices, between which the screen can draw and a Cancel can arrive. */
export async function findGrid({
  words,
  seed,
  budgetMs = SEARCH_BUDGET_MS,
  maxSteps = Infinity,
  signal,
  page = ENDLESS_PAGE,
  avoid = [],
}: SearchRequest): Promise<SearchResult> {
  const isolated = isolatedWords(words);
  if (isolated.length > 0) return { kind: 'noInterlock', words: isolated, cause: 'noSharedLetter' };

  const deadline = performance.now() + budgetMs;
  const brief = { words, page, avoid };
  const steps = search(brief, seededRandom(seed));
  let leader = NOTHING_PLACED;
  let step = 0;
  let lastStep = maxSteps;

  do {
    await delay(0);
    if (signal?.aborted) return { kind: 'cancelled' };

    const sliceEnd = Math.min(performance.now() + SLICE_MS, deadline);
    for (; step < lastStep && performance.now() < sliceEnd; step++) {
      const better = steps.next().value;
      if (!better) continue;
      leader = better;
      lastStep = Math.min(maxSteps, step + patienceAfter(leader, words));
    }
  } while (step < lastStep && performance.now() < deadline);

  return resultOf(leader, brief);
}

function resultOf(leader: Judged, { words, avoid }: Brief): SearchResult {
  const { layout, verdict } = leader;
  if (isUsable(leader)) return { kind: 'grid', grid: numberGrid(layout) };
  if (avoid.length > 0) return { kind: 'noOther' };
  if (verdict === 'tooTall') return { kind: 'doesNotFit', flattest: numberGrid(layout) };

  const leftOut = words.filter((word) => !layout.placements.some((placed) => placed.word === word));
  return { kind: 'noInterlock', words: leftOut, cause: 'leftOut' };
}
