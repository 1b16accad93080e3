import { useSettings } from '../contexts/DataContext.js';
import { useDevicePreferences } from '../contexts/DevicePreferencesContext.js';
import { useServices } from '../contexts/ServicesContext.js';

/**
 * Shows the device's picker while mounted. It takes `mode` ("date" or "time"), `value`, `title`,
 * `onConfirm(value)` and `onDismiss()`.
 */
export function DateTimePrompt(props) {
  const { DateTimePicker } = useServices();
  const { weekStart } = useSettings();
  const { uses24HourClock } = useDevicePreferences();
  return <DateTimePicker weekStart={weekStart} uses24HourClock={uses24HourClock} {...props} />;
}
