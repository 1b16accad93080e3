import { MINUTES_PER_HOUR } from '../domain/times.js';
import { formatCount } from './formatNumbers.js';

function formatApproximateDuration(minutes) {
  return minutes < MINUTES_PER_HOUR
    ? `${minutes} min`
    : `${Math.round(minutes / MINUTES_PER_HOUR)} h`;
}

export const calendarStrings = {
  chooseMonth: 'Choose a month',
  goToToday: 'Go to today',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  today: 'today',
  noShifts: 'no shifts',
  markerNames: { holiday: 'holiday', payday: 'payday' },
  week: 'Week',
  periodNames: { single: 'Pay period', several: "Each job's pay period" },
  shortPeriodNames: { single: 'Period', several: "Each job's period" },
  empty: 'No shifts yet — add one or set up a rotation.',
  noUpcomingShifts: 'No upcoming shifts',
  noUpcomingShiftsHint: 'Add your next one',
  noFilterMatch: 'None here this month',
  showAllWorkplaces: 'Show all workplaces',
  otherTimeZone: 'Check time zone',
  nextShift: 'Next shift',
  currentShift: 'Current shift',
  onShiftUntil: (time) => `On now, until ${time}`,
  startsInMinutes: (minutes) => `in ${formatApproximateDuration(minutes)}`,
  startsInDays: (dayCount) => `in ${formatCount(dayCount, 'day')}`,
  minutesLeft: (minutes) => `${formatApproximateDuration(minutes)} left`,
  quickAdd: 'Quick add',
  quickAddHint: 'Tap days to add or remove',
  otherTimes: 'Other times',
  usualShifts: 'Your usual shifts',
  removeEditedTitle: 'Remove this shift?',
  removeEditedMessage: (date) =>
    `The shift on ${date} has a note or other details, which go with it.`,
  removeShift: 'Remove shift',
  keepShift: 'Keep it',
};
