import { Hint } from '../../components/Hint.js';
import { useNow } from '../../contexts/ClockContext.js';
import { useDataActions } from '../../contexts/DataContext.js';
import { saveShift } from '../../domain/shifts/shiftEdits.js';
import { hasEnded } from '../../domain/shifts/shiftStatus.js';
import { getTemplateOfShift } from '../../domain/shifts/shiftTemplates.js';
import { createTimestamps, getPayDate } from '../../domain/shifts/shiftTiming.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { daySheetStrings } from '../../i18n/daySheetStrings.js';
import { PromptRow } from './PromptRow.js';

/** Explains a shift that was saved in another time zone, and can move an upcoming one to this. */
export function TimeZoneRow({ shift }) {
  const now = useNow();
  const { updateSchedule } = useDataActions();
  const { startTime, endTime } = getTemplateOfShift(shift);
  const message = daySheetStrings.otherTimeZone(
    useFormatters().formatTimeRange({ startTime, endTime }),
  );
  if (hasEnded(shift, now)) return <Hint>{message}</Hint>;

  function handlePress() {
    const timestamps = createTimestamps({ date: getPayDate(shift), startTime, endTime });
    updateSchedule((schedule) => saveShift(schedule, { ...shift, ...timestamps }), {
      undoMessage: daySheetStrings.timeZoneChanged,
    });
  }

  return (
    <PromptRow message={message} actionLabel={daySheetStrings.useTimesHere} onPress={handlePress} />
  );
}
