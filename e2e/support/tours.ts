import type { Page } from 'playwright-core';

import { BIRTHDAY, OVERFLOWING, PETS, VOCABULARY, withPlainClues } from '../fixtures/wordLists';
import type { AppDriver } from './AppDriver';
import { storeLists } from './storeLists';

/** Called in each state once `sign`, a text of that state, is on screen. */
type Look = (state: string, sign: string | RegExp) => Promise<void>;

const fillStorage = (page: Page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.removeItem = () => {
      throw new Error('Disk full');
    };
  });

/** Between them, these walk through every state of every screen. */
export const TOURS: Record<string, (app: AppDriver, look: Look) => Promise<void>> = {
  async 'a first list'(app, look) {
    await app.open();
    await look('empty home', 'No puzzles yet');
    await app.tap('New puzzle');
    await look('new list', 'Use 2 to 20 words');
    await app.tap('Back');
    await app.typeNewList({
      title: 'A title that has grown far too long to stand at the top of any page',
      rows: [
        ['H2O', ''],
        ['Congratulations, graduates', 'Too long a word'],
        ['spare', 'Deleted'],
      ],
    });
    await app.tap('Delete word 3');
    await look('undo', 'Deleted SPARE');
    await app.tap('Undo');
    await app.field('Title').click();
    await look('errors', 'Words need 2–15 letters');
    await app.tap('Load sample');
    await look('replace', 'Replace current words?');
  },

  async 'making puzzles'(app, look) {
    await storeLists(app, [
      { ...withPlainClues('Dad', 'Mom', 'Love'), title: 'Family' },
      { ...withPlainClues('planet', 'pig'), title: 'Pair' },
      OVERFLOWING,
      VOCABULARY,
    ]);
    await app.open();
    await app.listRow('Family').click();
    await app.tap('Make Puzzle');
    await look('no interlock', /^These words/);
    await app.tap('Back');
    await app.listRow('Untitled').click();
    await app.tap('Make Puzzle');
    await look('overflow', /^Clues don't fit/);
    await app.tap('Back');
    await app.listRow('Pair').click();
    await app.makePuzzle();
    await look('preview', 'Page 1 of 2');
    await app.tap('Regenerate');
    await look('no other grid', /^No other layout/);
    await app.tap('Back', 'Back');
    await look('lists', 'Generated');
    await app.dragByTouch(app.listRow('Pair'), { right: -130 });
    await look('delete', 'Delete “Pair”?');
    await app.tap('Cancel');

    // A printer that never answers keeps the dialog up for as long as the look takes.
    await app.page.route('**/__dev/pdf', () => {});
    await app.listRow(VOCABULARY.title).click();
    await app.tap('Make Puzzle');
    await look('making', 'Cancel');
  },

  async 'the unlock'(app, look) {
    await app.page.clock.install();
    await app.open(
      'product=offline,success&productDelay=9000&buy=refused,pending&buyDelay=9000&restore=notOwned,owned',
    );
    const letStoreAnswer = () => app.page.clock.runFor(9000);
    await app.tap('Settings');
    await look('settings', 'Free version');
    await app.tap('Restore purchase');
    await look('nothing to restore', 'No purchase to restore');
    await app.tap('Unlock unlimited puzzles');
    await look('price loading', 'Getting the price…');
    await letStoreAnswer();
    await look('price unavailable', 'Try again');
    await app.tap('Try again');
    await letStoreAnswer();
    await look('price', '$4.99');
    await app.tap('Buy');
    await letStoreAnswer();
    await look('refused', 'The store refused the purchase');
    await app.tap('Buy');
    await look('buying', 'Waiting for the store…');
    await letStoreAnswer();
    await look('pending', 'Waiting for approval');
    await app.tap('Restore purchase');
    await look('thanks', 'You’re unlocked');
    await look('unlocked', 'Unlocked');
  },

  async 'storage trouble'(app, look) {
    await storeLists(app, [PETS, BIRTHDAY]);
    await app.page.addInitScript(() => localStorage.setItem('list/damaged', '{'));
    await app.open();
    await look('unreadable list', "Couldn't read 1 saved puzzle");
    await fillStorage(app.page);
    await app.dragByTouch(app.listRow('Pets'), { right: -130 });
    await app.tap('Delete');
    await look('delete failed', "Couldn't delete the puzzle");
    await app.listRow(BIRTHDAY.title).click();
    await app.tap('Make Puzzle');
    await look('PDF failed', "Couldn't save the PDF");
    await app.field('Word 1').fill('cake');
    await look('save failed', 'Not saved');

    await app.page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('Storage is locked');
      };
    });
    await app.page.reload();
    await look('start failed', "Couldn't open your puzzles");
  },
};
