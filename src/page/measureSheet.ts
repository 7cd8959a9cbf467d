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
import { wrapText, type Line } from './text/wrapText';

export interface SheetText {
  title: string | null;
  entries: readonly { word: string; clue: string }[];
}

/** Wrapped text, and the height that it takes together with the gap that sets it off. */
interface Block {
  lines: Line[];
  height: number;
}

export interface Clue extends Block {
  word: string;
}

/** A list's text as it will print, whichever grid it gets. */
export interface Sheet {
  title: Block;
  /** Each clue under its word, in the order of the list. */
  clues: ReadonlyMap<string, Clue>;
}

/** Lines stop a little short, since a web view may set them slightly wider than the font says. */
const USABLE_WIDTH_SHARE = 0.98;

export function measureSheet({ title, entries }: SheetText): Sheet {
  return {
    title: measureTitle(title ?? ''),
    clues: new Map(entries.map(({ word, clue }) => [word, measureClue(word, clue)])),
  };
}

function measureTitle(title: string): Block {
  const lines = wrapText(title, TITLE_FONT, CONTENT_WIDTH * USABLE_WIDTH_SHARE).filter(
    ({ text }) => text,
  );
  return { lines, height: lines.length && lines.length * TITLE_LEADING + GAP_UNDER_TITLE };
}

function measureClue(word: string, clue: string): Clue {
  const lines = wrapText(clue, CLUE_FONT, (COLUMN_WIDTH - CLUE_INDENT) * USABLE_WIDTH_SHARE);
  return { word, lines, height: GAP_ABOVE_CLUE + lines.length * CLUE_LEADING };
}
