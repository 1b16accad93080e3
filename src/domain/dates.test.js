import { TIME_ZONES } from '../../test/timeZones.js';
import {
  addDays,
  addMonths,
  getMonthGridRange,
  getMonthRange,
  getWeekday,
  getWeekRange,
  listDates,
  toDateObject,
  toLocalDate,
} from './dates.js';

const TWO_YEARS = { startDate: '2027-01-01', endDate: '2028-12-31' };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('every date survives conversion to a Date and back', () => {
    const dates = listDates(TWO_YEARS);
    expect(dates.map((date) => toLocalDate(toDateObject(date, '00:00')))).toEqual(dates);
  });

  test('getWeekday agrees with Date', () => {
    const dates = listDates(TWO_YEARS);
    expect(dates.map(getWeekday)).toEqual(dates.map((date) => toDateObject(date).getDay()));
  });

  test('addDays counts a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  test('a leap February ends on the 29th', () => {
    expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
  });

  test('addMonths crosses New Year in both directions', () => {
    expect([addMonths('2027-12', 1), addMonths('2027-01', -1)]).toEqual(['2028-01', '2026-12']);
  });

  test('a Sunday ends a week that starts on Monday', () => {
    expect(getWeekRange('2027-01-03', 1)).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  test('a month grid covers whole weeks', () => {
    expect(getMonthGridRange('2027-01', 0)).toEqual({
      startDate: '2026-12-27',
      endDate: '2027-02-06',
    });
  });
});
