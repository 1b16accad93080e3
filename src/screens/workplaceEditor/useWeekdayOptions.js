import { useSettings } from '../../contexts/DataContext.js';
import { listWeekdays } from '../../domain/dates.js';
import { SHORT_WEEKDAY_NAMES } from '../../i18n/formatDates.js';

/** Returns ChoiceChips options for the weekdays, in the calendar's order. */
export function useWeekdayOptions() {
  const { weekStart } = useSettings();
  return listWeekdays(weekStart).map((value) => ({ value, label: SHORT_WEEKDAY_NAMES[value] }));
}
