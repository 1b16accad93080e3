import { useDataActions, useSchedule } from '../contexts/DataContext.js';
import { useDialog } from '../contexts/DialogContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { toLocalDate } from '../domain/dates.js';
import { backupStrings } from '../i18n/backupStrings.js';
import { formatShortDate } from '../i18n/formatDates.js';
import { readBackupFile } from '../services/storage/readBackupFile.js';
import { useSingleFlight } from './useSingleFlight.js';

/** Returns a function that picks a backup file, validates it, asks, and restores it. */
export function useRestoreBackup() {
  const schedule = useSchedule();
  const { pickFile } = useServices();
  const { restoreData } = useDataActions();
  const showDialog = useDialog();

  function explainRefusal(errorCode) {
    return showDialog({
      title: backupStrings.refusedTitle,
      message: `${backupStrings.refusals[errorCode]} ${backupStrings.nothingChanged}`,
      choices: [{ value: true, label: backupStrings.chooseAnother }],
    });
  }

  function confirmRestore(backup) {
    const date = formatShortDate(toLocalDate(backup.createdAt));
    return showDialog({
      title: backupStrings.confirmTitle,
      message: backupStrings.confirmMessage(date, backup.schedule, schedule),
      choices: [{ value: true, label: backupStrings.confirmRestore }],
    });
  }

  async function restoreBackup() {
    const file = await pickFile();
    if (!file) return;

    const { backup, errorCode } = await readBackupFile(file);
    if (errorCode) {
      if (await explainRefusal(errorCode)) await restoreBackup();
    } else if (await confirmRestore(backup)) {
      await restoreData({ schedule: backup.schedule, settings: backup.settings });
    }
  }

  return useSingleFlight(restoreBackup);
}
