import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Card } from '../../../components/Card.js';
import { Chip } from '../../../components/Chip.js';
import { ChipRow } from '../../../components/ChipRow.js';
import { FieldRow } from '../../../components/form/FieldRow.js';
import { createAmountField, createNameField } from '../../../components/form/fieldSchemas.js';
import { FormScreen } from '../../../components/form/FormScreen.js';
import { MoneyField } from '../../../components/form/MoneyField.js';
import { TextField } from '../../../components/form/TextField.js';
import { Hint } from '../../../components/Hint.js';
import { LinkButton } from '../../../components/LinkButton.js';
import { SPACING } from '../../../constants/tokens.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { idSchema } from '../../../domain/valueSchemas.js';
import { formatAmountInput } from '../../../i18n/formatNumbers.js';
import { premiumStrings, termsStrings } from '../../../i18n/termsStrings.js';
import { useDraftForm } from '../useDraftForm.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { MAX_TERM_NAME_LENGTH } from './termFields.js';

function createSchema(currency) {
  const premiumSchema = z.object({
    id: idSchema,
    name: createNameField(MAX_TERM_NAME_LENGTH),
    hourlyRate: createAmountField({ currency }),
  });
  return z.object({ premiums: z.array(premiumSchema) });
}

export function PremiumsScreen({ route }) {
  const { createId } = useServices();
  const { terms, updateTerms } = useDraftTerms(route.params.termsIndex);
  const premiums = terms.premiums.map((premium) => ({
    ...premium,
    hourlyRate: formatAmountInput(premium.hourlyRate),
  }));
  const { form, screenProps } = useDraftForm(createSchema, { premiums }, updateTerms);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'premiums' });
  const names = useWatch({ control: form.control, name: 'premiums' }).map(({ name }) => name);

  function renderAddChip(label, name) {
    return (
      <Chip
        key={label}
        role="button"
        icon="plus"
        label={label}
        aria-label={premiumStrings.add(label)}
        onPress={() => append({ id: createId(), name, hourlyRate: '' })}
      />
    );
  }

  return (
    <FormScreen title={premiumStrings.title} {...screenProps}>
      {fields.map((field, index) => (
        <Card key={field.id} style={styles.premiumCard}>
          <FieldRow>
            <TextField name={`premiums.${index}.name`} label={termsStrings.name} />
            <MoneyField name={`premiums.${index}.hourlyRate`} label={premiumStrings.rate} />
          </FieldRow>
          <LinkButton
            icon="trash-can-outline"
            color="error"
            label={premiumStrings.remove(names[index])}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Card title={premiumStrings.addTitle}>
        <ChipRow>
          {premiumStrings.presetNames
            .filter((name) => !names.includes(name))
            .map((name) => renderAddChip(name, name))}
          {renderAddChip(premiumStrings.other, '')}
        </ChipRow>
        <Hint>{premiumStrings.hint}</Hint>
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  premiumCard: { gap: 0, paddingBottom: SPACING.xxs },
});
