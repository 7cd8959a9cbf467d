// Each page is one full-width SVG whose unit is the point. Ordinary HTML will not do: WebKit
// prints CSS points 7% too large, and Android enlarges small text.
import { round } from 'es-toolkit/math/round';
import { escape } from 'es-toolkit/string/escape';

import type { PrintFonts } from '@/model/printFonts';

import { MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './dimensions';
import type { Box, Drawing, PlacedLine } from './drawing';
import type { Pages } from './placePages';
import type { Weight } from './text/font';

/** Ends inside the empty bottom margin, since WebKit adds a page for one spilled pixel. */
const SVG_HEIGHT = PAGE_HEIGHT - MARGIN / 2;
const DECIMALS = 2;
const CSS_WEIGHTS: Record<Weight, number> = { regular: 400, semibold: 600 };
/** An SVG line starts at its right end when it is written right to left. */
const ANCHORS = {
  ltr: { left: 'start', center: 'middle', right: 'end' },
  rtl: { left: 'end', center: 'middle', right: 'start' },
};

/** Without contextual alternates, which would turn a typed "->" into an arrow. */
const TEXT_AS_TYPED = 'font-feature-settings: "calt" 0; white-space: pre';

/**
 * Where the system hints fonts, Chromium rounds each letter to a whole pixel and lines grow by up
 * to 6%. The cure has the opposite effect on WebKit, the one engine that knows -webkit-hyphens.
 */
const TRUE_WIDTHS =
  '@supports not (-webkit-hyphens: none) { text { text-rendering: geometricPrecision } }';

/** A self-contained document that draws the placed pages and decides nothing itself. */
export function renderHtml({ documentTitle, puzzle, answerKey }: Pages, fonts: PrintFonts): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escape(documentTitle)}</title>
<style>
${fontFace('regular', fonts)}
${fontFace('semibold', fonts)}
@page { size: ${PAGE_WIDTH}pt ${PAGE_HEIGHT}pt; margin: 0 }
html, body { margin: 0 }
div + div { break-before: page; page-break-before: always }
svg { display: block; width: 100%; height: auto }
rect { stroke: black }
text { font-family: Inter, sans-serif; ${TEXT_AS_TYPED} }
${TRUE_WIDTHS}
</style>
</head>
<body>
${renderPage(puzzle)}
${renderPage(answerKey)}
</body>
</html>`;
}

/** Nothing waits for fonts before printing, so `swap` keeps a slow load from printing blanks. */
function fontFace(weight: Weight, fonts: PrintFonts) {
  return `@font-face {
  font-family: Inter; font-weight: ${CSS_WEIGHTS[weight]}; font-display: swap;
  src: url(data:font/ttf;base64,${fonts[weight]})
}`;
}

function renderPage(drawing: Drawing) {
  const shapes = drawing.map((shape) =>
    shape.kind === 'box' ? renderBox(shape) : renderLine(shape),
  );
  return `<div><svg viewBox="0 0 ${PAGE_WIDTH} ${SVG_HEIGHT}">\n${shapes.join('\n')}\n</svg></div>`;
}

function renderBox({ x, y, width, height, fill, border }: Box) {
  return element('rect', { x, y, width, height, fill, 'stroke-width': border });
}

function renderLine({ text, font, x, align, baseline, writingDirection }: PlacedLine) {
  const attributes = {
    x,
    y: baseline,
    'font-size': font.size,
    'font-weight': CSS_WEIGHTS[font.weight],
    'text-anchor': ANCHORS[writingDirection][align],
    direction: writingDirection,
  };
  return element('text', attributes, text);
}

function element(tag: string, attributes: Record<string, string | number>, text = '') {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${name}="${typeof value === 'number' ? round(value, DECIMALS) : value}"`,
  );
  return `<${tag} ${pairs.join(' ')}>${escape(text)}</${tag}>`;
}
