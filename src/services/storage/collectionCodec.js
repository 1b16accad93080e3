// Converts a collection, or the settings, to and from its stored text: `{ version, data }` in JSON.
import { COLLECTIONS } from '../../domain/scheduleSchema.js';
import { settingsSchema } from '../../domain/settingsSchema.js';
import { StorageLimitError, UnsupportedVersionError } from './storageErrors.js';

const STORAGE_VERSION = 1;

/** Android reads a value through a 2 MiB cursor window; a larger one is written but unreadable. */
const MAX_VALUE_BYTES = 2_000_000;

/** Maps each validated record to its stored form, so that a save validates only new records. */
const storedForms = new WeakMap();

/** Throws when a record is invalid, a key repeats, or the text exceeds `MAX_VALUE_BYTES`. */
export function encodeCollection(name, records) {
  const { recordSchema, getKey } = COLLECTIONS[name];
  if (new Set(records.map(getKey)).size !== records.length) {
    throw new Error(`Duplicate record key in collection "${name}"`);
  }
  const data = records.map((record) => {
    if (!storedForms.has(record)) {
      storedForms.set(record, omitEmptyFields(recordSchema.parse(record)));
    }
    return storedForms.get(record);
  });
  return encodeEnvelope(name, data);
}

export function encodeSettings(settings) {
  return encodeEnvelope('settings', settingsSchema.parse(settings));
}

/** Every field that can be empty has that value as its default. This saves 40% per shift. */
function omitEmptyFields(record) {
  const isEmpty = (value) => value === null || value === false || value.length === 0;
  return Object.fromEntries(Object.entries(record).filter(([, value]) => !isEmpty(value)));
}

function encodeEnvelope(name, data) {
  const text = JSON.stringify({ version: STORAGE_VERSION, data });
  // A UTF-16 code unit takes at most three bytes in UTF-8, so a short text needs no count.
  if (text.length * 3 <= MAX_VALUE_BYTES) return text;

  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) throw new StorageLimitError(name, byteCount, MAX_VALUE_BYTES);
  return text;
}

/**
 * Returns `{ value, isCorrupt, lostRecordCount }`, where `value` holds the valid records.
 * `lostRecordCount` is null when the text is unreadable as a whole. `text` is null if absent.
 */
export function decodeCollection(name, text) {
  const data = text === null ? [] : decodeEnvelope(name, text);
  if (!Array.isArray(data)) return { value: [], isCorrupt: true, lostRecordCount: null };

  const { recordSchema, getKey } = COLLECTIONS[name];
  const recordsByKey = new Map();
  for (const storedForm of data) {
    const { success, data: record } = recordSchema.safeParse(storedForm);
    if (success && !recordsByKey.has(getKey(record))) {
      recordsByKey.set(getKey(record), record);
      storedForms.set(record, storedForm);
    }
  }
  const lostRecordCount = data.length - recordsByKey.size;
  return { value: [...recordsByKey.values()], isCorrupt: lostRecordCount > 0, lostRecordCount };
}

/** Returns the same shape as `decodeCollection`. An absent or invalid field takes its default. */
export function decodeSettings(text, defaultSettings) {
  const data = text === null ? {} : decodeEnvelope('settings', text);
  const entries = Object.entries(settingsSchema.shape).map(([name, fieldSchema]) => [
    name,
    fieldSchema.safeParse(data?.[name] ?? defaultSettings[name]).data ?? defaultSettings[name],
  ]);
  const isCorrupt = !settingsSchema.safeParse(data).success;
  return { value: Object.fromEntries(entries), isCorrupt, lostRecordCount: null };
}

/** Returns the envelope's data, or undefined when `text` is not an envelope. */
function decodeEnvelope(name, text) {
  let envelope;
  try {
    envelope = JSON.parse(text);
  } catch {
    return undefined;
  }
  const version = envelope?.version;
  if (Number.isInteger(version) && version > STORAGE_VERSION) {
    throw new UnsupportedVersionError(name, version, STORAGE_VERSION);
  }
  return version === STORAGE_VERSION ? envelope.data : undefined;
}
