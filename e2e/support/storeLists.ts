import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { newList } from '@/model/listEdits';
import { FRESH_APP_STATE, type AppState } from '@/model/quota';
import { entryOf } from '@/model/wordList';
import { createRepository } from '@/services/repository/repository';

import type { TypedList } from '../fixtures/wordLists';

/** Stores drafts as if they had been typed on an earlier visit. Call it before opening the app. */
export async function storeLists(page: Page, lists: TypedList[], appState: Partial<AppState> = {}) {
  const records = new Map<string, string>();
  const repository = createRepository({
    getAllKeys: async () => [...records.keys()],
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => void records.set(key, value),
    removeItem: async (key) => void records.delete(key),
  });
  await repository.saveAppState({ ...FRESH_APP_STATE, ...appState });
  for (const { title = '', rows } of lists) {
    const entries = rows.map(([rawWord, clue]) => entryOf(randomUUID(), { rawWord, clue }));
    await repository.saveText({ ...newList(randomUUID, new Date().toISOString()), title, entries });
  }
  await page.addInitScript((stored) => {
    if (localStorage.length === 0) Object.assign(localStorage, stored);
  }, Object.fromEntries(records));
}
