import { Decimal } from '../money.js';
import { isCancelled } from '../shifts/shiftStatus.js';
import { createFlatItem, createHourlyItem } from './payItems.js';
import { countMinutesInWindow } from './payWindows.js';

/** Returns the pay items of one shift that do not depend on any other shift. */
export function listSupplementalItems({ shift, terms, intervals, paidMinutes }) {
  if (isCancelled(shift)) return [];
  if (shift.type === 'OnCall') {
    return [createHourlyItem('onCall', paidMinutes, new Decimal(shift.onCallRate ?? 0))];
  }
  if (shift.type === 'PaidTimeOff') {
    return [createHourlyItem('paidTimeOff', paidMinutes, terms.baseRate)];
  }

  const differentialItems = terms.differentials
    .map(({ lineKind, window, rate, name }) =>
      createHourlyItem(lineKind, countMinutesInWindow(intervals, window), rate, name),
    )
    .filter((item) => item.minutes > 0);
  const premiumItems = terms.premiums
    .filter((premium) => shift.premiumIds.includes(premium.id))
    .map(({ rate, name }) => createHourlyItem('premium', paidMinutes, rate, name));
  const bonusItems = shift.bonus ? [createFlatItem('bonus', new Decimal(shift.bonus))] : [];
  return [...differentialItems, ...premiumItems, ...bonusItems];
}
