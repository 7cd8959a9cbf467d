import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import {
  MAX_CLUE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_WORD_LENGTH,
  MAX_WORDS,
  MIN_WORD_LENGTH,
  MIN_WORDS,
} from './limits';
import { filledEntries, type ListText } from './wordList';

/** Characters as a person counts them: an emoji, an accented letter or a line break is one. */
export const characterCount = (text: string) => countGraphemes(text.trim());

const isWithin = (limit: number) => (text: string) =>
  text.length <= limit || characterCount(text) <= limit;

const WORD_LENGTH_ERROR = `Words need ${MIN_WORD_LENGTH}–${MAX_WORD_LENGTH} letters`;
const WORD_COUNT_ERROR = `Use ${MIN_WORDS} to ${MAX_WORDS} words`;

const entrySchema = z.object({
  word: z.string().min(MIN_WORD_LENGTH, WORD_LENGTH_ERROR).max(MAX_WORD_LENGTH, WORD_LENGTH_ERROR),
  clue: z
    .string()
    // Pasted text can consist of invisible characters that trimming leaves.
    .regex(/[^\s\p{Cc}\p{Cf}]/u, 'Add a clue')
    .refine(isWithin(MAX_CLUE_LENGTH), `Clues take up to ${MAX_CLUE_LENGTH} characters`),
});

const listSchema = z.object({
  title: z
    .string()
    .refine(isWithin(MAX_TITLE_LENGTH), `Titles take up to ${MAX_TITLE_LENGTH} characters`),
  entries: z
    .array(entrySchema)
    .min(MIN_WORDS, WORD_COUNT_ERROR)
    .max(MAX_WORDS, WORD_COUNT_ERROR)
    .superRefine((entries, context) => {
      entries.forEach(({ word }, index) => {
        if (entries.findIndex((entry) => entry.word === word) === index) return;
        const message = 'This word is already in the list';
        context.addIssue({ code: 'custom', path: [index, 'word'], message });
      });
    }),
});

export interface ListErrors {
  title?: string;
  wordCount?: string;
  /** By entry id. */
  rows: Record<string, { word?: string; clue?: string } | undefined>;
}

function findErrors(list: ListText): ListErrors | null {
  const entries = filledEntries(list);
  const { error } = listSchema.safeParse({ title: list.title, entries });
  if (!error) return null;

  const errors: ListErrors = { rows: {} };
  for (const { path, message } of error.issues) {
    const [part, index, field] = path;
    if (typeof index === 'number') {
      const { id } = entries[index];
      errors.rows[id] = { [field]: message, ...errors.rows[id] };
    } else {
      errors[part === 'title' ? 'title' : 'wordCount'] = message;
    }
  }
  return errors;
}

// Every row asks after every keystroke, so each version of a list is checked only once.
const checked = new WeakMap<ListText, ListErrors | null>();

/** What keeps a list from being made into a puzzle, or null when nothing does. */
export function errorsOf(list: ListText): ListErrors | null {
  if (!checked.has(list)) checked.set(list, findErrors(list));
  return checked.get(list) ?? null;
}
