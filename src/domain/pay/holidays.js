import {
  addDays,
  DAYS_PER_WEEK,
  getModulo,
  getWeekday,
  MILLISECONDS_PER_DAY,
  toEpochDay,
} from '../dates.js';

const MONDAY = 1;
const THURSDAY = 4;

function getWeekdayOnOrAfter(date, weekday) {
  return addDays(date, getModulo(weekday - getWeekday(date), DAYS_PER_WEEK));
}

/** Gregorian Easter: the first Sunday after the ecclesiastical full moon (Gauss's algorithm). */
function getEasterDate(year) {
  const lunarCycleIndex = year % 19;
  const century = Math.floor(year / 100);
  const lunarShift = 15 + century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * lunarCycleIndex + lunarShift) % 30;
  const correction = moonOffset === 29 || (moonOffset === 28 && lunarCycleIndex > 10) ? 1 : 0;
  const fullMoonDate = addDays(`${year}-03-21`, moonOffset - correction);
  return getWeekdayOnOrAfter(addDays(fullMoonDate, 1), 0);
}

/** Maps each stored key to a function from a year to that year's actual, not observed, date. */
const YEARLY_HOLIDAYS = {
  newYearsDay: (year) => `${year}-01-01`,
  martinLutherKingDay: (year) => getWeekdayOnOrAfter(`${year}-01-15`, MONDAY),
  presidentsDay: (year) => getWeekdayOnOrAfter(`${year}-02-15`, MONDAY),
  easter: getEasterDate,
  memorialDay: (year) => getWeekdayOnOrAfter(`${year}-05-25`, MONDAY),
  juneteenth: (year) => `${year}-06-19`,
  independenceDay: (year) => `${year}-07-04`,
  laborDay: (year) => getWeekdayOnOrAfter(`${year}-09-01`, MONDAY),
  columbusDay: (year) => getWeekdayOnOrAfter(`${year}-10-08`, MONDAY),
  veteransDay: (year) => `${year}-11-11`,
  thanksgiving: (year) => getWeekdayOnOrAfter(`${year}-11-22`, THURSDAY),
  dayAfterThanksgiving: (year) => addDays(YEARLY_HOLIDAYS.thanksgiving(year), 1),
  christmasEve: (year) => `${year}-12-24`,
  christmas: (year) => `${year}-12-25`,
  newYearsEve: (year) => `${year}-12-31`,
};

export const YEARLY_HOLIDAY_KEYS = Object.keys(YEARLY_HOLIDAYS);

export const COMMON_HOLIDAY_KEYS = [
  'newYearsDay',
  'memorialDay',
  'independenceDay',
  'laborDay',
  'thanksgiving',
  'christmas',
];

export function isYearlyHoliday(holiday) {
  return YEARLY_HOLIDAY_KEYS.includes(holiday);
}

/** `holiday` is a yearly holiday's key or a date; a date is returned unchanged. */
export function getHolidayDate(holiday, year) {
  return isYearlyHoliday(holiday) ? YEARLY_HOLIDAYS[holiday](year) : holiday;
}

/** Returns `findHoliday(epochDay)`, which gives that day's entry of `holidays`, or undefined. */
export function createHolidayLookup(holidays) {
  const holidaysByYear = new Map();
  return function findHoliday(epochDay) {
    const year = new Date(epochDay * MILLISECONDS_PER_DAY).getUTCFullYear();
    if (!holidaysByYear.has(year)) {
      const entries = holidays.map((holiday) => [
        toEpochDay(getHolidayDate(holiday, year)),
        holiday,
      ]);
      holidaysByYear.set(year, new Map(entries));
    }
    return holidaysByYear.get(year).get(epochDay);
  };
}
