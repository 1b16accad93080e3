import { memo, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { MoneyField } from '../../components/form/MoneyField.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { TextField } from '../../components/form/TextField.js';
import { LinkButton } from '../../components/LinkButton.js';
import { getPayTerms } from '../../domain/pay/payTerms.js';
import { toggleItem } from '../../domain/records.js';
import { countsAsHoursWorked } from '../../domain/shifts/shiftStatus.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';

export const DetailsCard = memo(function DetailsCard({ type, workplace }) {
  const isWorked = countsAsHoursWorked({ type });
  return (
    <Card>
      {isWorked && (
        <SwitchField
          name="isExtra"
          title={shiftEditorStrings.extraShift}
          description={shiftEditorStrings.extraShiftHint}
        />
      )}
      {isWorked && workplace && <PremiumChips workplace={workplace} />}
      <TextField
        name="customName"
        label={shiftEditorStrings.customName}
        placeholder={shiftEditorStrings.customNamePlaceholder}
      />
      <TextField
        name="note"
        label={shiftEditorStrings.note}
        placeholder={shiftEditorStrings.optional}
        multiline
      />
      {isWorked && <BonusField />}
    </Card>
  );
});

/** The charge, preceptor and float pay that the workplace has on the shift's date. */
function PremiumChips({ workplace }) {
  const { formatRate } = useFormatters();
  const { field } = useController({ name: 'premiumIds' });
  const { premiums } = getPayTerms(workplace, useWatch({ name: 'date' }));
  if (premiums.length === 0) return null;

  return (
    <ChipRow>
      {premiums.map(({ id, name, rate }) => (
        <Chip
          key={id}
          role="checkbox"
          icon={field.value.includes(id) ? 'check' : 'plus'}
          label={shiftEditorStrings.premium(name, formatRate(rate))}
          isSelected={field.value.includes(id)}
          onPress={() => field.onChange(toggleItem(field.value, id))}
        />
      ))}
    </ChipRow>
  );
}

function BonusField() {
  const { getValues } = useFormContext();
  const [hadBonus] = useState(() => getValues('bonus') !== '');
  const [isRequested, setIsRequested] = useState(false);

  if (hadBonus || isRequested) {
    return <MoneyField name="bonus" label={shiftEditorStrings.bonus} autoFocus={isRequested} />;
  }
  return (
    <LinkButton
      icon="gift-outline"
      label={shiftEditorStrings.addBonus}
      onPress={() => setIsRequested(true)}
    />
  );
}
