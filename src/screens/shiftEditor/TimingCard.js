import { Card } from '../../components/Card.js';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { Notice } from '../../components/Notice.js';
import {
  BreakField,
  OnCallRateField,
  ShiftTimeFields,
} from '../../components/shiftForm/TemplateInputs.js';
import { useSchedule } from '../../contexts/DataContext.js';
import { getWeekday, toLocalDate } from '../../domain/dates.js';
import { findOverlappingShifts } from '../../domain/shifts/shiftOverlaps.js';
import { isCancelled } from '../../domain/shifts/shiftStatus.js';
import {
  getLocalStartDate,
  getOffsetChange,
  getPaidMinutes,
} from '../../domain/shifts/shiftTiming.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { WEEKDAY_NAMES } from '../../i18n/formatDates.js';
import { joinDetails } from '../../i18n/formatText.js';
import { shiftEditorStrings } from '../../i18n/shiftEditorStrings.js';
import { getShiftTitle, getWorkplaceName, shiftStrings } from '../../i18n/shiftStrings.js';

/** `draftShift` is null while the form is invalid. */
export function TimingCard({ type, draftShift }) {
  return (
    <Card title={shiftEditorStrings.when} detail={draftShift && describeDuration(draftShift)}>
      <FieldRow>
        <DateTimeField name="date" mode="date" label={shiftEditorStrings.date} />
        <BreakField />
      </FieldRow>
      <ShiftTimeFields />
      {type === 'OnCall' && <OnCallRateField />}
      {draftShift && <TimingNotices shift={draftShift} />}
    </Card>
  );
}

function describeDuration(shift) {
  const endDate = toLocalDate(shift.end);
  return joinDetails(
    isCancelled(shift)
      ? shiftStrings.statuses.cancelled
      : shiftStrings.paidTime(shift.type, getPaidMinutes(shift)),
    endDate !== getLocalStartDate(shift) &&
      shiftEditorStrings.endsOn(WEEKDAY_NAMES[getWeekday(endDate)]),
  );
}

function TimingNotices({ shift }) {
  const { formatShiftTimes } = useFormatters();
  const schedule = useSchedule();
  const [overlappingShift] = findOverlappingShifts(schedule, shift);
  const hasClockChange = getOffsetChange(shift) !== 0;

  return (
    <>
      {hasClockChange && <Notice message={shiftEditorStrings.clocksChange} />}
      {overlappingShift && (
        <Notice
          tone="warning"
          message={shiftEditorStrings.overlap(
            getShiftTitle(overlappingShift),
            getWorkplaceName(findWorkplace(schedule, overlappingShift.workplaceId)),
            formatShiftTimes(overlappingShift),
          )}
        />
      )}
    </>
  );
}
