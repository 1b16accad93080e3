export function findById(records, id) {
  return records.find((record) => record.id === id);
}

/** Replaces the record that has the id of `record`, or appends `record` when there is none. */
export function upsertById(records, record) {
  return findById(records, record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

/** Removes `item` from `items` if present, and appends it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** Returns a Map from each `getKey(item)` to its items, in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches `compute(record)` by object identity. Records and collections are never mutated. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return function getCachedResult(record) {
    if (!cache.has(record)) cache.set(record, compute(record));
    return cache.get(record);
  };
}
