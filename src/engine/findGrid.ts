import { isEqual } from 'es-toolkit/predicate/isEqual';
import { delay } from 'es-toolkit/promise/delay';
import type { Grid, Layout } from '@/model/grid';
import { MAX_GRID_SIDE } from '@/model/limits';
import type { PageFit } from '@/model/pageFit';
import { buildLayout } from './buildLayout';
import { isolatedWords } from './isolatedWords';
import { numberGrid } from './numberGrid';
import { seededRandom } from './random';

export const SEARCH_BUDGET_MS = 3000;
const SLICE_MS = 30;
const STEPS_PER_WORD = 300;

export interface SearchRequest {
  /** Cleaned and distinct. */
  words: readonly string[];
  seed: number;
  budgetMs?: number;
  maxSteps?: number;
  signal?: AbortSignal;
  page?: PageFit;
  avoid?: readonly Layout[];
}

export type SearchResult =
  | { kind: 'grid'; grid: Grid }
  | { kind: 'noInterlock'; words: string[]; cause: 'noSharedLetter' | 'leftOut' }
  | { kind: 'doesNotFit'; flattest: Grid }
  | { kind: 'noOther' }
  | { kind: 'cancelled' };

export async function findGrid(request: SearchRequest): Promise<SearchResult> {
  const { words, seed, signal, page, avoid = [], budgetMs = SEARCH_BUDGET_MS } = request;
  const { maxSteps = words.length * STEPS_PER_WORD } = request;
  const isolated = isolatedWords(words);
  if (isolated.length > 0) return { kind: 'noInterlock', words: isolated, cause: 'noSharedLetter' };

  const random = seededRandom(seed);
  const sideFrom = (least: number) => least + Math.floor(random() * (MAX_GRID_SIDE + 1 - least));
  const spots = ({ placements }: Layout) =>
    placements.map(({ word, row, col, direction }) => [word, row, col, direction].join()).sort();
  const [longest, ...rest] = [...words].sort((a, b) => b.length - a.length);
  const deadline = performance.now() + budgetMs;
  let leftOut = [...words];
  let best: Layout | undefined;
  let flattest: Layout | undefined;
  for (let step = 0; step < maxSteps && performance.now() < deadline;) {
    for (
      const end = performance.now() + SLICE_MS;
      step < maxSteps && performance.now() < end;
      step++
    ) {
      rest.push(...rest.splice(Math.floor(random() * rest.length), 1));
      const layout = buildLayout([longest, ...rest], sideFrom(2), sideFrom(longest.length), random);
      const missing = words.filter((word) => !layout.placements.some((p) => p.word === word));
      if (missing.length < leftOut.length) leftOut = missing;
      if (missing.length > 0) continue;
      if (!flattest || layout.rows < flattest.rows) flattest = layout;
      if (best && layout.rows * layout.cols >= best.rows * best.cols) continue;
      if (page && page.squareSize(layout) < page.minSquareSize) continue;
      if (!avoid.some((other) => isEqual(spots(other), spots(layout)))) best = layout;
    }
    await delay(0);
    if (signal?.aborted) return { kind: 'cancelled' };
  }
  if (best) return { kind: 'grid', grid: numberGrid(best) };
  if (avoid.length > 0) return { kind: 'noOther' };
  if (flattest) return { kind: 'doesNotFit', flattest: numberGrid(flattest) };
  return { kind: 'noInterlock', words: leftOut, cause: 'leftOut' };
}
