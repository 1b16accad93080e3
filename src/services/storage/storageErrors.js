/** Stored data has a format version that a later release wrote. */
export class UnsupportedVersionError extends Error {
  constructor(collectionName, version, expectedVersion) {
    super(
      `Unsupported version ${version} for collection "${collectionName}"; expected ${expectedVersion}`,
    );
    this.name = 'UnsupportedVersionError';
  }
}

/** A collection is too large for Android's AsyncStorage to read back. */
export class StorageLimitError extends Error {
  constructor(collectionName, byteCount, maxByteCount) {
    super(`Collection "${collectionName}" has ${byteCount} bytes; the limit is ${maxByteCount}`);
    this.name = 'StorageLimitError';
  }
}
