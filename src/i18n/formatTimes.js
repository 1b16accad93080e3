import { getWeekday, toLocalDate } from '../domain/dates.js';
import { getLocalTiming } from '../domain/shifts/shiftTiming.js';
import { SHORT_WEEKDAY_NAMES } from './formatDates.js';

function getTwelveHourParts(time) {
  const [hours, minutes] = time.split(':');
  return { hour: Number(hours) % 12 || 12, minutes, meridiem: Number(hours) < 12 ? 'AM' : 'PM' };
}

/** "7:00 PM" or "19:00". `time` is `HH:mm`. */
export function formatTime(time, uses24HourClock) {
  if (uses24HourClock) return time;
  const { hour, minutes, meridiem } = getTwelveHourParts(time);
  return `${hour}:${minutes} ${meridiem}`;
}

/** "7 PM", "7:30 AM" or "19:00". */
export function formatShortTime(time, uses24HourClock) {
  return uses24HourClock ? time : formatTime(time, false).replace(':00', '');
}

/** "7p", "7:30a" or "19:00", for a chip. */
export function formatCompactTime(time, uses24HourClock) {
  return formatShortTime(time, uses24HourClock).replace(' AM', 'a').replace(' PM', 'p');
}

/** "7p–7:30a" */
export function formatCompactTimeRange({ startTime, endTime }, uses24HourClock) {
  return [startTime, endTime].map((time) => formatCompactTime(time, uses24HourClock)).join('–');
}

/** "7:00 PM – 7:30 AM" */
export function formatTimeRange({ startTime, endTime }, uses24HourClock) {
  return `${formatTime(startTime, uses24HourClock)} – ${formatTime(endTime, uses24HourClock)}`;
}

/** "7:00 PM – 7:00 AM Sat" in device time; the weekday appears for an end on a later day. */
export function formatShiftTimes(shift, uses24HourClock) {
  const timing = getLocalTiming(shift);
  const endDate = toLocalDate(shift.end);
  const suffix = endDate === timing.date ? '' : ` ${SHORT_WEEKDAY_NAMES[getWeekday(endDate)]}`;
  return formatTimeRange(timing, uses24HourClock) + suffix;
}
