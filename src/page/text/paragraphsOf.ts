const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const CONTROL_CODES = /\p{Cc}/gu;
/** Captures whole pairs, so that putting back `$1` drops only the halves of cut emoji. */
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
/** Soft hyphens, byte order marks, picture placeholders and direction overrides. */
const PASTED_FORMATTING = /[\u00AD\uFEFF\uFFFC\u202A-\u202E\u2066-\u2069]/g;
/** Inside a word these mark where it may break. At its edge they would only defeat trimming. */
const STRAY_ZERO_WIDTH_SPACES = /(?<!\S)\u200B+|\u200B+(?!\S)/g;
/** Burmese puts four marks on one letter. A taller pile would only deface the lines around it. */
const PILED_MARKS = /([\p{Mn}\p{Me}]{4})[\p{Mn}\p{Me}]+/gu;

/** Splits typed text at its own line breaks, and leaves out what has no place on paper. */
export function paragraphsOf(typed: string): string[] {
  return typed.split(LINE_BREAK).map(printable).join('\n').trim().split('\n');
}

function printable(paragraph: string) {
  return paragraph
    .replaceAll('\t', ' ')
    .replace(SURROGATES, '$1')
    .replace(CONTROL_CODES, '')
    .replace(PASTED_FORMATTING, '')
    .replace(STRAY_ZERO_WIDTH_SPACES, '')
    .normalize('NFC')
    .replace(PILED_MARKS, '$1');
}
