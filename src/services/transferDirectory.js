// The cache directory of the one file that is being exported or imported.
import { Directory, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'transfer';

/** Never throws. */
export function deleteTransferDirectory() {
  try {
    new Directory(Paths.cache, DIRECTORY_NAME).delete();
  } catch {
    // The directory does not exist, or else the next transfer or launch retries the deletion.
  }
}

/** Deletes the file of the previous transfer, and returns the Directory. */
export function resetTransferDirectory() {
  deleteTransferDirectory();
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}
