import { useController } from 'react-hook-form';
import { WORKPLACE_COLORS } from '../../constants/colors.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { Card } from '../Card.js';
import { ColorPicker } from '../ColorPicker.js';
import { MoneyField } from '../form/MoneyField.js';
import { TextField } from '../form/TextField.js';

export function BasicFieldsCard({ title, rateHint }) {
  const { field: colorField } = useController({ name: 'color' });
  return (
    <Card title={title}>
      <TextField
        name="name"
        label={workplaceStrings.name}
        placeholder={workplaceStrings.namePlaceholder}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BaseRateField hint={rateHint} />
      <ColorPicker
        label={workplaceStrings.color}
        palette={WORKPLACE_COLORS}
        value={colorField.value}
        onChange={colorField.onChange}
      />
    </Card>
  );
}

export function BaseRateField({ hint }) {
  return (
    <MoneyField
      name="baseRate"
      label={workplaceStrings.baseRate}
      suffix={shiftStrings.perHour}
      hint={hint}
    />
  );
}
