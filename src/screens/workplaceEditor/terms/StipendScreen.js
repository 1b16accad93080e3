import { z } from 'zod';
import { Card } from '../../../components/Card.js';
import { createAmountField } from '../../../components/form/fieldSchemas.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { MoneyField } from '../../../components/form/MoneyField.js';
import { stipendStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { toAmountText } from './termFields.js';

function createSchema(currency) {
  return z.object({ weeklyStipend: createAmountField({ currency, emptyValue: '0' }) });
}

export function StipendScreen({ route }) {
  const { terms, updateTerms } = useDraftTerms(route.params.termsIndex);
  const weeklyStipend = toAmountText(terms.weeklyStipend);
  const { screenProps } = useDraftForm(createSchema, { weeklyStipend }, updateTerms);

  return (
    <FormScreen title={stipendStrings.title} {...screenProps}>
      <Card>
        <MoneyField
          name="weeklyStipend"
          label={stipendStrings.amount}
          suffix={stipendStrings.suffix}
          hint={stipendStrings.hint}
        />
      </Card>
    </FormScreen>
  );
}
