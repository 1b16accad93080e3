import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { fromPickerDate, toPickerDate } from './pickerValues.js';

/** Shows the system dialog while mounted. See pickerValues.js for the props. */
export function AndroidDateTimePicker({
  mode,
  value,
  weekStart,
  uses24HourClock,
  onConfirm,
  onDismiss,
}) {
  const handleValueChange = useEffectEvent((_, pickerDate) =>
    onConfirm(fromPickerDate(mode, pickerDate)),
  );
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock,
      firstDayOfWeek: weekStart,
      onValueChange: handleValueChange,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
