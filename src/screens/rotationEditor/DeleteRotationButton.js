import { DeleteButton } from '../../components/DeleteButton.js';
import { useDataActions, useSchedule } from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { countRotationRecords, deleteRotation } from '../../domain/rotations/deleteRotation.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

export function DeleteRotationButton({ rotation, onDeleted }) {
  const schedule = useSchedule();
  const showDialog = useDialog();
  const { updateSchedule } = useDataActions();
  const { clock } = useServices();

  async function handleDelete() {
    const counts = countRotationRecords(schedule, rotation, clock.getNow());
    const choice = await showDialog({
      title: rotationStrings.deleteTitle,
      message: rotationStrings.deleteMessage(counts),
      choices: listChoices(counts.pastShiftCount),
    });
    if (!choice) return;

    const options = { ...choice, now: clock.getNow() };
    const change = await updateSchedule(
      (current) => deleteRotation(current, rotation.id, options),
      {
        undoMessage: rotationStrings.deleted,
      },
    );
    if (change) onDeleted();
  }

  return <DeleteButton label={rotationStrings.delete} onPress={handleDelete} />;
}

function listChoices(pastShiftCount) {
  // A first shift can start while the dialog is open, so the plain choice keeps past shifts too.
  if (pastShiftCount === 0) {
    return [
      { value: { keepPastShifts: true }, label: commonStrings.delete, variant: 'destructive' },
    ];
  }
  return [
    { value: { keepPastShifts: true }, label: rotationStrings.deleteKeepingShifts },
    {
      value: { keepPastShifts: false },
      label: rotationStrings.deleteWithShifts(pastShiftCount),
      variant: 'destructive',
    },
  ];
}
