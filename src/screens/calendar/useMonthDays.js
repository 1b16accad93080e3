import { useMemo } from 'react';
import { getShiftColor, getWorkplaceColor } from '../../constants/shiftColors.js';
import { useToday } from '../../contexts/ClockContext.js';
import { useSettings } from '../../contexts/DataContext.js';
import { getMonth, getMonthGridRange, listWeeks } from '../../domain/dates.js';
import { listDayMarkers } from '../../domain/pay/dayMarkers.js';
import { groupBy } from '../../domain/records.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import { isCancelled } from '../../domain/shifts/shiftStatus.js';
import { getLocalStartDate, getPaidMinutes } from '../../domain/shifts/shiftTiming.js';
import { toLocalTime } from '../../domain/times.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { joinSpoken } from '../../i18n/formatText.js';

/** Returns the weeks of `month` as rows of the plain values that a DayCell displays. */
export function useMonthDays(schedule, month, workplaceId) {
  const { weekStart } = useSettings();
  const today = useToday();
  const formatters = useFormatters();

  return useMemo(() => {
    const query = { ...getMonthGridRange(month, weekStart), workplaceId };
    const shiftsByDate = groupBy(listShifts(schedule, query), getLocalStartDate);
    const markersByDate = groupBy(listDayMarkers(schedule, query), (marker) => marker.date);

    function createDay(date) {
      const chips = (shiftsByDate.get(date) ?? [])
        .map((shift) => createChip(shift, findWorkplace(schedule, shift.workplaceId), formatters))
        // A cancelled shift must not push a real one out of the cell.
        .sort((first, second) => Number(first.isCancelled) - Number(second.isCancelled));
      const markerKinds = [...new Set(markersByDate.get(date)?.map((marker) => marker.kind))];
      const label = joinSpoken(
        formatters.formatLongDate(date),
        ...chips.map((chip) => chip.description),
        chips.length === 0 && calendarStrings.noShifts,
        ...markerKinds.map((kind) => calendarStrings.markerNames[kind]),
        date === today && calendarStrings.today,
      );
      return {
        date,
        label,
        chips,
        markerKinds,
        isToday: date === today,
        isInMonth: getMonth(date) === month,
      };
    }

    return listWeeks(query).map((dates) => dates.map(createDay));
  }, [schedule, month, weekStart, workplaceId, today, formatters]);
}

function createChip(shift, workplace, { describeShift, formatCompactTime }) {
  const color = getShiftColor(shift, workplace);
  const timeCaption =
    shift.type === 'PaidTimeOff'
      ? formatHours(getPaidMinutes(shift))
      : formatCompactTime(toLocalTime(shift.start));
  return {
    type: shift.type,
    color,
    edgeColor: isCancelled(shift) ? color : getWorkplaceColor(workplace),
    caption: shift.customName || timeCaption,
    description: describeShift(shift, workplace),
    isCancelled: isCancelled(shift),
  };
}
