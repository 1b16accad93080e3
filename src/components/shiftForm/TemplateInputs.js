import { useFormContext, useWatch } from 'react-hook-form';
import { shiftStrings } from '../../i18n/shiftStrings.js';
import { DateTimeField } from '../form/DateTimeField.js';
import { FieldRow } from '../form/FieldRow.js';
import { MoneyField } from '../form/MoneyField.js';
import { SwitchField } from '../form/SwitchField.js';
import { TextField } from '../form/TextField.js';
import { setFormValues } from '../form/useSchemaForm.js';
import { getPresetEndTime } from './useTemplateDefaults.js';

/** The start and end times, and the 24-hour confirmation while they are equal. */
export function ShiftTimeFields() {
  const form = useFormContext();
  const [startTime, endTime] = useWatch({ name: ['startTime', 'endTime'] });

  return (
    <>
      <FieldRow>
        <DateTimeField
          name="startTime"
          mode="time"
          label={shiftStrings.starts}
          onChange={() => setFormValues(form, getPresetEndTime(form.getValues()))}
        />
        <DateTimeField name="endTime" mode="time" label={shiftStrings.ends} />
      </FieldRow>
      {startTime === endTime && (
        <SwitchField
          name="isFullDay"
          rules={{ deps: ['endTime'] }}
          title={shiftStrings.fullDay}
          description={shiftStrings.fullDayHint}
        />
      )}
    </>
  );
}

export function BreakField() {
  return (
    <TextField
      name="breakMin"
      label={shiftStrings.unpaidBreak}
      suffix={shiftStrings.minutesUnit}
      placeholder="0"
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

export function OnCallRateField() {
  return (
    <MoneyField
      name="onCallRate"
      label={shiftStrings.onCallRate}
      suffix={shiftStrings.perHour}
      hint={shiftStrings.onCallRateHint}
    />
  );
}
