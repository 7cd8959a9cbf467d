// Prints the page through Chromium and reads the PDF back. The numbers here are the product's
// promises, written out again so that a changed constant in the page's code cannot move them.
import { readFileSync } from 'node:fs';

import { expect, test, type Browser } from '@playwright/test';

import { squaresOf, type Grid } from '@/model/grid';
import { gridFor } from '@/page/__tests__/lists';
import { measureSheet } from '@/page/measureSheet';
import { placePages } from '@/page/placePages';
import { renderHtml } from '@/page/renderHtml';

import { chromiumLaunchOptions } from '../dev/server/chromium';
import { printToPdf } from '../dev/server/printToPdf';
import { PRINTED_CASES, type PrintedCase } from './fixtures/printedCases';
import { readPdf, type PdfItem, type PdfPage } from './support/readPdf';

const interFile = (weight: string) =>
  readFileSync(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`), 'base64');

const FONTS = { regular: interFile('400Regular'), semibold: interFile('600SemiBold') };
const COLUMNS = { across: { left: 36, right: 297 }, down: { left: 315, right: 576 } };
/** Chromium sets type up to a hundredth of a point off. */
const ROUNDING = 0.01;

const withoutSpaces = (text: string) => text.replace(/\s/g, '');
const textOf = (items: { text: string }[]) => withoutSpaces(items.map(({ text }) => text).join(''));
const rightOf = ({ x, width }: PdfItem) => x + width;
const sized = (size: number) => (item: PdfItem) => Math.abs(item.size - size) < ROUNDING;

function itemsBelow(label: string, { items }: PdfPage) {
  const { y } = items.find(({ text }) => text === label)!;
  return items.filter((item) => item.y > y);
}

function clueItems(page: PdfPage, direction: string) {
  return itemsBelow('Across', page).filter(({ x }) => (x < 306 ? 'across' : 'down') === direction);
}

function typedClues({ entries }: PrintedCase, grid: Grid, direction: string) {
  const clues = grid.placements
    .filter((placement) => placement.direction === direction)
    .sort((a, b) => a.number - b.number)
    .map(({ number, word }) => number + entries.find((entry) => entry.word === word)!.clue);
  return withoutSpaces(clues.join(''));
}

async function print(browser: Browser, list: PrintedCase) {
  const grid = list.grid ?? (await gridFor(list));
  const placed = placePages(measureSheet(list), grid);
  const html = renderHtml(placed, FONTS);
  const pdf = await printToPdf(browser, html);
  const pages = await readPdf(pdf);
  return { grid, placed, html, pdf, pages, puzzle: pages[0], answerKey: pages[1] };
}

// Full hinting is the system setting that bends letter widths most.
const env = { ...process.env, FONTCONFIG_FILE: require.resolve('./fixtures/fullHinting.conf') };
test.use({ launchOptions: { ...chromiumLaunchOptions(), env } });

for (const [name, list] of Object.entries(PRINTED_CASES)) {
  test.describe(`Printing ${name}`, () => {
    test.describe.configure({ mode: 'default' });

    let printed: Awaited<ReturnType<typeof print>>;
    test.beforeAll(async ({ browser }) => {
      printed = await print(browser, list);
    });

    test('gives two US Letter pages in Inter, in under 200 KB', () => {
      const letter = { width: 612, height: 792 };
      expect(printed.pages).toMatchObject([letter, letter]);
      expect(printed.pdf.includes('+Inter-Regular')).toBe(true);
      expect(printed.pdf.includes('+Inter-SemiBold')).toBe(true);
      expect(printed.pdf.length).toBeLessThan(200_000);
    });

    test('keeps text inside the margins and out of the gutter', () => {
      const items = printed.pages.flatMap((page) => page.items);
      const outside =
        ({ left, right }: { left: number; right: number }) =>
        (item: PdfItem) =>
          item.x < left - ROUNDING || rightOf(item) > right;

      expect(items.filter(outside({ left: 36, right: 576 }))).toEqual([]);
      expect(items.filter(({ y, size }) => y - size * 0.75 < 36 || y + size * 0.25 > 756)).toEqual(
        [],
      );
      for (const [direction, column] of Object.entries(COLUMNS)) {
        expect(clueItems(printed.puzzle, direction).filter(outside(column))).toEqual([]);
      }
    });

    test('measures no line more than 2% under its printed width', () => {
      const lines = printed.placed.puzzle
        .filter((shape) => shape.kind === 'line')
        .filter(({ text, font, align }) => text && font.size >= 11 && align !== 'right');
      expect(lines.length).toBeGreaterThan(list.entries.length);

      for (const { text, x, align, baseline, width } of lines) {
        const items = printed.puzzle.items
          .filter(({ y }) => Math.abs(y - baseline) < 1)
          .filter((item) => align === 'center' || (item.x > x - 3 && item.x < x + 255));
        const printedWidth = Math.max(...items.map(rightOf)) - Math.min(...items.map((i) => i.x));

        if (!list.needsSystemFonts) expect(textOf(items)).toBe(withoutSpaces(text));
        expect(width, text).toBeGreaterThan(printedWidth * 0.98);
      }
    });

    test('puts only numbers in the squares of page 1, and the answers on page 2', () => {
      const { grid, puzzle, answerKey } = printed;
      const numbers = [...new Set(grid.placements.map(({ number }) => number))].sort(
        (a, b) => a - b,
      );
      const letters = squaresOf(grid)
        .sort((a, b) => a.row - b.row || a.col - b.col)
        .map(({ letter }) => letter);
      const heading = puzzle.items.find(({ text }) => text === 'Across')!;
      const aboveClues = puzzle.items.filter((item) => item.y < heading.y && !sized(20)(item));

      expect(textOf(aboveClues)).toBe(numbers.join(''));
      expect(textOf(itemsBelow('Answer Key', answerKey))).toBe([...numbers, ...letters].join(''));
    });

    if (list.needsSystemFonts) {
      test('hands the web view the title and every clue as typed', async ({ page }) => {
        await page.setContent(printed.html);
        const text = withoutSpaces((await page.locator('svg').first().textContent())!);

        expect(text).toContain(withoutSpaces(list.title!));
        expect(text).toContain(`Across${typedClues(list, printed.grid, 'across')}`);
        expect(text).toContain(`Down${typedClues(list, printed.grid, 'down')}`);
      });
    } else {
      test('prints the title at 20 pt and every clue at 11 pt, as typed', () => {
        for (const { items } of printed.pages) {
          expect(textOf(items.filter(sized(20)))).toBe(withoutSpaces(list.title ?? ''));
        }
        for (const direction of Object.keys(COLUMNS)) {
          const items = clueItems(printed.puzzle, direction).filter(sized(11));
          expect(textOf(items)).toBe(typedClues(list, printed.grid, direction));
        }
      });
    }
  });
}

test('each line of a long title is centred', async ({ browser }) => {
  const { puzzle } = await print(browser, PRINTED_CASES['a 60-character title in capitals']);
  const centres = puzzle.items.filter(sized(20)).map(({ x, width }) => Math.round(x + width / 2));

  expect(centres).toEqual([306, 306]);
});

test('squares print at 28 pt, or smaller to keep within 55% of the page', async ({ browser }) => {
  const rowHeightOf = async (name: string) => {
    const { grid, answerKey } = await print(browser, PRINTED_CASES[name]);
    const letters = itemsBelow('Answer Key', answerKey).filter(({ text }) => /[A-Z]/.test(text));
    return (letters.at(-1)!.y - letters[0].y) / (grid.rows - 1);
  };
  const rowOfTallGrid = await rowHeightOf('a grid of 25 rows and 25 columns');

  expect(await rowHeightOf('two words without a title')).toBeCloseTo(28, 1);
  expect(rowOfTallGrid).toBeGreaterThan(17);
  expect(rowOfTallGrid * 25).toBeLessThan(0.55 * 792);
});

test('typed indents and blank lines keep their room', async ({ browser }) => {
  const { puzzle } = await print(browser, PRINTED_CASES['line breaks and spacing']);
  const [first, second, indented] = ['First verse', 'Second verse', 'indented'].map((line) =>
    puzzle.items.find(({ text }) => text.trim() === line)!,
  );

  expect(second.y - first.y).toBeCloseTo(2 * 13.5, 1);
  expect(indented.x - second.x).toBeGreaterThan(10);
});

test('the PDF takes the title of the puzzle, and its HTML loads nothing', async ({
  browser,
  page,
}) => {
  const { html, pdf } = await print(browser, PRINTED_CASES['text that looks like markup']);
  const requests: string[] = [];
  await page.route('**', (route) => {
    requests.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: html });
  });
  // Served from an address, so that a relative URL would be asked for too.
  await page.goto('http://localhost/puzzle');

  expect(requests).toEqual(['http://localhost/puzzle']);
  await expect(page.locator('script, img, b')).toHaveCount(0);
  expect(pdf.includes('/Title (</title></style> & <Friends>)')).toBe(true);
});
