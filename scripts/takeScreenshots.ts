// Takes the store screenshots and the README's picture of the page from the exported app.
import { BIRTHDAY, PETS, VOCABULARY } from '../e2e/fixtures/wordLists';
import type { AppDriver } from '../e2e/support/AppDriver';
import { storeLists } from '../e2e/support/storeLists';
import { withExportedApp } from '../e2e/support/withExportedApp';

// The App Store asks for 1290×2796, and Google Play recommends 1080×1920.
const PHONES = {
  'app-store': { viewport: { width: 430, height: 932 }, deviceScaleFactor: 3 },
  'google-play': { viewport: { width: 432, height: 768 }, deviceScaleFactor: 2.5 },
};
const TALL_WINDOW = { viewport: { width: 560, height: 1700 }, deviceScaleFactor: 2 };

async function shootScreens(app: AppDriver, folder: string) {
  const shoot = (name: string) => app.page.screenshot({ path: `${folder}/${name}.png` });
  await app.open();
  await shoot('4-welcome');

  await storeLists(app, [PETS, BIRTHDAY, VOCABULARY]);
  await app.open();
  await app.listRow(BIRTHDAY.title).click();
  await app.makePuzzle();
  await app.tap('Back');
  await shoot('2-editor');
  await app.tap('Back');

  await app.listRow(VOCABULARY.title).click();
  await app.makePuzzle();
  await shoot('1-preview');
  await app.tap('Back', 'Back');
  await shoot('3-puzzles');
}

async function shootPages(app: AppDriver) {
  await storeLists(app, [VOCABULARY]);
  await app.open();
  await app.listRow(VOCABULARY.title).click();
  await app.makePuzzle();
  for (const number of [1, 2]) {
    await app.page
      .getByRole('img', { name: `Page ${number}` })
      .screenshot({ path: `docs/pictures/page-${number}.png` });
  }
}

void withExportedApp(async (newApp) => {
  for (const [store, phone] of Object.entries(PHONES)) {
    await shootScreens(await newApp(phone), `store-assets/screenshots/${store}`);
  }
  await shootPages(await newApp(TALL_WINDOW));
});
