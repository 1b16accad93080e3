// A DateTimePicker is mounted while it is open. Its props are `mode` ("date" or "time"), `value`
// (`YYYY-MM-DD` or `HH:mm`), `title`, `weekStart`, `uses24HourClock`, `onConfirm(value)` and
// `onDismiss()`.
import { toDateObject, toLocalDate } from '../../domain/dates.js';
import { toLocalTime } from '../../domain/times.js';
import { MAX_YEAR, MIN_YEAR } from '../../domain/valueSchemas.js';

/** No time zone changed its offset on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = '2024-01-17';

export function toPickerDate(mode, value) {
  return mode === 'date' ? toDateObject(value) : toDateObject(TIME_REFERENCE_DATE, value);
}

export function fromPickerDate(mode, pickerDate) {
  return mode === 'date' ? toLocalDate(pickerDate) : toLocalTime(pickerDate);
}

export function getPickerBounds() {
  return {
    minimumDate: toDateObject(`${MIN_YEAR + 1}-01-01`),
    maximumDate: toDateObject(`${MAX_YEAR - 1}-12-31`),
  };
}
