import { useEffect, useState } from 'react';
import { ListRow } from '../../components/ListRow.js';
import {
  useDataActions,
  useLoadStatus,
  useSchedule,
  useSettings,
} from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { toLocalDate } from '../../domain/dates.js';
import { useDataSharing } from '../../hooks/useDataSharing.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRestoreBackup } from '../../hooks/useRestoreBackup.js';
import { backupStrings } from '../../i18n/backupStrings.js';
import { listCorruptCopyKeys } from '../../services/storage/corruptCopies.js';

export function BackupRows() {
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatters();
  const { shareBackup, shareCorruptCopies } = useDataSharing();
  const restoreBackup = useRestoreBackup();
  const hasCorruptCopies = useHasCorruptCopies();

  return (
    <>
      <ListRow
        icon="content-save-outline"
        title={backupStrings.backUp}
        description={
          lastBackupAt
            ? backupStrings.lastBackup(formatDate(toLocalDate(lastBackupAt)))
            : backupStrings.noBackup
        }
        onPress={shareBackup}
      />
      <ListRow
        icon="backup-restore"
        title={backupStrings.restore}
        description={backupStrings.restoreHint}
        onPress={restoreBackup}
      />
      <UndoRestoreRow />
      {hasCorruptCopies && (
        <ListRow
          icon="file-alert-outline"
          title={backupStrings.shareDamaged}
          description={backupStrings.shareDamagedHint}
          onPress={shareCorruptCopies}
        />
      )}
    </>
  );
}

/** Outlasts the toast's Undo, as it can take a while to notice that a backup was the wrong one. */
function UndoRestoreRow() {
  const schedule = useSchedule();
  const { dataBeforeRestore } = useLoadStatus();
  const { undoRestore } = useDataActions();
  const showDialog = useDialog();
  if (!dataBeforeRestore) return null;

  async function handlePress() {
    const isConfirmed = await showDialog({
      title: backupStrings.undoTitle,
      message: backupStrings.undoMessage(dataBeforeRestore.schedule, schedule),
      choices: [{ value: true, label: backupStrings.undoRestore }],
    });
    if (isConfirmed) await undoRestore(dataBeforeRestore);
  }

  return (
    <ListRow
      icon="undo"
      title={backupStrings.undoRestore}
      description={backupStrings.undoRestoreHint}
      onPress={handlePress}
    />
  );
}

function useHasCorruptCopies() {
  const { storage } = useServices();
  const [hasCopies, setHasCopies] = useState(false);

  useEffect(() => {
    listCorruptCopyKeys(storage).then(
      (keys) => setHasCopies(keys.length > 0),
      () => setHasCopies(false),
    );
  }, [storage]);

  return hasCopies;
}
