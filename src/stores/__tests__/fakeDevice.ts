import { setEntryText } from '@/model/listEdits';
import { entryOf } from '@/model/wordList';

import { createFakeStore } from '../../../dev/fakeStore';
import { createStores } from '../createStores';

/** A phone in memory. Its records and files outlive each `launch()`, as they outlive the app. */
export function createFakeDevice() {
  const records = new Map();
  const files = new Map();
  const foregroundListeners = new Set();
  let isActive = true;
  let lastId = 0;

  const device = {
    records,
    files,
    /** Runs before every write and removal. Throw to fail it, or never settle to hang it. */
    beforeWrite: async (_keyOrPath) => {},
    beforeRead: async (_key) => {},

    setActive(active) {
      isActive = active;
      foregroundListeners.forEach((listener) => listener(active));
    },

    services: (overrides = {}) => ({
      storage: {
        getAllKeys: async () => [...records.keys()],
        getItem: (key) => device.beforeRead(key).then(() => records.get(key) ?? null),
        setItem: (key, value) => device.beforeWrite(key).then(() => records.set(key, value)),
        removeItem: (key) => device.beforeWrite(key).then(() => records.delete(key)),
      },
      pdfFiles: {
        list: async () => [...files.keys()],
        write: (path, html) => device.beforeWrite(path).then(() => files.set(path, html)),
        remove: (path) => device.beforeWrite(path).then(() => files.delete(path)),
      },
      foreground: {
        isActive: () => isActive,
        onChange(listener) {
          foregroundListeners.add(listener);
          return () => foregroundListeners.delete(listener);
        },
      },
      billing: createFakeStore(),
      haptics: { tap() {}, success() {} },
      loadPrintFonts: async () => ({ regular: '', semibold: '' }),
      newId: () => `id-${++lastId}`,
      ...overrides,
    }),

    async launch(overrides) {
      foregroundListeners.clear();
      const stores = createStores(device.services(overrides));
      await stores.start();
      return stores;
    },

    failWrites(pattern = /./) {
      device.beforeWrite = async (keyOrPath) => {
        if (pattern.test(keyOrPath)) throw new Error('No space left on device');
      };
    },

    repair() {
      device.beforeWrite = async () => {};
      device.beforeRead = async () => {};
    },
  };
  return device;
}

/** Types a new list into the stores and returns its id. */
export function typeList(
  app,
  words = ['planet', 'orbit', 'comet'],
  clueFor = (word) => `About ${word}`,
) {
  const id = app.lists.create();
  const entries = words.map((rawWord) =>
    entryOf(app.services.newId(), { rawWord, clue: clueFor(rawWord) }),
  );
  app.lists.edit(id, () => ({ entries }));
  return id;
}

export function editRow({ lists }, listId, position, text) {
  lists.edit(listId, setEntryText(lists.get(listId).entries[position].id, text));
}
