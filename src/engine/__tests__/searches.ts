// Model-written lists, and searches that count steps so that the machine's speed plays no part.
import * as fc from 'fast-check';

import { SAMPLE_ENTRIES } from '@/model/sample';

import { findGrid } from '../findGrid';
import { expectCrossword } from './checker';

export const list = (text) => text.trim().split(/\s+/);

export const SAMPLE = SAMPLE_ENTRIES.map(({ rawWord }) => rawWord);

export const TWENTY = list(`
  AIRPORT PASSPORT LUGGAGE TICKET HOTEL JOURNEY SOUVENIR MUSEUM FERRY RAILWAY
  POSTCARD CAMERA GUIDE HARBOR TAXI VISA COMPASS SUITCASE DEPARTURE MAP`);

export const RHYMES = list(`
  KING RING SING WING BRING STING SWING THING SPRING STRING SINK PINK WINK THINK DRINK BLINK`);

/** Letters come about as often as in English. */
export const ENGLISH = 'EEEEETTTAAAOOOIIINNNSSRRHHLLDCUMFPGWYBVK';

export function listsOf(letters, { maxWords, maxLength }) {
  const word = fc.string({
    unit: fc.constantFrom(...letters),
    minLength: 2,
    maxLength,
    size: 'max',
  });
  return fc.uniqueArray(word, { minLength: 2, maxLength: maxWords, size: 'max' });
}

export function search(words, options = {}) {
  return findGrid({ words, seed: 1, budgetMs: Infinity, maxSteps: 10_000, ...options });
}

/** The grid for these words, which must exist and pass the checker. */
export async function gridFor(words, options = {}) {
  const result = await search(words, options);
  expect(result).toMatchObject({ kind: 'grid' });
  expectCrossword(result.grid, words);
  return result.grid;
}
