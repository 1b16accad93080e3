import { calculateEarnings } from '../src/domain/pay/calculateEarnings.js';
import { buildSchedule, buildWorkplace } from './builders.js';

/** Returns the 2027 earnings of `shifts` at the default workplace with `terms` applied. */
export function calculateYearEarnings(terms, shifts) {
  const schedule = buildSchedule({ workplaces: [buildWorkplace(terms)], shifts });
  return calculateEarnings(schedule, { startDate: '2027-01-01', endDate: '2027-12-31' });
}

export function calculateGross(terms, shifts) {
  return calculateYearEarnings(terms, shifts).grossPay.toFixed(2);
}
