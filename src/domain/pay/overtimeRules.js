import { MINUTES_PER_HOUR } from '../times.js';

/** Converts thresholds in hours to minutes. An omitted threshold is never reached. */
function defineRule({ day, week, fortnight, doubleTime, seventhDayRule = null }) {
  const toMinutes = (hours = Infinity) => hours * MINUTES_PER_HOUR;
  return {
    dayThreshold: toMinutes(day),
    weekThreshold: toMinutes(week),
    fortnightThreshold: toMinutes(fortnight),
    doubleTimeThreshold: toMinutes(doubleTime),
    seventhDayRule,
  };
}

/** `seventhDayRule` replaces the rule on a workweek's last day when all seven days are worked. */
export const OVERTIME_RULES = {
  weekly40: defineRule({ week: 40 }),
  daily8: defineRule({ day: 8 }),
  daily12: defineRule({ day: 12 }),
  daily8Weekly40: defineRule({ day: 8, week: 40 }),
  daily12Weekly40: defineRule({ day: 12, week: 40 }),
  daily8Biweekly80: defineRule({ day: 8, fortnight: 80 }),
  california8: defineRule({
    day: 8,
    week: 40,
    doubleTime: 12,
    seventhDayRule: defineRule({ day: 0, doubleTime: 8 }),
  }),
  california12: defineRule({ week: 40, doubleTime: 12 }),
  none: defineRule({}),
};

export function isFortnightRule(otRule) {
  return OVERTIME_RULES[otRule].fortnightThreshold !== Infinity;
}
