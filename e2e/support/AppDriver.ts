import { readFile } from 'node:fs/promises';

import type { Locator, Page } from 'playwright-core';

import type { TypedList } from '../fixtures/wordLists';

const GESTURE_STEPS = 20;

/** Uses the app in a browser as a person would. Tests, benchmarks and screenshots share it. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  /** @param storeScript What the fake store will answer, such as `buy=offline`. */
  async open(storeScript = '') {
    // The first visit waits for a cold bundle.
    await this.page.goto(`/?${storeScript}`, { timeout: 0 });
    await this.button('New puzzle').waitFor();
  }

  button = (name: string) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  listRow = (title: string) => this.page.getByRole('button').filter({ hasText: title });
  /** Earlier screens stay in the document, hidden. */
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });

  async tap(...names: string[]) {
    for (const name of names) await this.button(name).click();
  }

  async typeNewList({ title = '', rows }: TypedList) {
    await this.tap('New puzzle');
    await this.field('Title').fill(title);
    for (const [index, [word, clue]] of rows.entries()) {
      if (index >= 2) await this.tap('Add word');
      await this.field(`Word ${index + 1}`).fill(word);
      await this.field(`Clue ${index + 1}`).fill(clue);
    }
  }

  async makePuzzle() {
    await this.tap('Make Puzzle');
    await this.text('Page 1 of 2').waitFor();
  }

  /** From the home screen and back to it. */
  async makeNewPuzzle(list: TypedList) {
    await this.typeNewList(list);
    await this.makePuzzle();
    await this.tap('Back', 'Back');
  }

  async sharePdf() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap('Share / Save'),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** The names in the stand-in for the documents folder. */
  savedPdfs = () =>
    this.page.evaluate(async () =>
      Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    );

  storedKeys = () => this.page.evaluate(() => Object.keys(localStorage));

  async dragByTouch(target: Locator, { right = 0, down = 0 }) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    const cdp = await this.page.context().newCDPSession(this.page);
    const touch = (type: 'touchStart' | 'touchMove', share: number) =>
      cdp.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width / 2 + right * share, y: y + height / 2 + down * share }],
      });

    await touch('touchStart', 0);
    for (let step = 1; step <= GESTURE_STEPS; step++) {
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
      await touch('touchMove', step / GESTURE_STEPS);
    }
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
