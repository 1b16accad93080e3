import { DAYS_PER_WEEK } from '../dates.js';
import { groupBy } from '../records.js';
import { MINUTES_PER_DAY } from '../times.js';
import { OVERTIME_RULES } from './overtimeRules.js';

/**
 * Assigns each worked minute one category. `entries` are one workplace's worked shifts in time
 * order, covering whole workweeks (see `createEntries` in shiftPay.js). Returns a Map from each
 * entry to its `{ regular, overtime, doubleTime, holiday }` minutes.
 */
export function categorizeMinutes(entries) {
  const seventhDayDates = findSeventhDayDates(entries);
  const getDayCounter = createCounterLookup();
  const getWeekCounter = createCounterLookup();
  const getFortnightCounter = createCounterLookup();

  const minutesByEntry = new Map();
  for (const entry of entries) {
    const weekRule = OVERTIME_RULES[entry.weekTerms.otRule];
    const rule = (seventhDayDates.has(entry.payDate) && weekRule.seventhDayRule) || weekRule;
    const counters = {
      day: getDayCounter(entry.payDate),
      week: getWeekCounter(entry.workweek.startDate),
      fortnight: getFortnightCounter(entry.fortnight.startDate),
    };
    minutesByEntry.set(entry, categorizeShift(entry, rule, counters));
  }
  return minutesByEntry;
}

/** Returns the last date of each workweek in which all seven days are worked. */
function findSeventhDayDates(entries) {
  const dates = new Set();
  for (const [endDate, weekEntries] of groupBy(entries, (entry) => entry.workweek.endDate)) {
    const workedDates = new Set(weekEntries.map((entry) => entry.payDate));
    if (workedDates.size === DAYS_PER_WEEK) dates.add(endDate);
  }
  return dates;
}

function createCounterLookup() {
  const counters = new Map();
  return function getCounter(key) {
    if (!counters.has(key)) counters.set(key, { regularMinutes: 0, workedMinutes: 0 });
    return counters.get(key);
  };
}

/** Categorizes one shift and adds its minutes to the `day`, `week` and `fortnight` counters. */
function categorizeShift({ shift, terms, intervals }, rule, { day, week, fortnight }) {
  const isAllOvertime = shift.type === 'OT' || shift.isExtra;
  const minutes = { regular: 0, overtime: 0, doubleTime: 0, holiday: 0 };

  for (const { start, end } of intervals) {
    const isHoliday = terms.findHoliday(Math.floor(start / MINUTES_PER_DAY)) !== undefined;

    // Each iteration consumes minutes up to the next threshold, where the category can change.
    let remainingMinutes = end - start;
    while (remainingMinutes > 0) {
      const minutesToDoubleTime = rule.doubleTimeThreshold - day.workedMinutes;
      const minutesToOvertime = Math.min(
        rule.dayThreshold - day.regularMinutes,
        rule.weekThreshold - week.regularMinutes,
        rule.fortnightThreshold - fortnight.regularMinutes,
      );
      const isApplicable = {
        doubleTime: minutesToDoubleTime <= 0,
        overtime: isAllOvertime || minutesToOvertime <= 0,
        holiday: isHoliday,
        regular: true,
      };
      const category = terms.categoryPriority.find((candidate) => isApplicable[candidate]);
      const minuteCount = Math.min(
        remainingMinutes,
        isApplicable.doubleTime ? Infinity : minutesToDoubleTime,
        category === 'regular' ? minutesToOvertime : Infinity,
      );

      minutes[category] += minuteCount;
      remainingMinutes -= minuteCount;
      day.workedMinutes += minuteCount;
      if (category === 'regular') {
        day.regularMinutes += minuteCount;
        week.regularMinutes += minuteCount;
        fortnight.regularMinutes += minuteCount;
      }
    }
  }
  return minutes;
}
