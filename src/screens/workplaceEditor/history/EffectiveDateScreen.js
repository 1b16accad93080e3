import { useController, useForm, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { RadioRow } from '../../../components/ListRow.js';
import { Notice } from '../../../components/Notice.js';
import { Text } from '../../../components/Text.js';
import { useToday } from '../../../contexts/ClockContext.js';
import {
  applyTermsChange,
  getTermsStartDate,
  isInitialSetup,
} from '../../../domain/workplaces/termsHistory.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { payHistoryStrings } from '../../../i18n/termsStrings.js';
import { workplaceStrings } from '../../../i18n/workplaceStrings.js';
import { useWorkplaceDraft } from '../WorkplaceDraftContext.js';

/** Asks when changed terms start, then saves. `route.params.fields` are the main form's values. */
export function EffectiveDateScreen({ route }) {
  const { baseline, draft, saveAndLeave } = useWorkplaceDraft();
  const { formatShortDate } = useFormatters();
  const today = useToday();
  const lastChangeDate = getTermsStartDate(draft);
  const edited = { ...draft, ...route.params.fields };
  const initialScope = getInitialScope(baseline, edited, today);
  const form = useForm({ defaultValues: { scope: initialScope, date: today } });
  const { field: scopeField } = useController({ control: form.control, name: 'scope' });
  const pickedDate = useWatch({ control: form.control, name: 'date' });

  function handleSubmit({ scope, date }) {
    const effectiveDates = { fromDate: date, sinceLastChange: lastChangeDate, allShifts: null };
    return saveAndLeave(applyTermsChange(baseline, edited, effectiveDates[scope]));
  }

  function renderScope(scope, description) {
    return (
      <RadioRow
        title={payHistoryStrings.scopeNames[scope]}
        description={description}
        isSelected={scope === scopeField.value}
        onPress={() => scopeField.onChange(scope)}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={payHistoryStrings.effectiveTitle}
      exitButton="back"
      submitLabel={workplaceStrings.save}
      onSubmit={handleSubmit}
    >
      <Text color="onSurfaceVariant">{payHistoryStrings.effectiveIntro}</Text>
      <Card isList role="radiogroup">
        {renderScope('fromDate', payHistoryStrings.fromDateHint)}
        {lastChangeDate &&
          renderScope(
            'sinceLastChange',
            payHistoryStrings.sinceLastChangeHint(formatShortDate(lastChangeDate)),
          )}
        {renderScope('allShifts', payHistoryStrings.allShiftsHint)}
      </Card>
      {scopeField.value === 'fromDate' && (
        <Card>
          <DateTimeField name="date" mode="date" label={payHistoryStrings.effectiveDate} />
          {lastChangeDate && pickedDate < lastChangeDate && (
            <Notice
              tone="warning"
              message={payHistoryStrings.replacesLaterPay(formatShortDate(lastChangeDate))}
            />
          )}
        </Card>
      )}
    </FormScreen>
  );
}

function getInitialScope(baseline, edited, today) {
  if (isInitialSetup(baseline, edited, today)) return 'allShifts';
  // The main form shows the latest terms. While those are still ahead, an edit is meant for them.
  const lastChangeDate = getTermsStartDate(edited);
  return lastChangeDate && lastChangeDate > today ? 'sinceLastChange' : 'fromDate';
}
