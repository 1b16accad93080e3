import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Hint } from '../../components/Hint.js';
import { countChanges } from '../../domain/import/importSelection.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { importStrings } from '../../i18n/importStrings.js';

export function ReviewFooter({ selectedItems, isUpToDate, onImport, onDone }) {
  const [isSaving, setIsSaving] = useState(false);
  const handleImport = useSingleFlight(async () => {
    setIsSaving(true);
    await onImport();
    setIsSaving(false);
  });

  if (isUpToDate) return <Button label={commonStrings.done} onPress={onDone} />;
  if (selectedItems.length === 0) return <Button label={importStrings.nothingSelected} disabled />;

  const counts = countChanges(selectedItems);
  return (
    <>
      {counts.addedCount < selectedItems.length && (
        <Hint isCentered>{importStrings.changeSummary(counts)}</Hint>
      )}
      <Button label={importStrings.submit(counts)} isBusy={isSaving} onPress={handleImport} />
    </>
  );
}
