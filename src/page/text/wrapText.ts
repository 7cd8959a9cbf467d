import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Font } from './font';
import { paragraphsOf } from './paragraphsOf';
import { textWidth } from './textWidth';

export interface Line {
  text: string;
  font: Font;
  width: number;
  isRightToLeft: boolean;
}

export function lineOf(text: string, font: Font, isRightToLeft = false): Line {
  return { text, font, width: textWidth(text, font), isRightToLeft };
}

export function wrapText(typed: string, font: Font, maxWidth: number): Line[] {
  return paragraphsOf(typed).flatMap((paragraph) => {
    const fits = (text: string) => textWidth(text.trimEnd(), font) <= maxWidth;
    const pieces = (paragraph.match(/[^ ]* */g) ?? []).flatMap((word) =>
      fits(word) ? [word] : [...splitGraphemes(word)],
    );
    const lines = [''];
    for (const piece of pieces) {
      if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
      else lines.push(piece);
    }
    return lines.map((line) => lineOf(line.trimEnd(), font));
  });
}
