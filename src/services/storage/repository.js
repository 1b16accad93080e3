import { COLLECTION_NAMES } from '../../domain/scheduleSchema.js';
import {
  decodeCollection,
  decodeSettings,
  encodeCollection,
  encodeSettings,
} from './collectionCodec.js';
import { saveCorruptCopy } from './corruptCopies.js';
import { createTaskQueue } from './taskQueue.js';
import { createTransactionalStore } from './transactionalStore.js';

const STORED_NAMES = [...COLLECTION_NAMES, 'settings'];

export function getStorageKey(name) {
  return `twelves.${name}`;
}

function selectValue(data, name) {
  return name === 'settings' ? data.settings : data.schedule[name];
}

/** Returns the `[key, text]` storage entries of the collections `names` of `data`. */
export function encodeEntries(data, names = STORED_NAMES) {
  return names.map((name) => {
    const value = selectValue(data, name);
    const text = name === 'settings' ? encodeSettings(value) : encodeCollection(name, value);
    return [getStorageKey(name), text];
  });
}

/** Loads and saves the app's data, `{ schedule, settings }`. Operations run one at a time. */
export function createRepository(storage, defaultSettings) {
  const store = createTransactionalStore(storage, STORED_NAMES.map(getStorageKey));
  const enqueue = createTaskQueue();
  let currentData = null;
  /** `{ name, text }` of each corrupt value that is still under its own key. */
  let corruptValues = [];

  async function readData() {
    const texts = await store.readAll();
    // Every value is decoded before any write, so that a newer version leaves storage untouched.
    const results = STORED_NAMES.map((name) => {
      const text = texts.get(getStorageKey(name));
      const decoded =
        name === 'settings' ? decodeSettings(text, defaultSettings) : decodeCollection(name, text);
      return { name, text, ...decoded };
    });
    const { settings, ...schedule } = Object.fromEntries(
      results.map(({ name, value }) => [name, value]),
    );
    currentData = { schedule, settings };
    corruptValues = results.filter((result) => result.isCorrupt);
    const corruptionReports = corruptValues.map(({ name, lostRecordCount }) => ({
      collectionName: name,
      lostRecordCount,
    }));

    try {
      await writeData(currentData);
    } catch {
      // The valid data is usable meanwhile; the next save moves the corrupt values aside first.
    }
    return { data: currentData, corruptionReports };
  }

  async function writeData(nextData) {
    const changedNames = STORED_NAMES.filter(
      (name) =>
        selectValue(nextData, name) !== selectValue(currentData, name) ||
        corruptValues.some((corruptValue) => corruptValue.name === name),
    );
    const entries = encodeEntries(nextData, changedNames);
    for (const { name, text } of corruptValues) {
      await saveCorruptCopy(storage, getStorageKey(name), text);
    }
    await store.write(entries);
    corruptValues = [];
    currentData = nextData;
  }

  return {
    /**
     * Resolves to `{ data, corruptionReports }` and moves corrupt values aside. Rejects, without
     * writing, when a read throws or the data has a newer version.
     */
    loadData: () => enqueue(readData),

    /**
     * Persists `transform(latestData)` atomically and resolves to `{ before, after }`. On rejection
     * the data is unchanged.
     */
    updateData: (transform) =>
      enqueue(async () => {
        if (currentData === null) throw new Error('updateData requires a successful loadData');
        const before = currentData;
        await writeData(transform(before));
        return { before, after: currentData };
      }),
  };
}
