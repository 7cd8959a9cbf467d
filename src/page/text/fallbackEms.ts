/** Each is a little over the widest common letter of its kind in the Noto and DejaVu fonts. */
const ESTIMATES = Object.values({
  joinersAndTags: { ems: 0, characters: /[\u200C-\u200F\u2060-\u2064\u{E0000}-\u{E01EF}]/u },
  // Turns the character before it, which may be as narrow as "1", into an emoji.
  emojiSelector: { ems: 1, characters: /\uFE0F/ },
  // Has no width itself, but takes its letter into another font, where that may be wider.
  accents: { ems: 0.2, characters: /\p{Mn}/u },
  hebrew: { ems: 0.75, characters: /[\u0590-\u05FF]/ },
  narrowArabic: { ems: 0.55, characters: /[\u0621-\u0625\u0627\u0629\u062F-\u0632\u0648]/ },
  wideArabic: { ems: 1.25, characters: /[\u0633-\u0636\u0641\u069A-\u06AA]/ },
  arabicAndThai: { ems: 0.95, characters: /[\u0620-\u06D5\u0E00-\u0E7F]/ },
  devanagari: { ems: 1.05, characters: /[\u0900-\u097F]/ },
  wideTamil: { ems: 2.1, characters: /[\u0B8A\u0B94\u0BA3\u0BB9]|[\u0BCA-\u0BCC]/ },
  wideMalayalam: { ems: 2.1, characters: /[\u0D06\u0D08\u0D10\u0D1D]/ },
  eastAsian: { ems: 1.05, characters: /[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/ },
  basmala: { ems: 12, characters: /\uFDFD/ },
  longDashesAndCuneiform: { ems: 4.7, characters: /[\u2E3A\u2E3B\u{12000}-\u{1254F}]/u },
  arabicLigatures: { ems: 2.4, characters: /[\uFC00-\uFDFF]/ },
});

/** Enough for an emoji, and for running text in any other script. */
const ANY_OTHER_EMS = 1.5;

/**
 * A width that errs wide for a code point that Inter lacks and a system font will draw. The parts
 * of a joined emoji each count, since an older phone draws them side by side.
 */
export function fallbackEms(character: string): number {
  return ESTIMATES.find(({ characters }) => characters.test(character))?.ems ?? ANY_OTHER_EMS;
}
