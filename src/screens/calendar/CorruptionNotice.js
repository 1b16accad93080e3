import { Button } from '../../components/Button.js';
import { ModalSheet } from '../../components/ModalSheet.js';
import { Notice } from '../../components/Notice.js';
import { useDataActions, useLoadStatus } from '../../contexts/DataContext.js';
import { startupStrings } from '../../i18n/startupStrings.js';

/** Reports the corrupt data that this launch moved aside. */
export function CorruptionNotice() {
  const { corruptionReports } = useLoadStatus();
  const { dismissCorruptionReports } = useDataActions();
  if (corruptionReports.length === 0) return null;

  return (
    <ModalSheet
      title={startupStrings.corruptionTitle}
      onDismiss={dismissCorruptionReports}
      footer={<Button label={startupStrings.continue} onPress={dismissCorruptionReports} />}
    >
      <Notice
        tone="warning"
        title={startupStrings.corruptionMessage(corruptionReports)}
        message={startupStrings.corruptionDetail}
      />
    </ModalSheet>
  );
}
