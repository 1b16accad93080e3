import { DeleteButton } from '../../components/DeleteButton.js';
import { useDataActions, useSchedule } from '../../contexts/DataContext.js';
import { useDialog } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { countWorkplaceRecords, deleteWorkplace } from '../../domain/workplaces/workplaceEdits.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { useWorkplaceDraft } from './WorkplaceDraftContext.js';

export function DeleteWorkplaceButton() {
  const schedule = useSchedule();
  const { clock } = useServices();
  const { updateSchedule } = useDataActions();
  const { draft, leaveForm } = useWorkplaceDraft();
  const showDialog = useDialog();

  async function handleDelete() {
    const counts = countWorkplaceRecords(schedule, draft.id, clock.getNow());
    const choice = await showDialog({
      title: workplaceStrings.deleteTitle(draft.name),
      message: workplaceStrings.deleteMessage(counts),
      choices: listChoices(counts.shiftCount),
    });
    if (!choice) return;

    const options = { keepShifts: choice === 'keepShifts', now: clock.getNow() };
    const change = await updateSchedule((current) => deleteWorkplace(current, draft.id, options), {
      undoMessage: workplaceStrings.deleted,
    });
    if (change) leaveForm();
  }

  return <DeleteButton label={workplaceStrings.delete} onPress={handleDelete} />;
}

function listChoices(shiftCount) {
  if (shiftCount === 0) {
    return [{ value: 'deleteShifts', label: commonStrings.delete, variant: 'destructive' }];
  }
  return [
    { value: 'keepShifts', label: workplaceStrings.deleteKeepingShifts },
    {
      value: 'deleteShifts',
      label: workplaceStrings.deleteWithShifts(shiftCount),
      variant: 'destructive',
    },
  ];
}
