import { splitGraphemes } from 'unicode-segmenter/grapheme';

// What file systems and URLs reserve, and the marks that reverse text and so disguise an ending.
const UNSAFE = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

// File systems allow 255 bytes, and one UTF-16 unit takes at most three.
const MAX_UNITS = 80;

/** The name under which a puzzle's PDF reaches other people. */
export function pdfFileName(title: string) {
  let name = '';
  for (const character of splitGraphemes(title.replace(UNSAFE, ' ').replace(/\s+/g, ' '))) {
    // iOS decomposes accents and Hangul on disk.
    if ((name + character).normalize('NFD').length > MAX_UNITS) break;
    name += character;
  }
  // A leading dot would hide the file.
  return `${name.normalize('NFC').replace(/^[. ]+|[. ]+$/g, '') || 'Crossword'}.pdf`;
}
