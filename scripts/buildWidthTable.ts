// Rebuilds the table that the page measures text with. Run it after upgrading Inter.
// It shapes every pair of characters, which takes a minute or two.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy } from 'es-toolkit/array/groupBy';
import { create, type Font } from 'fontkit';

import type { FontMetrics } from '@/page/text/font';

const OUTPUT = path.join(__dirname, '../src/page/text/interMetrics.generated.ts');
const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** Inter has a few of these, but a web view may draw them from its emoji font instead. */
const EMOJI = /\p{Emoji_Presentation}/u;
const MARK_OR_NOT_TEXT = /[\p{M}\p{C}]/u;
const ONE_GLYPH_EACH = { calt: false, ccmp: false, frac: false, numr: false, dnom: false };

function advanceRunsOf(font: Font, characters: string[]) {
  const runs: FontMetrics['advanceRuns'] = [];
  for (const character of characters) {
    const codePoint = character.codePointAt(0)!;
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    const run = runs.at(-1);
    if (run && run.first + run.advances.length === codePoint) run.advances.push(advanceWidth);
    else runs.push({ first: codePoint, advances: [advanceWidth] });
  }
  return runs;
}

function kerningAfter(left: string, characters: string[], font: Font) {
  const pairs = characters.map((right) => left + right).join('');
  const { glyphs, positions } = font.layout(pairs, { ...ONE_GLYPH_EACH }, 'latn');
  const widened = characters
    .map((right, index) => ({
      right,
      gap: positions[2 * index].xAdvance - glyphs[2 * index].advanceWidth,
    }))
    .filter(({ gap }) => gap > 0);
  return {
    rights: widened.map(({ right }) => right).join(''),
    gaps: widened.flatMap(({ right, gap }) => Array<number>(right.length).fill(gap)),
  };
}

function kerningGroupsOf(font: Font, characters: string[]): FontMetrics['kerningGroups'] {
  const spacing = characters.filter((character) => !MARK_OR_NOT_TEXT.test(character));
  const kerned = spacing
    .map((left) => ({ left, kerning: kerningAfter(left, spacing, font) }))
    .filter(({ kerning }) => kerning.rights !== '');
  return Object.values(groupBy(kerned, ({ kerning }) => JSON.stringify(kerning))).map((alike) => ({
    lefts: alike.map(({ left }) => left).join(''),
    ...alike[0].kerning,
  }));
}

const listOf = (rows: unknown[]) =>
  `[\n${rows.map((row) => `      ${JSON.stringify(row)},\n`).join('')}    ]`;

const weights = Object.entries(FONT_FILES).map(([weight, file]) => {
  const font = create(readFileSync(file)) as Font;
  const characters = font.characterSet
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => !EMOJI.test(character));
  return `  ${weight}: {
    unitsPerEm: ${font.unitsPerEm},
    advanceRuns: ${listOf(advanceRunsOf(font, characters))},
    kerningGroups: ${listOf(kerningGroupsOf(font, characters))},
  },\n`;
});

writeFileSync(
  OUTPUT,
  `// Written by scripts/buildWidthTable.ts from Inter's font files. Do not edit.
import type { FontMetrics, Weight } from './font';

export const INTER_METRICS: Record<Weight, FontMetrics> = {\n${weights.join('')}};\n`,
);
