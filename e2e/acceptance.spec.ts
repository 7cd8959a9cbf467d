import { SAMPLE_ENTRIES } from '@/model/sample';

import { BIRTHDAY, OVERFLOWING, PETS, VOCABULARY, withPlainClues } from './fixtures/wordLists';
import { expectCrossword } from './support/expectCrossword';
import { storeLists } from './support/storeLists';
import { expect, test } from './support/test';

test('1. Empty start', async ({ app }) => {
  await app.open();
  await expect(app.text('No puzzles yet')).toBeVisible();
  await expect(app.button('New puzzle')).toBeEnabled();
  await expect(app.button('Load sample')).toBeEnabled();
  await expect(app.text('3 of 3 free puzzles left')).toBeVisible();
});

test('2. Word cleaning', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await app.tap('New puzzle');
  await app.field('Word 1').pressSequentially('Ice-cream!');
  await page.clock.runFor(2000);

  await expect(page.getByRole('img', { name: 'ICECREAM' })).toHaveText('ICECREAM');
  await expect(app.field('Word 1')).toHaveValue('Ice-cream!');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('3. Count limit', async ({ app, page }) => {
  await storeLists(app, [VOCABULARY]);
  await app.open();
  await app.listRow(VOCABULARY.title).click();

  await expect(app.button('Add word')).toBeDisabled();
  await app.button('Add word').click({ force: true });
  await expect(page.getByRole('textbox', { name: /^Word/ })).toHaveCount(20);
});

test('4. Short word', async ({ app }) => {
  await app.open();
  await app.typeNewList(withPlainClues('A', 'banana'));
  await expect(app.text('Words need 2–15 letters')).toBeVisible();
  await expect(app.button('Make Puzzle')).toBeDisabled();
  await expect(app.text('Fix 1 row to make the puzzle')).toBeVisible();
});

test('5. Successful generation', async ({ app, page }) => {
  await app.open();
  await app.tap('Load sample');
  await app.makePuzzle();
  await expect(page.getByRole('img', { name: /^Page \d$/ })).toHaveCount(2);

  const { name, bytes } = await app.sharePdf();
  expect(name).toBe('Our Solar System.pdf');
  await expectCrossword(
    bytes,
    SAMPLE_ENTRIES.map(({ rawWord, clue }) => [rawWord, clue]),
  );
});

test('6. No interlock', async ({ app }) => {
  await app.open();
  await app.typeNewList(withPlainClues('BOX', 'CUP'));
  await app.tap('Make Puzzle');
  await expect(
    app.text("These words can't all interlock. Add words that share letters with: BOX, CUP"),
  ).toBeVisible();
  await expect(app.text('Shares no letter with the other words')).toHaveCount(2);

  await app.tap('Back');
  await expect(app.text('3 of 3 free puzzles left')).toBeVisible();
});

test('7. Clue overflow', async ({ app }) => {
  await storeLists(app, [OVERFLOWING]);
  await app.open();
  await app.listRow('Untitled').click();
  await app.tap('Make Puzzle');

  await expect(app.text("Clues don't fit on one page — shorten some clues")).toBeVisible();
  await expect(app.text(/^Prints on \d lines$/).first()).toBeInViewport();
  expect(await app.savedPdfs()).toEqual([]);
  await app.tap('Back');
  await expect(app.text('3 of 3 free puzzles left')).toBeVisible();
});

test('8. Quota', async ({ app }) => {
  await app.open();
  for (const title of ['First', 'Second', 'Third']) await app.makeNewPuzzle({ ...PETS, title });
  await app.open();
  await expect(app.text('0 of 3 free puzzles left')).toBeVisible();

  await app.typeNewList(PETS);
  await expect(app.text('No free puzzles left. This one needs the unlock.')).toBeVisible();
  await app.tap('Make Puzzle');
  await expect(app.text(/^You’ve used your 3 free puzzles/)).toBeVisible();
  await app.tap('Close', 'Back');

  const before = await app.savedPdfs();
  await app.listRow('First').click();
  await app.makePuzzle();
  await app.tap('Regenerate');
  await expect.poll(app.savedPdfs).not.toEqual(expect.arrayContaining(before));
  expect(await app.savedPdfs()).toHaveLength(3);
  await expect(app.text('Page 1 of 2')).toBeVisible();
});

test('9. Purchase', async ({ app }) => {
  await storeLists(app, [PETS], { puzzlesUsed: 3 });
  await app.open();
  await app.listRow('Pets').click();
  await app.tap('Make Puzzle');
  await expect(app.text('$4.99')).toBeVisible();
  await expect(app.text('No subscription, no ads')).toBeVisible();

  await app.tap('Buy');
  await expect(app.text('Page 1 of 2')).toBeVisible();
  await app.tap('Edit words', 'Back');
  await expect(app.listRow('Pets')).toContainText('Generated');
  await expect(app.text(/free puzzles left/)).toHaveCount(0);

  await app.open();
  await app.tap('Settings');
  await expect(app.text('Unlocked')).toBeVisible();
});

test('10. Stale status', async ({ app }) => {
  await app.open();
  await app.makeNewPuzzle(PETS);
  await expect(app.listRow('Pets')).toContainText('Generated');

  await app.listRow('Pets').click();
  await app.field('Clue 1').fill('It talks back');
  await app.tap('Back');
  await expect(app.listRow('Pets')).not.toContainText('Generated');

  await app.listRow('Pets').click();
  await app.makePuzzle();
  await app.tap('Back', 'Back');
  await expect(app.listRow('Pets')).toContainText('Generated');
});

test('11. Offline', async ({ app, page }) => {
  await storeLists(app, [BIRTHDAY]);
  await app.open('product=offline&buy=offline&restore=offline');
  await app.listRow(BIRTHDAY.title).click();
  await app.makePuzzle();
  const { bytes } = await app.sharePdf();
  await expectCrossword(bytes, BIRTHDAY.rows);

  await app.tap('Print');
  const printedSize = await page
    .getByTitle('PDF to print')
    .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  expect(printedSize).toBe(bytes.length);

  await app.tap('Back', 'Back', 'Settings', 'Restore purchase');
  await expect(app.text("Can't reach the store. Try again when online.")).toBeVisible();
});

test('12. Delete', async ({ app, page }) => {
  await app.open();
  await app.makeNewPuzzle(PETS);
  expect(await app.savedPdfs()).toHaveLength(1);

  await app.dragByTouch(app.listRow('Pets'), { right: -150 });
  await expect(page.getByRole('dialog')).toContainText('You won’t get the free puzzle back');
  await app.tap('Delete');

  await expect(app.text('No puzzles yet')).toBeVisible();
  await expect(app.text('2 of 3 free puzzles left')).toBeVisible();
  await expect.poll(app.savedPdfs).toEqual([]);
  expect(await app.storedKeys()).toEqual(['appState']);
});
