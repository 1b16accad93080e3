import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { createTextField } from '../../components/form/fieldSchemas.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { useDataActions, useSettings } from '../../contexts/DataContext.js';
import { MAX_CURRENCY_LENGTH } from '../../domain/settingsSchema.js';
import { settingsStrings } from '../../i18n/settingsStrings.js';

const SYMBOL_OPTIONS = ['$', '€', '£', '₹', '₱', '¥', 'kr', 'CHF'].map((value) => ({
  value,
  label: value,
}));

const schema = z.object({
  currency: createTextField(MAX_CURRENCY_LENGTH)
    .min(1, settingsStrings.currencyRequired)
    // Amount fields strip the symbol, so it must not be mistakable for part of a number.
    .regex(/^[^\d.,-][^\d,]*$/, settingsStrings.currencyInvalid),
});

export function CurrencyScreen() {
  const { currency } = useSettings();
  const { updateSettings } = useDataActions();
  const { form, leaveForm } = useSchemaForm(schema, { currency });
  const { field } = useController({ control: form.control, name: 'currency' });

  async function handleSubmit(fields) {
    if (await updateSettings(fields)) leaveForm();
  }

  return (
    <FormScreen
      form={form}
      title={settingsStrings.currency}
      submitLabel={settingsStrings.saveCurrency}
      onSubmit={handleSubmit}
    >
      <Card>
        <ChoiceChips
          label={settingsStrings.commonCurrencies}
          options={SYMBOL_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
        <TextField
          name="currency"
          label={settingsStrings.currencyField}
          hint={settingsStrings.currencyHint}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
