// Draws every icon and store graphic from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

import { chromiumLaunchOptions } from '../dev/server/chromium';

const MARK = readFileSync('assets/mark.svg', 'utf8');

const BACKDROP = `radial-gradient(circle at top right, #c66bff40, transparent 60%),
  linear-gradient(#170733, #0b0318)`;
const GLOW = 'drop-shadow(0 0 3vh #c66bff80)';
const WHITE = 'brightness(0) invert(1)';

// Android masks an adaptive icon down to a circle 61% wide, and the mark's corners must stay in it.
const ADAPTIVE_PERCENT = 44;

const mark = (percentOfHeight: number, filter = 'none') =>
  `<div style="display: grid; width: ${percentOfHeight}vh; filter: ${filter}">${MARK}</div>`;

function interFace(weight: number, name: string) {
  const file = require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  const source = `url(data:font/ttf;base64,${readFileSync(file, 'base64')})`;
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
}

const WORDMARK = `
  <style>${interFace(400, '400Regular')} ${interFace(800, '800ExtraBold')}</style>
  <div style="margin-left: 56px; font: 34px/1.3 Inter; color: #b3a0d6">
    <div style="font: 800 96px/1.3 Inter; letter-spacing: -2px; color: #f4edff">Cluepress</div>
    Your words, your clues.<br />A crossword ready to print.
  </div>`;

const square = (side: number) => ({ width: side, height: side });

const PICTURES = [
  { path: 'assets/icon.png', size: square(1024), body: mark(62, GLOW), background: BACKDROP },
  { path: 'assets/adaptive-icon.png', size: square(1024), body: mark(ADAPTIVE_PERCENT) },
  { path: 'assets/monochrome-icon.png', size: square(1024), body: mark(ADAPTIVE_PERCENT, WHITE) },
  { path: 'assets/splash.png', size: square(512), body: mark(100) },
  { path: 'assets/favicon.png', size: square(48), body: mark(84), background: BACKDROP },
  {
    path: 'store-assets/play-icon.png',
    size: square(512),
    body: mark(62, GLOW),
    background: BACKDROP,
  },
  {
    path: 'store-assets/feature-graphic.png',
    size: { width: 1024, height: 500 },
    body: mark(46, GLOW) + WORDMARK,
    background: BACKDROP,
  },
];

async function buildIcons() {
  const browser = await chromium.launch(chromiumLaunchOptions());
  for (const { path, size, body, background = 'none' } of PICTURES) {
    const page = await browser.newPage({ viewport: size });
    await page.setContent(`<!doctype html>
      <body style="display: flex; align-items: center; justify-content: center;
        height: 100vh; margin: 0; background: ${background}">${body}</body>`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
  await browser.close();
}

void buildIcons();
