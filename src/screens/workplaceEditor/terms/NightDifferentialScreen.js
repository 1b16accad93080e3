import { z } from 'zod';
import { Card } from '../../../components/Card.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { FieldRow } from '../../../components/form/FieldRow.js';
import { createAmountField } from '../../../components/form/fieldSchemas.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { Hint } from '../../../components/Hint.js';
import { workplaceSchema } from '../../../domain/workplaces/workplaceSchema.js';
import { nightStrings, termsStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { DifferentialAmountFields } from './DifferentialAmountFields.js';
import { allowPercentSign, toAmountText } from './termFields.js';

function createSchema(currency) {
  const fieldsSchema = workplaceSchema
    .pick({ nightDiffKind: true, nightStart: true, nightEnd: true })
    .extend({ nightDiff: createAmountField({ currency, emptyValue: '0' }) })
    .refine(({ nightDiff, nightStart, nightEnd }) => nightDiff === '0' || nightStart !== nightEnd, {
      path: ['nightEnd'],
      message: termsStrings.emptyWindow,
    });
  return z.preprocess(allowPercentSign('nightDiffKind', 'nightDiff'), fieldsSchema);
}

export function NightDifferentialScreen({ route }) {
  const { terms, updateTerms } = useDraftTerms(route.params.termsIndex);
  const { nightDiffKind, nightStart, nightEnd } = terms;
  const nightDiff = toAmountText(terms.nightDiff, nightDiffKind);
  const { screenProps } = useDraftForm(
    createSchema,
    { nightDiffKind, nightDiff, nightStart, nightEnd },
    updateTerms,
  );

  return (
    <FormScreen title={nightStrings.title} {...screenProps}>
      <Card title={termsStrings.paidAs}>
        <DifferentialAmountFields kindName="nightDiffKind" amountName="nightDiff" />
      </Card>
      <Card title={termsStrings.window}>
        <FieldRow>
          <DateTimeField name="nightStart" mode="time" label={termsStrings.from} />
          <DateTimeField name="nightEnd" mode="time" label={termsStrings.until} />
        </FieldRow>
        <Hint>{nightStrings.windowHint}</Hint>
      </Card>
    </FormScreen>
  );
}
