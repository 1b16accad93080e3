import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { setFormValues } from '../../components/form/useSchemaForm.js';
import { Hint } from '../../components/Hint.js';
import { BreakField, OnCallRateField } from '../../components/shiftForm/TemplateInputs.js';
import { WorkplaceChips } from '../../components/WorkplaceChips.js';
import { SPACING } from '../../constants/tokens.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { hasOnCallEvents } from '../../domain/import/importPlan.js';
import { importStrings } from '../../i18n/importStrings.js';
import { FileCard } from './FileCard.js';
import { useImportDraft } from './ImportDraftContext.js';
import { getWorkplaceFields } from './importForm.js';
import { ImportRangeCard } from './ImportRangeCard.js';
import { getRefusalCode } from './useCalendarFile.js';

export function ImportOptionsScreen({ navigation }) {
  const schedule = useSchedule();
  const { form, calendar, choices, chooseFile } = useImportDraft();
  const [workplaceId, onCallRate] = useWatch({
    control: form.control,
    name: ['workplaceId', 'onCallRate'],
  });
  const hasOnCall = useMemo(() => hasOnCallEvents(calendar, choices), [calendar, choices]);
  const canReview =
    !getRefusalCode(calendar) && calendar.events.length + calendar.errors.length > 0;
  const workplaceFields = getWorkplaceFields(schedule, workplaceId);

  /** A break or rate that the user has typed stays. */
  function handleWorkplaceChange(nextWorkplaceId) {
    const uneditedEntries = Object.entries(getWorkplaceFields(schedule, nextWorkplaceId)).filter(
      ([name]) => form.getValues(name) === workplaceFields[name],
    );
    setFormValues(form, Object.fromEntries(uneditedEntries));
  }

  return (
    <FormScreen
      form={form}
      title={importStrings.title}
      submitLabel={canReview ? importStrings.review : importStrings.chooseAnotherFile}
      onSubmit={canReview ? (values) => navigation.navigate('ImportReview', values) : chooseFile}
    >
      <WorkplaceChips value={workplaceId} onChange={handleWorkplaceChange} />
      <FileCard />
      <ImportRangeCard />
      <Card title={importStrings.newShifts}>
        <BreakField />
        <Hint style={styles.breakHint}>{importStrings.breakHint}</Hint>
        {(hasOnCall || onCallRate !== workplaceFields.onCallRate) && <OnCallRateField />}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  breakHint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
