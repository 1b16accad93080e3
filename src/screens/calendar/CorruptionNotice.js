import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Notice } from '../../components/Notice.js';
import { useDataActions } from '../../contexts/DataContext.js';
import { useDataSharing } from '../../hooks/useDataSharing.js';
import { useRestoreBackup } from '../../hooks/useRestoreBackup.js';
import { backupStrings } from '../../i18n/backupStrings.js';
import { startupStrings } from '../../i18n/startupStrings.js';

/** Reports the corrupt data that this launch moved aside. */
export function CorruptionNotice({ reports }) {
  const { dismissCorruptionReports } = useDataActions();
  const { shareCorruptCopies } = useDataSharing();
  const restoreBackup = useRestoreBackup();

  return (
    <ModalSheet
      title={startupStrings.corruptionTitle}
      onDismiss={dismissCorruptionReports}
      footer={<Button label={startupStrings.continue} onPress={dismissCorruptionReports} />}
    >
      <Notice
        tone="warning"
        title={startupStrings.corruptionMessage(reports)}
        message={startupStrings.corruptionDetail}
      />
      <Card isList>
        <ListRow icon="backup-restore" title={backupStrings.restore} onPress={restoreBackup} />
        <ListRow
          icon="file-alert-outline"
          title={backupStrings.shareDamaged}
          onPress={shareCorruptCopies}
        />
      </Card>
    </ModalSheet>
  );
}
