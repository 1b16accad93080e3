/** An in-memory AsyncStorage. Set `shouldFailWrites` or `shouldFailReads` to make calls reject. */
export function createFakeStorage(initialEntries = []) {
  const values = new Map(initialEntries);

  function createOperation(failureSwitch, operation) {
    return async (...parameters) => {
      if (storage[failureSwitch]) throw new Error(`Fake storage failure: ${failureSwitch} is set`);
      return operation(...parameters);
    };
  }
  const createRead = (operation) => createOperation('shouldFailReads', operation);
  const createWrite = (operation) => createOperation('shouldFailWrites', operation);

  const storage = {
    values,
    shouldFailReads: false,
    shouldFailWrites: false,
    getItem: createRead((key) => values.get(key) ?? null),
    getAllKeys: createRead(() => [...values.keys()]),
    multiSet: createWrite((entries) => entries.forEach(([key, value]) => values.set(key, value))),
    multiRemove: createWrite((keys) => keys.forEach((key) => values.delete(key))),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}
