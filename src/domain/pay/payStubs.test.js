import {
  buildJanuaryShifts,
  buildSchedule,
  buildShift,
  buildWorkplace,
} from '../../../test/builders.js';
import { calculateYearEarnings } from '../../../test/payHelpers.js';
import { calculateEarnings } from './calculateEarnings.js';
import { comparePayStub, estimateTakeHomePay } from './payStubs.js';
import { payStubSchema } from './payStubSchema.js';

function buildPayStub(fields) {
  return payStubSchema.parse({
    id: 'stub',
    workplaceId: 'hospital',
    startDate: '2027-01-03',
    endDate: '2027-01-16',
    grossPay: '600',
    ...fields,
  });
}

function estimateSecondPeriod(terms, payStubs) {
  const shifts = buildJanuaryShifts([4, 18, 19]);
  const schedule = buildSchedule({ workplaces: [buildWorkplace(terms)], shifts, payStubs });
  const earnings = calculateEarnings(schedule, { startDate: '2027-01-17', endDate: '2027-01-30' });
  return estimateTakeHomePay(schedule, 'hospital', earnings)?.toFixed(2) ?? null;
}

test('hours that a stub rounds to two decimals still match', () => {
  const earnings = calculateYearEarnings({}, [buildShift({ breakMin: 20 })]);
  const payStub = buildPayStub({ grossPay: '583.33', regularHours: '11.67' });
  expect(comparePayStub(payStub, earnings).isMatch).toBe(true);
});

test('one cent is a difference', () => {
  const earnings = calculateYearEarnings({}, [buildShift()]);
  expect(
    comparePayStub(buildPayStub({ grossPay: '599.99' }), earnings).grossDifference.toString(),
  ).toBe('-0.01');
});

test('take-home uses the stub of the latest period, not the last one entered', () => {
  const earlierStub = buildPayStub({
    id: 'earlier',
    startDate: '2026-12-20',
    endDate: '2027-01-02',
    netPay: '300',
  });
  expect(estimateSecondPeriod({}, [buildPayStub({ netPay: '450' }), earlierStub])).toBe('900.00');
});

test('take-home leaves stipends out of the ratio and adds them in full', () => {
  const payStub = buildPayStub({ grossPay: '1600', netPay: '1450' });
  expect(estimateSecondPeriod({ weeklyStipend: '1000' }, [payStub])).toBe('1900.00');
});

test('there is no take-home without a net', () => {
  expect(estimateSecondPeriod({}, [buildPayStub()])).toBeNull();
});

test('a stub of zero gives no ratio', () => {
  expect(estimateSecondPeriod({}, [buildPayStub({ grossPay: '0', netPay: '0' })])).toBeNull();
});

test('a stub that matches no pay period gives no ratio', () => {
  expect(
    estimateSecondPeriod({ periodAnchor: '2027-01-10' }, [buildPayStub({ netPay: '450' })]),
  ).toBeNull();
});
