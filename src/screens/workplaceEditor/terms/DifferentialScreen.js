import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../../components/Card.js';
import { ChoiceChips } from '../../../components/ChoiceChips.js';
import { DeleteButton } from '../../../components/DeleteButton.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { createAmountField, createNameField } from '../../../components/form/fieldSchemas.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { TextField } from '../../../components/form/TextField.js';
import { setFormValues } from '../../../components/form/useSchemaForm.js';
import { findById, removeById, upsertById } from '../../../domain/records.js';
import { differentialStrings, termsStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { WeekdayField } from '../WeekdayField.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { DifferentialAmountFields } from './DifferentialAmountFields.js';
import { allowPercentSign, MAX_TERM_NAME_LENGTH, toAmountText } from './termFields.js';

const REPEAT_OPTIONS = [
  { value: false, label: differentialStrings.daily },
  { value: true, label: differentialStrings.weekly },
];
const DAILY_WEEKDAYS = { startWeekday: null, endWeekday: null };
const WEEKEND_WEEKDAYS = { startWeekday: 6, endWeekday: 0 };

function createSchema(currency) {
  const fieldsSchema = z
    .looseObject({
      name: createNameField(MAX_TERM_NAME_LENGTH),
      amount: createAmountField({ currency }),
    })
    .refine(
      (values) => values.startTime !== values.endTime || values.startWeekday !== values.endWeekday,
      {
        path: ['endTime'],
        message: termsStrings.emptyWindow,
      },
    );
  return z.preprocess(allowPercentSign('kind', 'amount'), fieldsSchema);
}

/** Adds or edits `route.params.differential`. */
export function DifferentialScreen({ route }) {
  const { termsIndex, differential } = route.params;
  const { terms, updateTerms } = useDraftTerms(termsIndex);
  const { form, leaveForm, screenProps } = useDraftForm(
    createSchema,
    { ...differential, amount: toAmountText(differential.amount, differential.kind) },
    (values) => updateTerms({ differentials: upsertById(terms.differentials, values) }),
  );
  const isWeekly = useWatch({ control: form.control, name: 'startWeekday' }) !== null;

  function handleRepeatChange(nextIsWeekly) {
    if (nextIsWeekly !== isWeekly) {
      setFormValues(form, nextIsWeekly ? WEEKEND_WEEKDAYS : DAILY_WEEKDAYS);
    }
  }

  function handleRemove() {
    updateTerms({ differentials: removeById(terms.differentials, differential.id) });
    leaveForm();
  }

  return (
    <FormScreen title={differentialStrings.editTitle} {...screenProps}>
      <Card>
        <TextField name="name" label={termsStrings.name} />
        <DifferentialAmountFields kindName="kind" amountName="amount" />
      </Card>
      <Card title={termsStrings.window}>
        <ChoiceChips
          label={differentialStrings.repeats}
          options={REPEAT_OPTIONS}
          value={isWeekly}
          onChange={handleRepeatChange}
        />
        <DateTimeField name="startTime" mode="time" label={termsStrings.from} />
        {isWeekly && <WeekdayField name="startWeekday" label={differentialStrings.fromDay} />}
        <DateTimeField name="endTime" mode="time" label={termsStrings.until} />
        {isWeekly && <WeekdayField name="endWeekday" label={differentialStrings.untilDay} />}
      </Card>
      {findById(terms.differentials, differential.id) && (
        <DeleteButton label={differentialStrings.remove} onPress={handleRemove} />
      )}
    </FormScreen>
  );
}
