import { isSameRange } from '../dates.js';
import { Decimal, roundToCents } from '../money.js';
import { removeById, upsertById } from '../records.js';
import { MINUTES_PER_HOUR } from '../times.js';
import { findWorkplace } from '../workplaces/workplaceQueries.js';
import { calculateEarnings } from './calculateEarnings.js';
import { getPayPeriod } from './payPeriods.js';

/** A pay line kind has `<kind>Hours` on a stub and `<kind>Minutes` in earnings. */
export const STUB_HOUR_KINDS = [
  'regular',
  'overtime',
  'doubleTime',
  'holiday',
  'night',
  'onCall',
  'paidTimeOff',
].map((kind) => ({ kind, hoursField: `${kind}Hours`, minutesField: `${kind}Minutes` }));

export function findPayStub(schedule, workplaceId, period) {
  return schedule.payStubs.find(
    (payStub) => payStub.workplaceId === workplaceId && isSameRange(payStub, period),
  );
}

export function savePayStub(schedule, payStub) {
  return { ...schedule, payStubs: upsertById(schedule.payStubs, payStub) };
}

export function deletePayStub(schedule, payStubId) {
  return { ...schedule, payStubs: removeById(schedule.payStubs, payStubId) };
}

/**
 * Returns `grossDifference`, the stub minus the estimate in cents, and `hourDifferences`, a `{
 * kind, stubMinutes, estimatedMinutes }` for each entered figure that differs by a minute or more.
 */
export function comparePayStub(payStub, earnings) {
  const hourDifferences = STUB_HOUR_KINDS.filter(({ hoursField }) => payStub[hoursField] !== null)
    .map(({ kind, hoursField, minutesField }) => ({
      kind,
      stubMinutes: new Decimal(payStub[hoursField]).times(MINUTES_PER_HOUR).round().toNumber(),
      estimatedMinutes: earnings[minutesField],
    }))
    .filter(({ stubMinutes, estimatedMinutes }) => stubMinutes !== estimatedMinutes);
  const grossDifference = roundToCents(payStub.grossPay).minus(roundToCents(earnings.grossPay));

  return {
    grossDifference,
    hourDifferences,
    isMatch: grossDifference.isZero() && hourDifferences.length === 0,
  };
}

/**
 * Applies the net-to-gross ratio of the workplace's latest stub with a net to `earnings`. Stipends
 * are left out of the ratio and added in full. Returns null when no stub gives a ratio.
 */
export function estimateTakeHomePay(schedule, workplaceId, earnings) {
  const workplace = findWorkplace(schedule, workplaceId);
  const [payStub] = schedule.payStubs
    .filter((candidate) => candidate.workplaceId === workplaceId && candidate.netPay !== null)
    // A stub from before a change of pay period can no longer be opened or corrected.
    .filter((candidate) => isSameRange(candidate, getPayPeriod(workplace, candidate.startDate)))
    .sort((first, second) => (first.endDate > second.endDate ? -1 : 1));
  if (!payStub) return null;

  const { stipendPay } = calculateEarnings(schedule, payStub);
  const netWages = new Decimal(payStub.netPay).minus(stipendPay);
  const grossWages = new Decimal(payStub.grossPay).minus(stipendPay);
  if (netWages.lte(0) || grossWages.lte(0)) return null;

  const wages = earnings.grossPay.minus(earnings.stipendPay);
  return wages.times(netWages).dividedBy(grossWages).plus(earnings.stipendPay);
}
