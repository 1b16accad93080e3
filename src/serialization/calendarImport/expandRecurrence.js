// The iterator of ical.js can loop forever inside one `next()`, turns February 29 into March 1, and
// cannot skip ahead. This expansion visits only the periods of a window, and counts its steps.
import {
  DAYS_PER_WEEK,
  EPOCH_WEEKDAY,
  getModulo,
  MILLISECONDS_PER_DAY,
} from '../../domain/dates.js';
import { MILLISECONDS_PER_MINUTE } from '../../domain/times.js';
import { getWallClockDay, MILLISECONDS_PER_HOUR } from './calendarTimes.js';

const MONTHS_PER_YEAR = 12;
/** Setting up a period takes about as long as examining this many days. */
const STEPS_PER_PERIOD = 6;
const ALL_MONTHS = listIntegers(1, MONTHS_PER_YEAR + 1);

/** For each frequency: the index of the period that has a wall clock, and a period's epoch days. */
const PERIODS = {
  DAILY: { getIndex: getWallClockDay, listDays: (index) => [index] },
  WEEKLY: {
    getIndex: (wallClock, { weekStart }) =>
      Math.floor((getWallClockDay(wallClock) + EPOCH_WEEKDAY - weekStart) / DAYS_PER_WEEK),
    listDays(index, { weekStart }) {
      const firstDay = index * DAYS_PER_WEEK - EPOCH_WEEKDAY + weekStart;
      return listIntegers(firstDay, firstDay + DAYS_PER_WEEK);
    },
  },
  MONTHLY: {
    getIndex(wallClock) {
      const value = new Date(wallClock);
      return value.getUTCFullYear() * MONTHS_PER_YEAR + value.getUTCMonth();
    },
    listDays: (index) =>
      listMonthDays(Math.floor(index / MONTHS_PER_YEAR), index % MONTHS_PER_YEAR),
  },
  YEARLY: {
    getIndex: (wallClock) => new Date(wallClock).getUTCFullYear(),
    listDays: (year, { months = ALL_MONTHS }) =>
      months.flatMap((month) => listMonthDays(year, month - 1)),
  },
  HOURLY: {
    getIndex: (wallClock, { startWallClock }) =>
      Math.floor((wallClock - startWallClock) / MILLISECONDS_PER_HOUR),
  },
};

/**
 * Returns the ascending wall clocks of `rule` within the inclusive `window`, `{ start, end }`.
 * `consumeSteps(count)` throws when the file's rules have done too much work.
 */
export function expandRecurrence(rule, window, consumeSteps) {
  const { getIndex } = PERIODS[rule.frequency];
  const endWallClock = Math.min(window.end, rule.untilWallClock);
  const lastIndex = getIndex(endWallClock, rule);
  const wallClocks = [];
  let remainingCount = rule.count ?? Infinity;

  let index = getIndex(rule.startWallClock, rule);
  // COUNT includes the occurrences before the window, so only other rules can skip those.
  if (rule.count === null && window.start > rule.startWallClock) {
    index += Math.floor((getIndex(window.start, rule) - index) / rule.interval) * rule.interval;
  }
  for (; index <= lastIndex && remainingCount > 0; index += rule.interval) {
    for (const wallClock of expandPeriod(rule, index, consumeSteps)) {
      if (wallClock < rule.startWallClock) continue;
      if (wallClock > endWallClock || remainingCount === 0) break;
      remainingCount -= 1;
      if (wallClock >= window.start) wallClocks.push(wallClock);
    }
  }
  return wallClocks;
}

function expandPeriod(rule, index, consumeSteps) {
  if (rule.frequency === 'HOURLY') {
    consumeSteps(1);
    return [rule.startWallClock + index * MILLISECONDS_PER_HOUR];
  }
  const days = PERIODS[rule.frequency].listDays(index, rule);
  consumeSteps(STEPS_PER_PERIOD + days.length * rule.hours.length * rule.minutes.length);
  const times = rule.hours.flatMap((hour) =>
    rule.minutes.map((minute) => hour * MILLISECONDS_PER_HOUR + minute * MILLISECONDS_PER_MINUTE),
  );
  return days
    .filter((day) => matchesDay(rule, day))
    .flatMap((day) => times.map((time) => day * MILLISECONDS_PER_DAY + time))
    .filter((_, setIndex, { length }) => matchesPosition(rule.setPositions, setIndex, [0, length]));
}

function matchesDay({ frequency, months, monthDays, yearDays, weekdays }, day) {
  const weekday = getModulo(day + EPOCH_WEEKDAY, DAYS_PER_WEEK);
  const weekdayEntries = weekdays?.filter((entry) => entry.weekday === weekday);
  if (weekdayEntries?.length === 0) return false;

  const value = new Date(day * MILLISECONDS_PER_DAY);
  const year = value.getUTCFullYear();
  const monthIndex = value.getUTCMonth();
  const monthBounds = getMonthBounds(year, monthIndex);
  const yearBounds = [getFirstDay(year, 0), getFirstDay(year + 1, 0)];
  const weekdayBounds = frequency === 'YEARLY' && !months ? yearBounds : monthBounds;
  const matchesWeek = ({ position }) =>
    position === 0 || matchesPosition([position], day, weekdayBounds, DAYS_PER_WEEK);
  return (
    (!months || months.includes(monthIndex + 1)) &&
    matchesPosition(monthDays, day, monthBounds) &&
    matchesPosition(yearDays, day, yearBounds) &&
    (!weekdayEntries || weekdayEntries.some(matchesWeek))
  );
}

/** Position 1 is the first `unitSize` values of `[start, end)`, and -1 the last. */
function matchesPosition(positions, value, [start, end], unitSize = 1) {
  return (
    !positions ||
    positions.includes(Math.floor((value - start) / unitSize) + 1) ||
    positions.includes(Math.floor((value - end) / unitSize))
  );
}

function getFirstDay(year, monthIndex) {
  return getWallClockDay(Date.UTC(year, monthIndex, 1));
}

function getMonthBounds(year, monthIndex) {
  return [getFirstDay(year, monthIndex), getFirstDay(year, monthIndex + 1)];
}

function listMonthDays(year, monthIndex) {
  return listIntegers(...getMonthBounds(year, monthIndex));
}

function listIntegers(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
