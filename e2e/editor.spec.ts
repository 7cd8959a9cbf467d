import { PETS, VOCABULARY, withPlainClues } from './fixtures/wordLists';
import { expectCrossword } from './support/expectCrossword';
import { readPdf } from './support/readPdf';
import { storeLists } from './support/storeLists';
import { expect, test } from './support/test';

test('twenty words typed without leaving the keyboard end in a two-page PDF', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('New puzzle');
  await app.field('Title').fill(VOCABULARY.title);
  await page.keyboard.press('Enter');
  for (const [index, [word, clue]] of VOCABULARY.rows.entries()) {
    if (index === 1) await app.field('Word 2').click();
    if (index > 1) await app.tap('Add word');
    await expect(app.field(`Word ${index + 1}`)).toBeFocused();
    await page.keyboard.insertText(word);
    await page.keyboard.press('Enter');
    await page.keyboard.insertText(clue);
    await expect(app.field(`Clue ${index + 1}`)).toBeInViewport({ ratio: 1 });
  }

  await app.makePuzzle();
  await expectCrossword((await app.sharePdf()).bytes, VOCABULARY.rows);
});

test('the last clue stays in view as it grows and as a keyboard takes half the screen', async ({
  app,
  page,
}) => {
  await storeLists(app, [VOCABULARY]);
  await app.open();
  await app.listRow(VOCABULARY.title).click();
  await app.field('Clue 20').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.field('Clue 20')).toBeInViewport({ ratio: 1 });

  await page.keyboard.insertText('\none\ntwo\nthree');
  expect((await app.field('Clue 20').boundingBox()).height).toBeGreaterThan(100);
  await expect(app.field('Clue 20')).toBeInViewport({ ratio: 1 });
});

test('a clue typed just before Make Puzzle is in the PDF, and is there after a restart', async ({
  app,
}) => {
  await app.open();
  await app.tap('Load sample');
  await app.field('Clue 1').fill('Typed at the last moment');
  await app.makePuzzle();
  const [puzzle] = await readPdf((await app.sharePdf()).bytes);
  expect(puzzle.text).toContain('Typed at the last moment');

  await app.open();
  await app.listRow('Our Solar System').click();
  await expect(app.field('Clue 1')).toHaveValue('Typed at the last moment');
});

test('dragging a row by its handle reorders the list and keeps its badge', async ({ app }) => {
  await app.open();
  await app.makeNewPuzzle(PETS);
  await app.listRow('Pets').click();
  await app.dragByTouch(app.button('Reorder word 1'), { down: 200 });
  await expect(app.field('Word 1')).toHaveValue('rabbit');
  await app.tap('Back');

  await app.open();
  await expect(app.listRow('Pets')).toContainText('Generated');
  await app.listRow('Pets').click();
  await expect(app.field('Word 2')).toHaveValue('parrot');
});

test('a word that cannot interlock is scrolled to, and its mark clears when it is replaced', async ({
  app,
  page,
}) => {
  await storeLists(app, [{ rows: [...VOCABULARY.rows.slice(1), ...withPlainClues('zzz').rows] }]);
  await app.open();
  await app.listRow('Untitled').click();
  await app.tap('Make Puzzle');
  await expect(app.text('Shares no letter with the other words')).toBeInViewport();
  await expect(app.text('The list is full, so try replacing the marked words.')).toBeVisible();

  await app.field('Word 20').fill('sneeze');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a swipe that is called off leaves the list, which opens again on a tap', async ({ app }) => {
  await storeLists(app, [PETS]);
  await app.open();
  await app.dragByTouch(app.listRow('Pets'), { right: -150 });
  await app.tap('Cancel');
  await app.listRow('Pets').click();
  await expect(app.field('Word 1')).toHaveValue('parrot');
});
