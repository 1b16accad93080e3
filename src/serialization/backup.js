import { z } from 'zod';
import { scheduleSchema } from '../domain/scheduleSchema.js';
import { settingsSchema } from '../domain/settingsSchema.js';
import { timestampSchema } from '../domain/valueSchemas.js';

const BACKUP_FORMAT = 'twelves-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 20_000_000;

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  // A collection that is missing would otherwise default to empty, and erase the stored one.
  schedule: z.record(scheduleSchema.keyof(), z.array(z.unknown())).pipe(scheduleSchema),
  settings: settingsSchema,
});

export function serializeBackup({ schedule, settings }, createdAt) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    schedule,
    settings,
  });
}

/**
 * Returns `{ backup }`, a `{ createdAt, schedule, settings }`, or `{ errorCode }`: "notBackup",
 * "truncated", "newerVersion" or "invalid". A backup is accepted whole or not at all.
 */
export function parseBackup(text) {
  let document;
  try {
    // `trim` also removes a byte order mark.
    document = JSON.parse(text.trim());
  } catch {
    return { errorCode: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup' };
  }
  if (document?.format !== BACKUP_FORMAT) return { errorCode: 'notBackup' };
  if (Number.isInteger(document.version) && document.version > BACKUP_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  const { success, data: backup } = backupSchema.safeParse(document);
  return success ? { backup } : { errorCode: 'invalid' };
}
