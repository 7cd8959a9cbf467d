const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Control codes and halves of emoji, which would print as boxes. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;
/** Soft hyphens, byte order marks, picture placeholders and direction overrides. */
const PASTED_FORMATTING = /[\u00AD\uFEFF\uFFFC\u202A-\u202E\u2066-\u2069]/g;
/** Burmese puts four marks on one letter. A taller pile would only deface the lines around it. */
const PILED_MARKS = /([\p{Mn}\p{Me}]{4})[\p{Mn}\p{Me}]+/gu;

/** Splits typed text at its own line breaks, and leaves out what has no place on paper. */
export function paragraphsOf(typed: string): string[] {
  const paragraphs = typed
    .split(LINE_BREAK)
    .map((paragraph) =>
      paragraph
        .replaceAll('\t', ' ')
        .replace(UNPRINTABLE, '')
        .replace(PASTED_FORMATTING, '')
        .normalize('NFC')
        .replace(PILED_MARKS, '$1'),
    );
  return paragraphs.join('\n').trim().split('\n');
}
