import { randomInt } from 'es-toolkit/math/randomInt';
import { createStore } from 'zustand';

import { findGrid } from '@/engine/findGrid';
import type { Layout } from '@/model/grid';
import { costOfMaking } from '@/model/quota';
import { errorsOf } from '@/model/validation';
import { isLayoutOf, printedText, wordsOf, type WordList } from '@/model/wordList';
import { findOverflow } from '@/page/findOverflow';
import { measureSheet } from '@/page/measureSheet';
import { pageFitOf } from '@/page/pageFitOf';

import { savePuzzle, type Attempt, type MakerDependencies } from './savePuzzle';
import { overflowSetback, setbackAfterEdit, type SeededGrid, type Setback } from './setback';

const SEED_COUNT = 2 ** 31;

export interface MakerState {
  /** The list of the latest attempt. */
  listId: string | null;
  phase: 'searching' | 'printing' | null;
  setback: Setback | null;
}

/** `stopped` covers Cancel, a double tap and every setback. */
type Outcome = 'made' | 'needsUnlock' | 'stopped';

/** Turns one list at a time into a saved PDF. */
export function createMakerStore(dependencies: MakerDependencies) {
  const { lists, unlock, services } = dependencies;
  const store = createStore<MakerState>(() => ({ listId: null, phase: null, setback: null }));
  /** By list id: the grids that Regenerate has moved on from. */
  const passedOver = new Map<string, Layout[]>();
  let running: AbortController | undefined;

  lists.subscribe((now, before) => {
    const { listId, setback } = store.getState();
    if (!listId || !setback || now.lists[listId] === before.lists[listId]) return;
    const list = now.lists[listId];
    store.setState({ setback: list ? setbackAfterEdit(setback, list) : null });
  });

  function stop(setback: Setback | null): Outcome {
    store.setState({ setback });
    return 'stopped';
  }

  async function search({ list, sheet, signal }: Attempt, avoid?: Layout[]) {
    store.setState({ phase: 'searching' });
    const seed = randomInt(SEED_COUNT);
    const result = await findGrid({
      words: wordsOf(list),
      seed,
      signal,
      page: pageFitOf(sheet),
      avoid,
    });
    return { ...result, seed };
  }

  async function print(attempt: Attempt, grid: SeededGrid): Promise<Outcome> {
    if (attempt.signal.aborted) return 'stopped';
    store.setState({ phase: 'printing' });
    try {
      await savePuzzle(attempt, grid, dependencies);
    } catch {
      return stop(attempt.signal.aborted ? null : { kind: 'pdfFailed', grid });
    }
    services.haptics.success();
    return 'made';
  }

  async function hasCurrentPdf({ status, puzzle }: WordList) {
    if (status !== 'generated' || !puzzle) return false;
    const paths = await services.pdfFiles.list().catch((): string[] => []);
    return paths.includes(puzzle.pdfPath);
  }

  async function make(attempt: Attempt, unsavedGrid?: SeededGrid): Promise<Outcome> {
    const { list, sheet } = attempt;
    if (costOfMaking(list, unlock.getState()) === 'unlock') return 'needsUnlock';
    if (await hasCurrentPdf(list)) return 'made';

    // Fixing a typo in a clue must not spoil the sheets that were already handed out.
    const known = unsavedGrid ?? list.puzzle;
    if (known && isLayoutOf(list, known) && !findOverflow(sheet, known))
      return print(attempt, known);

    const overflowUnderAnyGrid = overflowSetback(sheet);
    if (overflowUnderAnyGrid) return stop(overflowUnderAnyGrid);

    const result = await search(attempt);
    switch (result.kind) {
      case 'grid':
        return print(attempt, { ...result.grid, seed: result.seed });
      case 'noInterlock':
        return stop({ ...result, searched: list });
      case 'doesNotFit':
        return stop(overflowSetback(sheet, result.flattest));
      default:
        return 'stopped';
    }
  }

  async function regenerate(attempt: Attempt, unsavedGrid?: SeededGrid): Promise<Outcome> {
    if (unsavedGrid) return print(attempt, unsavedGrid);

    const { list } = attempt;
    const avoid = [
      ...(passedOver.get(list.id) ?? []),
      ...(list.puzzle ? [list.puzzle] : []),
    ].filter((layout) => isLayoutOf(list, layout));
    const result = await search(attempt, avoid);
    if (result.kind === 'cancelled') return 'stopped';
    // Once every grid has been shown, the next tap starts the round again.
    passedOver.set(list.id, result.kind === 'grid' ? avoid : []);
    return result.kind === 'grid'
      ? print(attempt, { ...result.grid, seed: result.seed })
      : stop({ kind: 'noOther' });
  }

  async function run(listId: string, steps: typeof make): Promise<Outcome> {
    const list = lists.get(listId);
    if (running || errorsOf(list)) return 'stopped';
    const { setback, listId: lastListId } = store.getState();
    const isRetry = setback?.kind === 'pdfFailed' && lastListId === listId;
    running = new AbortController();
    store.setState({ listId, setback: null });
    void lists.saveNow();
    try {
      const attempt = { list, sheet: measureSheet(printedText(list)), signal: running.signal };
      return await steps(attempt, isRetry ? setback.grid : undefined);
    } finally {
      running = undefined;
      store.setState({ phase: null });
    }
  }

  const cancel = () => running?.abort();

  return {
    ...store,
    make: (listId: string) => run(listId, make),
    regenerate: (listId: string) => run(listId, regenerate),
    cancel,
    reset() {
      cancel();
      store.setState({ setback: null });
    },
  };
}
