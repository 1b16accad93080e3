import ICAL from 'ical.js';
import { getUtcOffset, parseCalendarTime } from './calendarTimes.js';
import { expandRecurrence } from './expandRecurrence.js';
import { parseRecurrenceRule } from './recurrenceRule.js';

const WINDOW = { start: Date.UTC(2027, 0, 1), end: Date.UTC(2029, 0, 1) };

function expandWithReferenceIterator(ruleText, startText) {
  const iterator = ICAL.Recur.fromString(ruleText).iterator(ICAL.Time.fromString(startText));
  const wallClocks = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wallClock = Date.parse(`${time}Z`);
    if (wallClock > WINDOW.end) break;
    if (wallClock >= WINDOW.start) wallClocks.push(wallClock);
  }
  return wallClocks;
}

test.each([
  ['FREQ=HOURLY;INTERVAL=72', '2026-11-02'],
  ['FREQ=DAILY;INTERVAL=10', '2025-03-03'],
  ['FREQ=DAILY;BYDAY=MO,TU;BYMONTH=3,4', '2025-03-03'],
  ['FREQ=DAILY;BYHOUR=7,15;COUNT=9', '2026-12-30'],
  ['FREQ=WEEKLY;COUNT=12', '2026-11-02'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU', '2025-03-01'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;WKST=SU', '2025-03-01'],
  ['FREQ=MONTHLY', '2026-01-31'],
  ['FREQ=MONTHLY;INTERVAL=5;BYMONTHDAY=1,-1', '2025-03-01'],
  ['FREQ=MONTHLY;BYDAY=1MO,-1FR', '2025-03-03'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2025-03-31'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2025-11-27'],
  ['FREQ=YEARLY;BYYEARDAY=1,-1', '2025-01-01'],
  ['FREQ=YEARLY;BYDAY=2MO', '2025-01-13'],
])('%s from %s agrees with the iterator of ical.js', (ruleText, startDate) => {
  const startText = `${startDate}T07:00:00`;
  const rule = parseRecurrenceRule(ruleText, parseCalendarTime(startText, getUtcOffset));

  const wallClocks = expandRecurrence(rule, WINDOW, () => {});

  expect(wallClocks).not.toHaveLength(0);
  expect(wallClocks).toEqual(expandWithReferenceIterator(ruleText, startText));
});
