/** The first match wins. Widths are in ems. */
const ESTIMATES: [characters: RegExp, ems: number][] = [
  [/\uFE0F/, 1],
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u0590-\u05FF]/, 0.8],
  [/[\u0600-\u06FF\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, 1.05],
];
const ANY_OTHER_EMS = 1.5;

/** A width that errs wide for a character that Inter lacks and a system font will draw. */
export function fallbackEms(character: string): number {
  return ESTIMATES.find(([characters]) => characters.test(character))?.[1] ?? ANY_OTHER_EMS;
}
