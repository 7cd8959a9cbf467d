// Rebuilds the table that the page measures text with. Run it after upgrading Inter.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

const OUTPUT = path.join(__dirname, '../src/page/text/interMetrics.generated.ts');
const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

function advanceRuns(font: Font) {
  const runs: [first: number, advances: number[]][] = [];
  for (const codePoint of font.characterSet) {
    const { advanceWidth } = font.glyphForCodePoint(codePoint);
    const run = runs.at(-1);
    if (run && run[0] + run[1].length === codePoint) run[1].push(advanceWidth);
    else runs.push([codePoint, [advanceWidth]]);
  }
  return runs;
}

const listOf = (rows: unknown[]) =>
  `[\n${rows.map((row) => `      ${JSON.stringify(row)},\n`).join('')}    ]`;

const weights = Object.entries(FONT_FILES).map(([weight, file]) => {
  const font = create(readFileSync(file)) as Font;
  return `  ${weight}: {
    unitsPerEm: ${font.unitsPerEm},
    advanceRuns: ${listOf(advanceRuns(font))},
  },\n`;
});

writeFileSync(
  OUTPUT,
  `// Written by scripts/buildWidthTable.ts from Inter's font files. Do not edit.
import type { FontMetrics, Weight } from './font';

export const INTER_METRICS: Record<Weight, FontMetrics> = {\n${weights.join('')}};\n`,
);
