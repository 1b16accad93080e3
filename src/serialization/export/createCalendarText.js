import ICAL from 'ical.js';
import { getEventUid } from '../../domain/export/eventUid.js';
import { isCancelled, isOnDuty } from '../../domain/shifts/shiftStatus.js';
import { MILLISECONDS_PER_MINUTE } from '../../domain/times.js';
import { exportFileStrings } from '../../i18n/exportStrings.js';
import { joinDetails } from '../../i18n/formatText.js';
import { shiftStrings } from '../../i18n/shiftStrings.js';

// RFC 5545 allows 75 octets a line, and ical.js does not count a folded line's leading space.
ICAL.foldLength = 74;

/**
 * Returns the export report as iCalendar text, without pay. `now` is in epoch milliseconds.
 * `alertMinutes` is the alarm's lead time, or null for no alarm.
 */
export function createCalendarText({ rows }, options) {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Twelves//Shift schedule//EN',
    calscale: 'GREGORIAN',
  });
  for (const row of rows) calendar.addSubcomponent(createEvent(row, options));
  return `${calendar.toString()}\r\n`;
}

function createEvent({ shift, workplace }, { now, includesNotes, alertMinutes }) {
  const summary = getSummary(shift);
  const event = createComponent('vevent', {
    uid: getEventUid(shift),
    dtstamp: toUtcTime(now),
    // A calendar replaces an event only with a later revision. Shifts store no revision number.
    sequence: Math.floor(now / MILLISECONDS_PER_MINUTE),
    dtstart: toUtcTime(shift.start),
    dtend: toUtcTime(shift.end),
    summary,
    ...(workplace && { location: workplace.name }),
    ...(includesNotes && shift.note && { description: shift.note }),
    status: isCancelled(shift) ? 'CANCELLED' : 'CONFIRMED',
    transp: isOnDuty(shift) ? 'OPAQUE' : 'TRANSPARENT',
    'x-twelves-type': shift.type,
  });
  if (alertMinutes && isOnDuty(shift)) {
    const trigger = new ICAL.Duration({ minutes: alertMinutes, isNegative: true });
    event.addSubcomponent(
      createComponent('valarm', { action: 'DISPLAY', description: summary, trigger }),
    );
  }
  return event;
}

/** A cancellation is also in the summary, for calendar apps that ignore STATUS. */
function getSummary(shift) {
  const title = joinDetails(shiftStrings.typeNames[shift.type], shift.customName);
  const needsPrefix = isCancelled(shift) && shift.type !== 'Cancelled';
  return needsPrefix ? exportFileStrings.cancelledTitle(title) : title;
}

function toUtcTime(instant) {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

function createComponent(componentName, properties) {
  const component = new ICAL.Component(componentName);
  for (const [name, value] of Object.entries(properties)) {
    component.addPropertyWithValue(name, typeof value === 'string' ? normalizeText(value) : value);
  }
  return component;
}

/** ical.js escapes "\n", but writes other line breaks and control characters as they are. */
function normalizeText(text) {
  return text.replace(/\r\n|[\r\u2028\u2029]/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, '');
}
