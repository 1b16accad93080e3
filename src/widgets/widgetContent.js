import { getTextColorOn, LOST_WORKPLACE_COLOR } from '../constants/colors.js';
import { countDaysBetween, toLocalDate } from '../domain/dates.js';
import { hasStarted } from '../domain/shifts/shiftStatus.js';
import { getLocalTiming } from '../domain/shifts/shiftTiming.js';
import { CALENDAR_LINK, createDayLink } from '../domain/widget/deepLinks.js';
import { WIDGET_SHIFT_COUNT } from '../domain/widget/widgetTimeline.js';
import { commonStrings } from '../i18n/commonStrings.js';
import { formatDate, formatRelativeDay } from '../i18n/formatDates.js';
import { joinDetails, joinSpoken } from '../i18n/formatText.js';
import { formatCompactTimeRange, formatTime } from '../i18n/formatTimes.js';
import { describeShift, shiftStrings } from '../i18n/shiftStrings.js';
import { widgetStrings } from '../i18n/widgetStrings.js';

const DAYS_PER_YEAR = 365;

/**
 * Returns the text, colours and links that both platforms show for a timeline entry: either
 * `{ url, message }` or `{ url, nextShift, laterShifts, endNote }`. It contains no null or
 * undefined, because iOS stores it in a property list.
 *
 * `options` is `{ uses24HourClock, usesRelativeDays }`; the latter allows "Tomorrow" and "On now".
 */
export function createWidgetContent({ startInstant, next, isExpired }, options) {
  if (next.length === 0) {
    return { url: CALENDAR_LINK, message: isExpired ? widgetStrings.expired : widgetStrings.empty };
  }
  const [nextShift, ...laterShifts] = next.map((item) => formatItem(item, startInstant, options));
  const endNote = next.length < WIDGET_SHIFT_COUNT ? widgetStrings.noLaterShifts : '';
  return { url: nextShift.url, nextShift, laterShifts, endNote };
}

function formatItem(item, now, { uses24HourClock, usesRelativeDays }) {
  const timing = getLocalTiming(item);
  const day = formatDay(item, now, usesRelativeDays);
  const workplaceName = item.workplaceName ?? commonStrings.lostWorkplace;
  const title = joinDetails(shiftStrings.typeNames[item.type], item.customName);
  const timeRange = formatCompactTimeRange(timing, uses24HourClock);

  return {
    url: createDayLink(timing.date),
    type: item.type,
    title,
    color: item.color,
    textColor: getTextColorOn(item.color),
    day,
    startTime: formatTime(timing.startTime, uses24HourClock),
    endTime: widgetStrings.endsAt(formatTime(timing.endTime, uses24HourClock)),
    summary: joinDetails(timeRange, title),
    workplaceName,
    workplaceColor: item.workplaceColor ?? LOST_WORKPLACE_COLOR,
    spokenLabel: joinSpoken(day, describeShift(item, { name: workplaceName }, uses24HourClock)),
  };
}

function formatDay(item, now, usesRelativeDays) {
  const date = toLocalDate(item.start);
  const today = toLocalDate(now);
  const dayCount = countDaysBetween(today, date);
  if (usesRelativeDays && hasStarted(item, now)) return widgetStrings.onNow;
  if (usesRelativeDays && dayCount <= 1) return formatRelativeDay(getLocalTiming(item), today);
  // The year does not fit a narrow widget, so it appears only for an otherwise ambiguous date.
  return formatDate(date, dayCount < DAYS_PER_YEAR ? date : today);
}
