import { readPdf } from './support/readPdf';
import { expect, test } from './support/test';

const answerKey = async (app) => (await readPdf((await app.sharePdf()).bytes))[1].items;

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Load sample');
});

test('the page indicator follows scrolling', async ({ app, page }) => {
  await app.makePuzzle();
  await page.getByRole('img', { name: 'Page 1' }).hover();
  await page.mouse.wheel(0, 1000);
  await expect(app.text('Page 2 of 2')).toBeVisible();
});

test('fixing a typo after printing leaves the grid as it was handed out', async ({ app }) => {
  await app.makePuzzle();
  const [first] = await app.savedPdfs();
  await app.tap('Regenerate');
  await expect.poll(app.savedPdfs).not.toContain(first);
  const handedOut = await answerKey(app);

  await app.tap('Edit words');
  await app.field('Clue 1').fill('Mars is one');
  await app.makePuzzle();
  expect(await answerKey(app)).toEqual(handedOut);
});

test('a PDF that cannot be written costs nothing, and Try again saves it', async ({
  app,
  page,
}) => {
  const repair = await page.evaluateHandle(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('Disk full'));
    return () => Object.assign(FileSystemFileHandle.prototype, { createWritable });
  });
  await app.tap('Make Puzzle');
  await expect(app.text("Couldn't save the PDF")).toBeVisible();
  expect(await app.savedPdfs()).toEqual([]);
  expect(await app.storedKeys()).not.toContain('appState');

  await repair.evaluate((run) => void run());
  await app.tap('Try again');
  await expect(app.text('Page 1 of 2')).toBeVisible();
  expect(await app.savedPdfs()).toHaveLength(1);
});
