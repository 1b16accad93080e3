// What an event's title and times suggest. No guess pays more than an ordinary shift would.
import { MAX_CUSTOM_NAME_LENGTH } from '../shifts/shiftSchema.js';

const ON_CALL = /\b(on.?call|stand.?by|call(?!.?(off|out|back|in|cent(er|re))\b))\b/i;
const PAID_TIME_OFF = /\b(pto|paid time off|vacation|annual leave)\b/i;
const TIME_OFF = /\b(off|unavailable|unpaid|leave|sick|loa|fmla|call(ed)?.?out|request(ed)?)\b/i;
const OVERTIME = /\b(ot|overtime|extra)\b/i;
const CANCELLED = /\bcancell?ed\b/i;
const TYPE_NAME_ONLY = /^(days?|nights?|on.?call|pto|(8|12).hour)( shift)?$/i;

/** A shift is a Night when its midpoint is in these hours. */
const NIGHT_MIDPOINT_HOURS = { start: 21, end: 5 };

/** Never returns OT, which pays more and also abbreviates occupational therapy. */
export function guessShiftType({ title, start, end }) {
  if (ON_CALL.test(title)) return 'OnCall';
  if (PAID_TIME_OFF.test(title)) return 'PaidTimeOff';
  const hour = new Date((Date.parse(start) + Date.parse(end)) / 2).getHours();
  return hour >= NIGHT_MIDPOINT_HOURS.start || hour < NIGHT_MIDPOINT_HOURS.end ? 'Night' : 'Day';
}

/** Returns "OnCall" or "PaidTimeOff", the types that a title can imply, or "" for ordinary work. */
export function getTypeCategory(type) {
  return type === 'OnCall' || type === 'PaidTimeOff' ? type : '';
}

/**
 * Returns what the title means for pay: "timeOff" or a type category. For an all-day event it is
 * the title itself, without the separator of an import tag.
 */
export function getEventCategory({ title, isAllDay, declaredType }, guessedType) {
  if (isAllDay) return title.toLowerCase().replaceAll('|', '').slice(0, MAX_CUSTOM_NAME_LENGTH);
  return !declaredType && suggestsTimeOff(title) ? 'timeOff' : getTypeCategory(guessedType);
}

/** Whether `title` reads as time off that may be unpaid, or as a request that may be declined. */
export function suggestsTimeOff(title) {
  return TIME_OFF.test(title.replace(PAID_TIME_OFF, ''));
}

export function suggestsOvertime(title) {
  return OVERTIME.test(title);
}

export function suggestsCancellation(title) {
  return CANCELLED.test(title);
}

/** Returns null for a title that only repeats a type, so that the chip shows the start time. */
export function toCustomName({ title, declaredType }) {
  if (TYPE_NAME_ONLY.test(title)) return null;
  // An export from Twelves has the title "Type" or "Type · Name".
  const fullName = declaredType ? title.replace(/^[^·]*(· ?)?/, '') : title;
  const name = fullName.slice(0, MAX_CUSTOM_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  return name.trim() || null;
}
