import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Field } from '../../components/form/Field.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { setFormValues, useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
import { ShiftTypePicker } from '../../components/shiftForm/ShiftTypePicker.js';
import { useTemplateDefaults } from '../../components/shiftForm/useTemplateDefaults.js';
import { WorkplaceChips } from '../../components/WorkplaceChips.js';
import { useDataActions, useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useSelectionActions } from '../../contexts/SelectionContext.js';
import { isGeneratedShift } from '../../domain/rotations/expandRotation.js';
import { saveShift } from '../../domain/shifts/shiftEdits.js';
import { getLocalStartDate } from '../../domain/shifts/shiftTiming.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useOverlapWarning } from '../../hooks/useOverlapWarning.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';
import { DetailsCard } from './DetailsCard.js';
import { createShiftFormSchema, toShiftFields } from './shiftForm.js';
import { PayDifference } from './PayDifference.js';
import { TimingCard } from './TimingCard.js';
import { useDraftShift } from './useDraftShift.js';
import { useInitialShift } from './useInitialShift.js';

/** `route.params` is an optional `{ date, shiftId }`; see `useInitialShift`. */
export function ShiftEditorScreen({ navigation, route }) {
  const schedule = useSchedule();
  const { currency } = useSettings();
  const { updateSchedule } = useDataActions();
  const { showShift } = useSelectionActions();
  const warnOfOverlap = useOverlapWarning();
  const { initialShift, isNew } = useInitialShift(route.params);

  const schema = useMemo(
    // A shift that is created as cancelled has no other type to keep.
    () =>
      createShiftFormSchema(
        isNew ? { ...initialShift, type: 'Cancelled' } : initialShift,
        currency,
      ),
    [initialShift, isNew, currency],
  );
  const { form, leaveForm } = useSchemaForm(
    schema,
    toShiftFields(initialShift, findWorkplace(schedule, initialShift.workplaceId)),
  );
  const applyDefaults = useTemplateDefaults(form, isNew);
  const [workplaceId, type] = useWatch({ control: form.control, name: ['workplaceId', 'type'] });
  const draftShift = useDraftShift(form, schema);
  const workplace = findWorkplace(schedule, workplaceId);

  function handleWorkplaceChange(nextWorkplaceId) {
    setFormValues(form, { workplaceId: nextWorkplaceId });
    applyDefaults({ workplaceId: nextWorkplaceId, type });
  }

  async function handleSubmit(shift) {
    const change = await updateSchedule((current) => saveShift(current, shift));
    if (!change) return;
    showShift(shift);
    warnOfOverlap(change.after, shift);
    leaveForm(() => returnToOrigin(navigation, getLocalStartDate(shift)));
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? shiftEditorStrings.newTitle : shiftEditorStrings.editTitle}
      summary={
        draftShift && (
          <PayDifference shift={draftShift} originalShift={isNew ? null : initialShift} />
        )
      }
      submitLabel={shiftEditorStrings.save}
      onSubmit={handleSubmit}
    >
      <Field
        name="workplaceId"
        hint={workplace?.archivedAt && shiftEditorStrings.archivedWorkplace(workplace.name)}
      >
        <WorkplaceChips value={workplaceId} onChange={handleWorkplaceChange} />
      </Field>
      {isGeneratedShift(initialShift) && <Notice message={shiftEditorStrings.rotationDay} />}
      <ShiftTypePicker
        workplace={workplace}
        value={type}
        onChange={(nextType) => applyDefaults({ workplaceId, type: nextType })}
      />
      <TimingCard type={type} draftShift={draftShift} />
      <DetailsCard type={type} workplace={workplace} />
    </FormScreen>
  );
}

/** Goes back. A Day Sheet underneath follows the shift to `date`. */
function returnToOrigin(navigation, date) {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === 'DaySheet') navigation.popTo('DaySheet', { date });
  else navigation.goBack();
}
