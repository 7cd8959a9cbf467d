import { PETS } from './fixtures/wordLists';
import { storeLists } from './support/storeLists';
import { expect, test } from './support/test';

const OFFLINE = "Can't reach the store. Try again when online.";

async function reachUnlock(app, storeScript) {
  await storeLists(app, [PETS], { puzzlesUsed: 3 });
  await app.open(storeScript);
  await app.listRow('Pets').click();
  await app.tap('Make Puzzle');
}

test('cancelling the purchase returns to the Editor, still locked', async ({ app }) => {
  await reachUnlock(app, 'buy=cancelled');
  await app.tap('Buy');
  await expect(app.text('No free puzzles left. This one needs the unlock.')).toBeVisible();
  expect(await app.savedPdfs()).toEqual([]);
});

test('an offline, a refused and a pending purchase each say so and stay locked', async ({
  app,
}) => {
  await reachUnlock(app, 'buy=offline,refused,pending');
  for (const message of [OFFLINE, 'The store refused the purchase', 'Waiting for approval']) {
    await app.tap('Buy');
    await expect(app.text(message)).toBeVisible();
  }
  await app.tap('Close', 'Back');
  await expect(app.text('0 of 3 free puzzles left')).toBeVisible();

  await test.step('an approval given while the app was closed unlocks it', async () => {
    await app.open('ownership=owned');
    await app.tap('Settings');
    await expect(app.text('Unlocked')).toBeVisible();
  });
});

test('a store that takes over ten seconds is called unreachable, and its late success unlocks', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await reachUnlock(app, 'buyDelay=120000');
  await app.tap('Buy');
  await expect(app.button('Waiting for the store…')).toBeDisabled();

  await page.clock.fastForward(10_000);
  await expect(app.text(OFFLINE)).toBeVisible();
  await page.clock.fastForward(110_000);
  await expect(app.text('Page 1 of 2')).toBeVisible();
});

test('without a price Buy is disabled, until a retry gets one', async ({ app }) => {
  await reachUnlock(app, 'product=offline,success');
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.button('Buy')).toBeDisabled();

  await app.tap('Try again');
  await expect(app.text('$4.99')).toBeVisible();
  await expect(app.button('Buy')).toBeEnabled();
});

test('Restore purchase says when it finds nothing, and makes the puzzle when it finds the unlock', async ({
  app,
}) => {
  await reachUnlock(app, 'restore=notOwned,owned');
  await app.tap('Restore purchase');
  await expect(app.text('No purchase to restore')).toBeVisible();
  await app.tap('Restore purchase');
  await expect(app.text('Page 1 of 2')).toBeVisible();
});

test('Unlock opened from Settings tells the true count and returns there', async ({ app }) => {
  await app.open();
  await app.tap('Settings', 'Unlock unlimited puzzles');
  await expect(app.text(/^You have 3 free puzzles left/)).toBeVisible();
  await app.tap('Buy');
  await expect(app.text('Unlocked')).toBeVisible();
  await expect(app.text('Everything stays on this device')).toBeVisible();
});

test('Settings restores a purchase', async ({ app }) => {
  await app.open();
  await app.tap('Settings', 'Restore purchase');
  await expect(app.text('Purchase restored')).toBeVisible();
  await expect(app.button('Unlock unlimited puzzles')).toHaveCount(0);
});
