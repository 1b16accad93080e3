import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Icon } from '../../components/Icon.js';
import { ShiftIcon } from '../../components/ShiftIcon.js';
import { useNow, useToday } from '../../contexts/ClockContext.js';
import { useSchedule } from '../../contexts/DataContext.js';
import {
  useCalendarPosition,
  useSelectionActions,
  useWorkplaceFilter,
} from '../../contexts/SelectionContext.js';
import { countDaysBetween, getMonthRange } from '../../domain/dates.js';
import { listShifts } from '../../domain/shifts/listShifts.js';
import { hasStarted } from '../../domain/shifts/shiftStatus.js';
import {
  getLocalStartDate,
  getLocalTiming,
  isInDeviceTimeZone,
} from '../../domain/shifts/shiftTiming.js';
import { listUpcomingShifts } from '../../domain/shifts/upcomingShifts.js';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '../../domain/times.js';
import { findWorkplace } from '../../domain/workplaces/workplaceQueries.js';
import { useEditorNavigation } from '../../hooks/useEditorNavigation.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { calendarStrings } from '../../i18n/calendarStrings.js';
import { joinSpoken } from '../../i18n/formatText.js';
import { getWorkplaceName } from '../../i18n/shiftStrings.js';
import { StatusCardLayout } from './StatusCardLayout.js';

/** The current or next shift at any workplace, or else why the calendar shows none. */
export function StatusCard() {
  const schedule = useSchedule();
  const now = useNow();
  const { month } = useCalendarPosition();
  const workplaceId = useWorkplaceFilter();
  const { selectWorkplace } = useSelectionActions();
  const openEditor = useEditorNavigation();
  const [nextShift] = useMemo(() => listUpcomingShifts(schedule, now, 1), [schedule, now]);
  const isFilterUnmatched = useMemo(
    () =>
      workplaceId !== null &&
      listShifts(schedule, { ...getMonthRange(month), workplaceId }).length === 0,
    [schedule, month, workplaceId],
  );

  if (schedule.shifts.length === 0 && schedule.rotations.length === 0) {
    return (
      <StatusCardLayout
        leading={<Icon name="calendar-heart" color="primary" />}
        message={calendarStrings.empty}
        onPress={() => openEditor('ShiftEditor')}
      />
    );
  }
  if (isFilterUnmatched) {
    return (
      <StatusCardLayout
        leading={<Icon name="filter-remove-outline" color="primary" />}
        title={calendarStrings.noFilterMatch}
        detail={calendarStrings.showAllWorkplaces}
        onPress={() => selectWorkplace(null)}
      />
    );
  }
  if (!nextShift) {
    return (
      <StatusCardLayout
        leading={<Icon name="coffee-outline" color="primary" />}
        title={calendarStrings.noUpcomingShifts}
        detail={calendarStrings.noUpcomingShiftsHint}
        onPress={() => openEditor('ShiftEditor')}
      />
    );
  }
  return (
    <NextShiftCard shift={nextShift} workplace={findWorkplace(schedule, nextShift.workplaceId)} />
  );
}

function NextShiftCard({ shift, workplace }) {
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const { showShift } = useSelectionActions();
  const { formatRelativeDay, formatTime } = useFormatters();
  const timing = getLocalTiming(shift);
  const isCurrent = hasStarted(shift, now);
  const title = isCurrent
    ? calendarStrings.onShiftUntil(formatTime(timing.endTime))
    : `${formatRelativeDay(timing)}, ${formatTime(timing.startTime)}`;
  const countdown = formatCountdown(shift, now, today);
  const detail = isInDeviceTimeZone(shift)
    ? getWorkplaceName(workplace)
    : calendarStrings.otherTimeZone;
  const heading = isCurrent ? calendarStrings.currentShift : calendarStrings.nextShift;

  function handlePress() {
    showShift(shift);
    navigation.navigate('DaySheet', { date: timing.date });
  }

  return (
    <StatusCardLayout
      aria-label={joinSpoken(heading, title, detail, countdown)}
      leading={<ShiftIcon shift={shift} workplace={workplace} />}
      title={title}
      detail={detail}
      detailSuffix={countdown}
      onPress={handlePress}
    />
  );
}

function formatCountdown(shift, now, today) {
  const countMinutesTo = (timestamp) =>
    Math.ceil((Date.parse(timestamp) - now) / MILLISECONDS_PER_MINUTE);
  if (hasStarted(shift, now)) return calendarStrings.minutesLeft(countMinutesTo(shift.end));

  const minutes = countMinutesTo(shift.start);
  return minutes <= MINUTES_PER_DAY
    ? calendarStrings.startsInMinutes(minutes)
    : calendarStrings.startsInDays(countDaysBetween(today, getLocalStartDate(shift)));
}
