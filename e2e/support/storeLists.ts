import { randomUUID } from 'node:crypto';

import { newList } from '@/model/listEdits';
import { FRESH_APP_STATE, type AppState } from '@/model/quota';
import { entryOf } from '@/model/wordList';
import { createRepository } from '@/services/repository/repository';

import type { TypedList } from '../fixtures/wordLists';
import type { AppDriver } from './AppDriver';

/** Stores drafts as if they had been typed on an earlier visit. Call it before opening the app. */
export async function storeLists(
  { page, origin }: AppDriver,
  lists: TypedList[],
  appState: Partial<AppState> = {},
) {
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
  const localStorage = [...records].map(([name, value]) => ({ name, value }));
  // Not an init script, which would also run in Chromium's PDF viewer, where there is no storage.
  await page.context().setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
}
