import {
  CLUE_FONT,
  CLUE_INDENT,
  CLUE_LEADING,
  COLUMN_WIDTH,
  CONTENT_WIDTH,
  GAP_ABOVE_CLUE,
  GAP_UNDER_TITLE,
  TITLE_FONT,
  TITLE_LEADING,
} from './dimensions';
import type { Line } from './text/lineOf';
import { paragraphsOf } from './text/paragraphsOf';
import { wrap, wrapEvenly } from './text/wrap';

export interface SheetText {
  title: string | null;
  entries: readonly { word: string; clue: string }[];
}

/** Wrapped text, and the height that it takes together with the gap that sets it off. */
interface Block {
  lines: Line[];
  height: number;
}

interface Title extends Block {
  text: string;
}

export interface Clue extends Block {
  word: string;
}

/** A list's text as it will print, whichever grid it gets. */
export interface Sheet {
  title: Title;
  /** Each clue under its word, in the order of the list. */
  clues: ReadonlyMap<string, Clue>;
}

/** Lines stop a little short, since a web view may set them slightly wider than the font says. */
const USABLE_WIDTH_SHARE = 0.98;
const TITLE_WIDTH = CONTENT_WIDTH * USABLE_WIDTH_SHARE;
const CLUE_WIDTH = (COLUMN_WIDTH - CLUE_INDENT) * USABLE_WIDTH_SHARE;

export function measureSheet({ title, entries }: SheetText): Sheet {
  return {
    title: measureTitle(title ?? ''),
    clues: new Map(entries.map(({ word, clue }) => [word, measureClue(word, clue)])),
  };
}

function measureTitle(typed: string): Title {
  const text = paragraphsOf(typed).filter(Boolean).join(' ');
  if (text === '') return { text, lines: [], height: 0 };

  const lines = wrapEvenly(text, TITLE_FONT, TITLE_WIDTH);
  return { text, lines, height: lines.length * TITLE_LEADING + GAP_UNDER_TITLE };
}

function measureClue(word: string, typed: string): Clue {
  const lines = paragraphsOf(typed).flatMap((paragraph) => wrap(paragraph, CLUE_FONT, CLUE_WIDTH));
  return { word, lines, height: GAP_ABOVE_CLUE + lines.length * CLUE_LEADING };
}
