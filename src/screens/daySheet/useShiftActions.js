import { useNavigation } from '@react-navigation/native';
import { useDataActions } from '../../contexts/DataContext.js';
import { useSelectionActions } from '../../contexts/SelectionContext.js';
import {
  cancelShift,
  deleteShift,
  moveShift,
  restoreShift,
} from '../../domain/shifts/shiftEdits.js';
import { changeShiftDate } from '../../domain/shifts/shiftTemplates.js';
import { getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOverlapWarning } from '../../hooks/useOverlapWarning.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';

/** Returns the handlers for the buttons of a ShiftCard. `workplace` is undefined when lost. */
export function useShiftActions(shift, workplace) {
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();
  const openEditor = useEditorNavigation();
  const { showShift } = useSelectionActions();
  const { formatDate } = useFormatters();
  const warnOfOverlap = useOverlapWarning();
  // After a double tap, Undo would revert only the second, empty change.
  const updateSchedule = useSingleFlight(useDataActions().updateSchedule);

  function handleEdit() {
    const params = { date: getLocalStartDate(shift), shiftId: shift.id };
    if (workplace) navigation.navigate('ShiftEditor', params);
    else openEditor('ShiftEditor', params);
  }

  function handleDelete() {
    updateSchedule((schedule) => deleteShift(schedule, shift), {
      undoMessage: daySheetStrings.deleted,
    });
  }

  function handleCancel() {
    updateSchedule((schedule) => cancelShift(schedule, shift), {
      undoMessage: daySheetStrings.cancelled,
    });
  }

  async function handleRestore() {
    if (shift.type === 'Cancelled') return handleEdit();
    const change = await updateSchedule((schedule) => restoreShift(schedule, shift));
    if (change) warnOfOverlap(change.after, { ...shift, status: 'scheduled' });
  }

  async function handleMove(date) {
    if (date === getLocalStartDate(shift)) return;
    const change = await updateSchedule((schedule) => moveShift(schedule, shift, date), {
      undoMessage: daySheetStrings.moved(formatDate(date)),
    });
    if (!change) return;

    const movedShift = changeShiftDate(shift, date);
    showShift(movedShift);
    warnOfOverlap(change.after, movedShift);
    closeSheet();
  }

  return { handleEdit, handleDelete, handleCancel, handleRestore, handleMove };
}
