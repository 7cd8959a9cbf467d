import { z } from 'zod';

import { DIRECTIONS } from '@/model/grid';
import type { WordList } from '@/model/wordList';

// The stored format. docs/storage.md describes it, and what a change to it requires.
export const FORMAT_VERSION = 1;

const versioned = <Data extends z.ZodType>(data: Data) =>
  z.object({ version: z.literal(FORMAT_VERSION), data });

const timestamp = z.iso.datetime();
const count = z.int().nonnegative();

export const listRecord = versioned(
  z.object({
    id: z.string(),
    title: z.string().nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
    status: z.enum(['draft', 'generated', 'stale']),
    lastPuzzleId: z.string().nullable(),
    countedTowardQuota: z.boolean(),
  }),
);

export const entriesRecord = versioned(
  z.array(
    z.object({
      id: z.string(),
      listId: z.string(),
      position: count,
      rawWord: z.string(),
      word: z.string(),
      clue: z.string(),
    }),
  ),
);

export const puzzleRecord = versioned(
  z.object({
    id: z.string(),
    listId: z.string(),
    rows: count,
    cols: count,
    placements: z.array(
      z.object({
        entryId: z.string(),
        word: z.string(),
        row: count,
        col: count,
        direction: z.enum(DIRECTIONS),
        number: count,
      }),
    ),
    seed: z.int(),
    pdfPath: z.string(),
    createdAt: timestamp,
  }),
);

export const appStateRecord = versioned(
  z.object({
    puzzlesUsed: count,
    unlocked: z.boolean(),
    unlockCheckedAt: timestamp.nullable(),
    purchaseOpenedAt: timestamp.nullable(),
  }),
);

export function listData(list: WordList): z.infer<typeof listRecord>['data'] {
  const { id, title, createdAt, updatedAt, status, lastPuzzleId, countedTowardQuota } = list;
  return {
    id,
    title: title.trim() || null,
    createdAt,
    updatedAt,
    status,
    lastPuzzleId,
    countedTowardQuota,
  };
}

export function entriesData({ id, entries }: WordList): z.infer<typeof entriesRecord>['data'] {
  return entries.map((entry, position) => ({
    ...entry,
    clue: entry.clue.trim(),
    listId: id,
    position,
  }));
}
