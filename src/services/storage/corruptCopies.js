const CORRUPT_SUFFIX = '.corrupt';

/**
 * Copies `text`, the corrupt value of `key`, to `<key>.corrupt`, or to `<key>.2.corrupt` and so on
 * when that holds a different copy. Saving the same text again changes nothing.
 */
export async function saveCorruptCopy(storage, key, text) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyKey = (copyNumber === 1 ? key : `${key}.${copyNumber}`) + CORRUPT_SUFFIX;
    const existingText = await storage.getItem(copyKey);
    // An equal copy is written again: on iOS it can be a rejected write that only memory holds.
    if (existingText === null || existingText === text) return storage.setItem(copyKey, text);
  }
}

export async function listCorruptCopyKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.endsWith(CORRUPT_SUFFIX)).sort();
}

/** Returns one text with every corrupt copy, verbatim, under a line that names its key. */
export async function readCorruptCopies(storage) {
  const keys = await listCorruptCopyKeys(storage);
  const sections = await Promise.all(
    keys.map(async (key) => `# ${key}\n${await storage.getItem(key)}\n`),
  );
  return sections.join('\n');
}
