import { useCallback, useMemo, useState } from 'react';
import { useSchedule } from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkplaceFilter } from '../../contexts/SelectionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { deleteShift } from '../../domain/shifts/shiftEdits.js';
import { createShiftFromTemplate } from '../../domain/shifts/shiftTemplates.js';
import { findMatchingShift, toggleShift } from '../../domain/shifts/toggleShift.js';
import { listUsualShifts } from '../../domain/shifts/usualShifts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOverlapWarning } from '../../hooks/useOverlapWarning.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { useUndoStack } from './useUndoStack.js';

/** The state and actions of quick add, in which a tap on a day adds or removes a usual shift. */
export function useQuickAdd() {
  const schedule = useSchedule();
  const workplaceId = useWorkplaceFilter();
  const { canUndo, applyChange, undoChange, clearChanges } = useUndoStack();
  // The usual shifts come from the schedule at the start, so that taps do not reorder them.
  const [initialSchedule, setInitialSchedule] = useState(null);
  const [selectedKey, setSelectedKey] = useState(null);

  const usualShifts = useMemo(
    () => (initialSchedule ? listUsualShifts(initialSchedule, workplaceId) : []),
    [initialSchedule, workplaceId],
  );
  const selectedShift = usualShifts.find(({ key }) => key === selectedKey) ?? usualShifts[0];

  function startQuickAdd() {
    clearChanges();
    setSelectedKey(null);
    setInitialSchedule(schedule);
  }

  return {
    isActive: usualShifts.length > 0,
    usualShifts,
    selectedShift,
    canUndo,
    startQuickAdd,
    stopQuickAdd: () => setInitialSchedule(null),
    selectShift: setSelectedKey,
    toggleDay: useDayToggle(selectedShift, applyChange),
    undoChange,
  };
}

function useDayToggle(usualShift, applyChange) {
  const { createId, playSelectionHaptic } = useServices();
  const { formatDate } = useFormatters();
  const showDialog = useDialog();
  const warnOfOverlap = useOverlapWarning();

  return useCallback(
    async (date) => {
      playSelectionHaptic();
      const { template, workplaceId } = usualShift;
      const shift = createShiftFromTemplate(template, { id: createId(), workplaceId, date });
      const change = await applyChange((schedule) => toggleShift(schedule, shift));
      if (!change) return;
      if (change.after.shifts.includes(shift)) warnOfOverlap(change.after, shift);
      if (change.after !== change.before) return;

      const isConfirmed = await showDialog({
        title: calendarStrings.removeEditedTitle,
        message: calendarStrings.removeEditedMessage(formatDate(date)),
        choices: [{ value: true, label: calendarStrings.removeShift, variant: 'destructive' }],
        cancelLabel: calendarStrings.keepShift,
      });
      const editedShift = findMatchingShift(change.after, shift);
      if (isConfirmed) await applyChange((schedule) => deleteShift(schedule, editedShift));
    },
    [usualShift, applyChange, createId, playSelectionHaptic, formatDate, showDialog, warnOfOverlap],
  );
}
