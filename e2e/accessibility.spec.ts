import axe from 'axe-core';

import { PETS } from './fixtures/wordLists';
import { doubleTextSize, layoutFaults } from './support/pageChecks';
import { storeLists } from './support/storeLists';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

async function seriousViolations() {
  const { violations } = await window.axe.run();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: nothing clips on a small phone, and axe finds nothing serious`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(axe.source);
    await tour(app, async (state, sign) => {
      await expect(app.text(sign)).toBeVisible();
      expect.soft(await page.evaluate(layoutFaults), state).toEqual([]);
      expect.soft(await page.evaluate(seriousViolations), state).toEqual([]);
    });
  });

  test(`${name}: nothing clips with text at 200%`, async ({ app, page }) => {
    await tour(app, async (state, sign) => {
      await expect(app.text(sign)).toBeVisible();
      await page.evaluate(doubleTextSize);
      expect.soft(await page.evaluate(layoutFaults), state).toEqual([]);
    });
  });
}

test('a dialog holds the focus, and closes on Escape as on Android’s Back', async ({
  app,
  page,
}) => {
  await storeLists(app, [PETS]);
  await app.open();
  await app.listRow('Pets').click();
  await app.tap('Load sample');
  const dialog = page.getByRole('dialog', { name: 'Replace current words?' });
  for (let presses = 0; presses < 5; presses++) {
    await expect(dialog.locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(app.field('Word 1')).toHaveValue('parrot');
});
