import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Hint } from '../../components/Hint.js';
import { countChanges } from '../../domain/import/importSelection.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { importStrings } from '../../i18n/importStrings.js';

export function ReviewFooter({ selectedItems, allowsEmptySelection, onImport }) {
  const [isSaving, setIsSaving] = useState(false);
  const handleImport = useSingleFlight(async () => {
    setIsSaving(true);
    await onImport();
    setIsSaving(false);
  });

  if (selectedItems.length === 0) {
    return allowsEmptySelection ? (
      <Button label={commonStrings.done} isBusy={isSaving} onPress={handleImport} />
    ) : (
      <Button label={importStrings.nothingSelected} disabled />
    );
  }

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
