import type { Font } from './font';
import { textWidth } from './textWidth';

type WritingDirection = 'ltr' | 'rtl';

/** One measured line of type. */
export interface Line {
  text: string;
  font: Font;
  width: number;
  writingDirection: WritingDirection;
}

export function lineOf(text: string, font: Font, writingDirection: WritingDirection = 'ltr'): Line {
  return { text, font, width: textWidth(text, font), writingDirection };
}
