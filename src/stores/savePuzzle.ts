import { noop } from 'es-toolkit/function/noop';
import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { Puzzle, WordList } from '@/model/wordList';
import type { Sheet } from '@/page/measureSheet';
import { placePages } from '@/page/placePages';
import { renderHtml } from '@/page/renderHtml';
import type { Services } from '@/services/services';

import type { ListsStore } from './listsStore';
import type { SeededGrid } from './setback';
import { timestamp } from './timestamp';
import type { UnlockStore } from './unlockStore';

// The phone's renderer has no limit of its own, and never answers if its web process dies.
const PDF_TIMEOUT_MS = 30_000;

/** One tap on Make Puzzle or Regenerate. */
export interface Attempt {
  list: WordList;
  sheet: Sheet;
  signal: AbortSignal;
}

export interface MakerDependencies {
  lists: ListsStore;
  unlock: UnlockStore;
  services: Services;
}

function newPuzzle(
  id: string,
  { entries }: WordList,
  { rows, cols, seed, placements }: SeededGrid,
): Puzzle {
  const entryIds = Object.fromEntries(entries.map((entry) => [entry.word, entry.id]));
  return {
    id,
    rows,
    cols,
    seed,
    placements: placements.map((placement) => ({
      ...placement,
      entryId: entryIds[placement.word],
    })),
    pdfPath: `${id}.pdf`,
    createdAt: timestamp(),
  };
}

const cancellation = (signal: AbortSignal) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

/**
 * Writes the PDF, then the records, then the count, so that stopping at any point costs no free
 * puzzle. Rejects on failure and on Cancel, leaving the list as it was.
 */
export async function savePuzzle(
  { list, sheet, signal }: Attempt,
  grid: SeededGrid,
  { lists, unlock, services }: MakerDependencies,
) {
  const { pdfFiles, loadPrintFonts, newId } = services;
  const puzzle = newPuzzle(newId(), list, grid);
  const writing = loadPrintFonts().then((fonts) =>
    pdfFiles.write(puzzle.pdfPath, renderHtml(placePages(sheet, grid), fonts)),
  );
  try {
    await withTimeout(() => Promise.race([writing, cancellation(signal)]), PDF_TIMEOUT_MS);
    await lists.attachPuzzle(list, puzzle);
  } catch (error) {
    // A write cannot be stopped, so its file is removed whenever it arrives.
    writing.then(() => pdfFiles.remove(puzzle.pdfPath)).catch(noop);
    throw error;
  }
  if (!list.countedTowardQuota) await unlock.countPuzzle();
}
