import { MAX_BACKUP_BYTES, parseBackup } from '../../serialization/backup.js';
import { encodeEntries } from './repository.js';
import { StorageLimitError } from './storageErrors.js';

/**
 * Reads a result of `pickFile`. Resolves like `parseBackup`, with two more error codes: "tooLarge",
 * also for a backup that would not fit in storage, and "unreadable".
 */
export async function readBackupFile(file) {
  if (file.size > MAX_BACKUP_BYTES) return { errorCode: 'tooLarge' };
  try {
    const result = parseBackup(await file.readText());
    if (result.backup) encodeEntries(result.backup);
    return result;
  } catch (error) {
    return { errorCode: error instanceof StorageLimitError ? 'tooLarge' : 'unreadable' };
  }
}
