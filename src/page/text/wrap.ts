import type { Font } from './font';
import { lineOf, type Line } from './lineOf';
import { piecesOf } from './piecesOf';
import { textWidth } from './textWidth';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic and their neighbours. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Breaks a paragraph into as few lines as it can. An empty one is one blank line. */
export function wrap(paragraph: string, font: Font, maxWidth: number): Line[] {
  return fillLines(piecesOf(paragraph, font, maxWidth), font, maxWidth);
}

/** As many lines as `wrap` gives, but of about one length, as centred text wants. */
export function wrapEvenly(paragraph: string, font: Font, maxWidth: number): Line[] {
  const pieces = piecesOf(paragraph, font, maxWidth);
  let lines = fillLines(pieces, font, maxWidth);
  for (let width = maxWidth; width > maxWidth / lines.length; width -= font.size / 2) {
    const narrower = fillLines(pieces, font, width);
    if (narrower.length > lines.length) break;
    lines = narrower;
  }
  return lines;
}

function fillLines(pieces: string[], font: Font, maxWidth: number): Line[] {
  const fullLines: string[] = [];
  let line = '';
  let width = 0;
  for (const piece of pieces) {
    // Spaces may hang past the end of a line, where nobody sees them.
    const visible = piece.trimEnd();
    if (visible && width + textWidth(visible, font, line.at(-1)) > maxWidth) {
      if (line.trim()) fullLines.push(line);
      line = '';
      width = 0;
    }
    width += textWidth(piece, font, line.at(-1));
    line += piece;
  }

  const writingDirection = writingDirectionOf(pieces.join(''));
  return [...fullLines, line].map((text) => lineOf(text.trimEnd(), font, writingDirection));
}

/** A paragraph's first letter decides for all of its lines. */
function writingDirectionOf(paragraph: string) {
  return RIGHT_TO_LEFT.test(paragraph.match(LETTER)?.[0] ?? '') ? 'rtl' : 'ltr';
}
