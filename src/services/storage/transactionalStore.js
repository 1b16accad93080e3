const COMMIT_MARKER_KEY = 'twelves.commit';

function getStagingKey(key) {
  return `${key}.staged`;
}

/**
 * Adds all-or-nothing writes over `keys` to an AsyncStorage-like `storage`, whose `multiSet` is
 * not atomic on iOS. Calls must not overlap, and `readAll` comes first.
 *
 * A write of several keys puts each value under a staging key, then sets the commit marker, then
 * copies the values into place. While the marker exists, staged values take precedence. Staging
 * each value separately keeps it under Android's limit on the size of one value.
 */
export function createTransactionalStore(storage, keys) {
  const stagingKeys = keys.map(getStagingKey);
  let committedValues = new Map();
  /** An idempotent step that an interrupted write left to do before the next write. */
  let pendingCleanup = null;

  /** Returns a Map from each key to its committed value, or null. Writes nothing. */
  async function readAll() {
    const [marker, entries] = await Promise.all([
      storage.getItem(COMMIT_MARKER_KEY),
      readEntries((key) => key),
    ]);
    const stagedEntries =
      marker === null
        ? []
        : (await readEntries(getStagingKey)).filter(([, value]) => value !== null);

    committedValues = new Map([...entries, ...stagedEntries]);
    pendingCleanup = marker === null ? null : () => applyStagedEntries(stagedEntries);
    return new Map(committedValues);
  }

  function readEntries(getStorageKey) {
    return Promise.all(keys.map(async (key) => [key, await storage.getItem(getStorageKey(key))]));
  }

  /** Writes `[key, value]` entries. Resolves once all are durable; on rejection none applies. */
  async function write(entries) {
    await runPendingCleanup();
    if (entries.length === 1) await writeSingleEntry(entries[0]);
    if (entries.length > 1) await writeTransaction(entries);
    for (const [key, value] of entries) committedValues.set(key, value);
  }

  async function writeSingleEntry([key, value]) {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      // iOS keeps a rejected value in memory and would persist it with the next write.
      await scheduleCleanup(() => restoreCommittedValue(key));
      throw error;
    }
  }

  async function writeTransaction(entries) {
    try {
      // A process killed before its commit marker leaves staged values that must not be applied.
      await storage.multiRemove(stagingKeys);
      await storage.multiSet(entries.map(([key, value]) => [getStagingKey(key), value]));
      await storage.setItem(COMMIT_MARKER_KEY, '1');
    } catch (error) {
      await scheduleCleanup(removeStagedEntries);
      throw error;
    }
    await scheduleCleanup(() => applyStagedEntries(entries));
  }

  function restoreCommittedValue(key) {
    const value = committedValues.get(key);
    return value === null ? storage.removeItem(key) : storage.setItem(key, value);
  }

  async function applyStagedEntries(entries) {
    if (entries.length > 0) await storage.multiSet(entries);
    await removeStagedEntries();
  }

  async function removeStagedEntries() {
    await storage.removeItem(COMMIT_MARKER_KEY);
    await storage.multiRemove(stagingKeys);
  }

  async function runPendingCleanup() {
    await pendingCleanup?.();
    pendingCleanup = null;
  }

  async function scheduleCleanup(cleanup) {
    pendingCleanup = cleanup;
    try {
      await runPendingCleanup();
    } catch {
      // The write's outcome is already decided. The cleanup stays pending for the next write.
    }
  }

  return { readAll, write };
}
