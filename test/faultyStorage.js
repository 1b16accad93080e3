/**
 * Models AsyncStorage on iOS, the weaker platform: writes go key by key to a memory cache and then
 * to `disk`, a failed write stays in the cache, and the next successful one persists the whole
 * cache.
 *
 * Key writes are numbered from 0. Those in `failingWrites` fail, and so do all from `fatalWrite`
 * on.
 */
export function createFaultyStorage(initialEntries, { failingWrites = [], fatalWrite = Infinity }) {
  const cache = new Map(initialEntries);
  let writeCount = 0;

  function writeKey(updateCache) {
    const writeIndex = writeCount;
    writeCount += 1;
    updateCache();
    if (writeIndex >= fatalWrite || failingWrites.includes(writeIndex)) {
      throw new Error(`Injected failure at write ${writeIndex}`);
    }
    storage.disk = new Map(cache);
  }

  const storage = {
    disk: new Map(initialEntries),
    getItem: async (key) => cache.get(key) ?? null,
    multiSet: async (entries) =>
      entries.forEach(([key, value]) => writeKey(() => cache.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => writeKey(() => cache.delete(key))),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}
