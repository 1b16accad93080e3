import { isInRange } from '../dates.js';
import { memoizeByIdentity } from '../records.js';
import { MINUTES_PER_HOUR } from '../times.js';
import { isFortnightRule } from './overtimeRules.js';
import { createHourlyItem, mergePayItems, sumPayLines } from './payItems.js';

/**
 * Returns `getRegularRate(entry)`: the US federal regular rate over the entry's workweek, or over
 * its 14 days under the 8/80 rule. `entries` are one workplace's shifts, covering those ranges.
 */
export function createRegularRateLookup(entries) {
  const getRateOfRange = memoizeByIdentity((range) =>
    calculateRegularRate(entries.filter((entry) => isInRange(entry.payDate, range))),
  );
  return function getRegularRate({ weekTerms, workweek, fortnight }) {
    return getRateOfRange(isFortnightRule(weekTerms.otRule) ? fortnight : workweek);
  };
}

/** (base pay + differentials + premiums + bonuses + on-call pay) ÷ worked hours. */
function calculateRegularRate(entries) {
  const baseItems = entries
    .filter((entry) => entry.isWorked)
    .map((entry) => createHourlyItem('regular', entry.paidMinutes, entry.terms.baseRate));
  const supplementalItems = entries
    .flatMap((entry) => entry.supplementalItems)
    .filter((item) => item.kind !== 'paidTimeOff');
  const workedMinutes = baseItems.reduce((total, item) => total + item.minutes, 0);

  return sumPayLines(mergePayItems([...baseItems, ...supplementalItems]))
    .times(MINUTES_PER_HOUR)
    .dividedBy(workedMinutes);
}
