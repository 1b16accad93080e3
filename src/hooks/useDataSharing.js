import { showToast } from '../components/showToast.js';
import { useDataActions, useSchedule, useSettings } from '../contexts/DataContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { toLocalDate } from '../domain/dates.js';
import { toLocalTimestamp } from '../domain/times.js';
import { backupStrings } from '../i18n/backupStrings.js';
import { serializeBackup } from '../serialization/backup.js';
import { readCorruptCopies } from '../services/storage/corruptCopies.js';
import { useSingleFlight } from './useSingleFlight.js';

/** Returns `{ shareBackup, shareCorruptCopies }`, which open the share sheet and show failures. */
export function useDataSharing() {
  const schedule = useSchedule();
  const settings = useSettings();
  const { clock, fileExporter, storage } = useServices();
  const { updateSettings } = useDataActions();

  const runShareTask = useSingleFlight(async (task) => {
    try {
      await task();
    } catch {
      showToast({ tone: 'error', message: backupStrings.shareFailed });
    }
  });

  async function shareBackup() {
    const lastBackupAt = toLocalTimestamp(clock.getNow());
    await fileExporter.shareText({
      fileName: backupStrings.backupFileName(toLocalDate(lastBackupAt)),
      text: serializeBackup({ schedule, settings: { ...settings, lastBackupAt } }, lastBackupAt),
      mimeType: 'application/json',
    });
    await updateSettings({ lastBackupAt });
  }

  async function shareCorruptCopies() {
    await fileExporter.shareText({
      fileName: backupStrings.damagedFileName,
      text: await readCorruptCopies(storage),
      mimeType: 'text/plain',
    });
  }

  return {
    shareBackup: () => runShareTask(shareBackup),
    shareCorruptCopies: () => runShareTask(shareCorruptCopies),
  };
}
