import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ColorPicker } from '../../components/ColorPicker.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { ShiftTypePicker } from '../../components/shiftForm/ShiftTypePicker.js';
import { SHIFT_TYPE_COLORS } from '../../constants/colors.js';
import { DEFAULT_TYPE_COLORS } from '../../domain/shifts/shiftTypes.js';
import { workplaceSchema } from '../../domain/workplaces/workplaceSchema.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { workplaceStrings } from '../../i18n/workplaceStrings.js';
import { useDraftForm } from './useDraftForm.js';
import { useDraftTerms } from './WorkplaceDraftContext.js';

function createSchema() {
  return workplaceSchema.pick({ typeColors: true });
}

export function ShiftColorsScreen() {
  const { terms: workplace, updateTerms } = useDraftTerms();
  const { form, screenProps } = useDraftForm(
    createSchema,
    { typeColors: workplace.typeColors },
    updateTerms,
  );
  const { field } = useController({ control: form.control, name: 'typeColors' });
  const [type, setType] = useState('Day');
  const paletteTitle = workplaceStrings.colorOfType(shiftStrings.typeNames[type]);

  return (
    <FormScreen title={workplaceStrings.shiftColors} {...screenProps}>
      <ShiftTypePicker workplace={{ typeColors: field.value }} value={type} onChange={setType} />
      <Card title={paletteTitle}>
        <ColorPicker
          label={paletteTitle}
          palette={SHIFT_TYPE_COLORS}
          value={field.value[type]}
          onChange={(color) => field.onChange({ ...field.value, [type]: color })}
        />
      </Card>
      <Button
        variant="text"
        icon="restore"
        label={workplaceStrings.resetColors}
        onPress={() => field.onChange(DEFAULT_TYPE_COLORS)}
      />
    </FormScreen>
  );
}
