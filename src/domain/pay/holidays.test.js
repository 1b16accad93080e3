import { getHolidayDate } from './holidays.js';

test.each([
  ['martinLutherKingDay', '2027-01-18'],
  ['presidentsDay', '2027-02-15'],
  ['memorialDay', '2027-05-31'],
  ['memorialDay', '2026-05-25'],
  ['independenceDay', '2027-07-04'],
  ['laborDay', '2027-09-06'],
  ['columbusDay', '2027-10-11'],
  ['thanksgiving', '2027-11-25'],
  ['thanksgiving', '2029-11-22'],
  ['dayAfterThanksgiving', '2030-11-29'],
  ['easter', '2025-04-20'],
  ['easter', '2027-03-28'],
  ['easter', '2028-04-16'],
  ['easter', '2038-04-25'],
  ['easter', '2049-04-18'],
  ['easter', '2076-04-19'],
])('%s falls on %s', (key, expectedDate) => {
  expect(getHolidayDate(key, Number(expectedDate.slice(0, 4)))).toBe(expectedDate);
});
