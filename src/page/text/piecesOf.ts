import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Font } from './font';
import { textWidth } from './textWidth';

const MAY_BREAK = {
  // Consumed by the split, having done its job.
  atZeroWidthSpace: /\u200B+/,
  // The no-break spaces are missing from this list.
  afterSpaces: /(?<=[ \u2000-\u2006\u2008-\u200A\u3000])(?!\s)/,
  // "well-known" and "his/hers", but not "X-ray", "pick-up" or "1914–18".
  afterDashOrSlash: /(?<=[A-Za-z\u00C0-\u1FFF]{2}[-–—/])(?=[A-Za-z\u00C0-\u1FFF]{3})/,
  // Chinese and Japanese have no spaces.
  beforeIdeographOrKana: /(?<=\S)(?=[\u3041-\u3096\u30A1-\u30FA\u3400-\u9FFF])/,
};

const MUST_NOT_BREAK = {
  // French sets a space before these and after its opening quote.
  beforeClosingMark: /(?=[)\]!?:;%»])/,
  afterOpeningMark: /(?<=[([“‘（「『【〈《]|« )/,
  beforeSmallKana: /(?=[ぁぃぅぇぉっゃゅょァィゥェォッャュョ])/,
  insideSpacedBlank: /(?<=_ )(?=_)/,
  // "(5)" and "(3, 5)" stay with the clue's last word.
  atLetterCount: /(?=\(\d\d?[),-])|(?<=\d, )(?=\d\d?[),])/,
};

const anyOf = (rules: Record<string, RegExp>) =>
  Object.values(rules)
    .map(({ source }) => source)
    .join('|');

const BREAK = new RegExp(`(?:${anyOf(MAY_BREAK)})(?!${anyOf(MUST_NOT_BREAK)})`);

/**
 * Cuts a paragraph wherever a line may end; each piece keeps the spaces after it. A run too wide
 * for any line is cut between visible characters, and inside one only if that alone is too wide.
 */
export function piecesOf(paragraph: string, font: Font, maxWidth: number): string[] {
  const fits = (piece: string) => textWidth(piece.trimEnd(), font) <= maxWidth;
  const cutUp = (run: string) =>
    [...splitGraphemes(run)].flatMap((grapheme) => (fits(grapheme) ? grapheme : [...grapheme]));
  return paragraph.split(BREAK).flatMap((run) => (fits(run) ? run : cutUp(run)));
}
