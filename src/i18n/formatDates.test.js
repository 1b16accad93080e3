import { formatDateRange } from './formatDates.js';

test.each([
  ['2027-01-10', '2027-01-16', 'Jan 10–16'],
  ['2027-01-31', '2027-02-13', 'Jan 31 – Feb 13'],
  ['2026-12-27', '2027-01-09', 'Dec 27 – Jan 9'],
  ['2026-06-07', '2026-06-20', 'Jun 7–20, 2026'],
  ['2027-12-26', '2028-01-08', 'Dec 26, 2027 – Jan 8, 2028'],
])('on 2027-01-12, %s to %s reads "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-12')).toBe(expected);
});
