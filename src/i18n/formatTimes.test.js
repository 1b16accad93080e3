import { formatCompactTime, formatTime } from './formatTimes.js';

test.each([
  ['00:00', '12:00 AM'],
  ['12:05', '12:05 PM'],
  ['19:30', '7:30 PM'],
])('formatTime(%s) is %s', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  ['19:00', false, '7p'],
  ['07:30', false, '7:30a'],
  ['19:00', true, '19:00'],
])('formatCompactTime(%s, %s) is %s', (time, uses24HourClock, expected) => {
  expect(formatCompactTime(time, uses24HourClock)).toBe(expected);
});
