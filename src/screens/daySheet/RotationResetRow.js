import { useDataActions } from '../../contexts/DataContext.js';
import { resetToRotation } from '../../domain/shifts/shiftEdits.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { PromptRow } from './PromptRow.js';

/** Offers to undo the exception of `rotationId` on `date`. */
export function RotationResetRow({ message, rotationId, date }) {
  const { updateSchedule } = useDataActions();

  function handleReset() {
    updateSchedule((schedule) => resetToRotation(schedule, { rotationId, date }), {
      undoMessage: daySheetStrings.resetDone,
    });
  }

  return (
    <PromptRow
      message={message}
      actionLabel={daySheetStrings.resetToRotation}
      onPress={handleReset}
    />
  );
}
