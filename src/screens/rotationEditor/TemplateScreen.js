import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { setFormValues, useSchemaForm } from '../../components/form/useSchemaForm.js';
import { ShiftTypePicker } from '../../components/shiftForm/ShiftTypePicker.js';
import {
  clearHiddenTemplateFields,
  createTemplateShape,
  findEqualTimesIssue,
  toTemplateFields,
} from '../../components/shiftForm/templateFields.js';
import {
  BreakField,
  OnCallRateField,
  ShiftTimeFields,
} from '../../components/shiftForm/TemplateInputs.js';
import { useTemplateDefaults } from '../../components/shiftForm/useTemplateDefaults.js';
import { useSchedule, useSettings } from '../../contexts/DataContext.js';
import { isOnDuty } from '../../domain/shifts/shiftStatus.js';
import { SHIFT_TYPES } from '../../domain/shifts/shiftTypes.js';
import { countMinutesUntil } from '../../domain/times.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

const TEMPLATE_TYPES = SHIFT_TYPES.filter((type) => isOnDuty({ type }));

/** Edits the template in the field `fieldName` of `rotationForm`. */
export function TemplateScreen({ rotationForm, fieldName }) {
  const { currency } = useSettings();
  const [workplaceId, initialTemplate] = rotationForm.getValues(['workplaceId', fieldName]);
  const workplace = findWorkplace(useSchedule(), workplaceId);
  const schema = useMemo(() => createTemplateFormSchema(currency), [currency]);
  const { form, leaveForm } = useSchemaForm(schema, toTemplateFields(initialTemplate));
  // The times follow the type in a saved rotation too, so that Day to Night is one tap.
  const applyDefaults = useTemplateDefaults(form, true);
  const fields = useWatch({ control: form.control });
  const draft = schema.safeParse(fields).data;

  function handleSubmit(template) {
    setFormValues(rotationForm, { [fieldName]: template });
    leaveForm();
  }

  return (
    <FormScreen
      form={form}
      title={rotationStrings.templateTitles[fieldName]}
      exitButton="back"
      submitLabel={commonStrings.done}
      onSubmit={handleSubmit}
    >
      <ShiftTypePicker
        types={TEMPLATE_TYPES}
        workplace={workplace}
        value={fields.type}
        onChange={(type) => type !== fields.type && applyDefaults({ workplaceId, type })}
      />
      <Card
        title={rotationStrings.times}
        detail={draft && shiftStrings.paidTime(draft.type, countPaidMinutes(draft))}
      >
        <ShiftTimeFields />
        <BreakField />
        {fields.type === 'OnCall' && <OnCallRateField />}
      </Card>
    </FormScreen>
  );
}

function countPaidMinutes({ startTime, endTime, breakMin }) {
  return countMinutesUntil(startTime, endTime) - breakMin;
}

function createTemplateFormSchema(currency) {
  return z
    .preprocess(clearHiddenTemplateFields, z.object(createTemplateShape(currency)))
    .transform((fields, context) => {
      const { isFullDay, ...template } = fields;
      const issue = findEqualTimesIssue(fields) ?? findBreakIssue(template);
      if (issue) context.addIssue(issue);
      return template;
    });
}

function findBreakIssue(template) {
  if (countPaidMinutes(template) > 0) return null;
  return { code: 'custom', path: ['breakMin'], message: shiftStrings.breakTooLong };
}
