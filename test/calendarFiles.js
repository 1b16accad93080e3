import { readFileSync } from 'node:fs';
import { addDays } from '../src/domain/dates.js';

export const ROSTER_NAMES = ['utc-feed.ics', 'zoned-feed.ics', 'floating-feed.ics'];

/** US Central time, as Outlook writes it. */
export const WINDOWS_TIME_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:Central Standard Time',
  'BEGIN:STANDARD',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0500',
  'TZOFFSETTO:-0600',
  'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11',
  'END:STANDARD',
  'BEGIN:DAYLIGHT',
  'DTSTART:16010101T020000',
  'TZOFFSETFROM:-0600',
  'TZOFFSETTO:-0500',
  'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3',
  'END:DAYLIGHT',
  'END:VTIMEZONE',
].join('\r\n');

/** Jest and Playwright both run from the repository's root. */
export function readRoster(fileName) {
  return readFileSync(`test/fixtures/rosters/${fileName}`, 'utf8');
}

export function buildCalendar(...components) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

export function buildEvent(...lines) {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

function formatFloatingTime(date, time) {
  return `${date}T${time}00`.replace(/[-:]/g, '');
}

/** A floating 07:00–19:00 event named "ICU". An earlier `endTime` is on the next day. */
export function buildShiftEvent(
  uid,
  date,
  { title = 'ICU', startTime = '07:00', endTime = '19:00', lines = [] } = {},
) {
  return buildEvent(
    `UID:${uid}`,
    `SUMMARY:${title}`,
    `DTSTART:${formatFloatingTime(date, startTime)}`,
    `DTEND:${formatFloatingTime(endTime > startTime ? date : addDays(date, 1), endTime)}`,
    ...lines,
  );
}

/** Three 12-hour shifts a week for six weeks, from Monday 2027-01-18. */
export function buildSixWeekRoster() {
  const events = Array.from({ length: 18 }, (_, index) =>
    buildShiftEvent(
      `roster-${index}`,
      addDays('2027-01-18', Math.floor(index / 3) * 7 + (index % 3)),
    ),
  );
  return buildCalendar(...events);
}

/** One-hour events, 03:00 to 23:00 each day from 2027-01-13, with `titleCount` distinct titles. */
export function buildLargeCalendar(eventCount, titleCount = 1) {
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const events = Array.from({ length: eventCount }, (_, index) =>
    buildShiftEvent(`large-${index}`, addDays('2027-01-13', Math.floor(index / 20)), {
      title: `Unit ${(index % titleCount) + 1}`,
      startTime: formatHour((index % 20) + 3),
      endTime: formatHour((index % 20) + 4),
    }),
  );
  return buildCalendar(...events);
}
