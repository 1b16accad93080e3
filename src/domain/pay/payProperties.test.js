import * as fc from 'fast-check';
import {
  dateArbitrary,
  GENERATED_RANGE,
  scheduleArbitrary,
  shiftArbitrary,
} from '../../../test/arbitraries.js';
import { calculateReferenceGross } from '../../../test/referencePay.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { addDays } from '../dates.js';
import { sumAmounts } from '../money.js';
import { sortShifts } from '../shifts/listShifts.js';
import { saveShift } from '../shifts/shiftEdits.js';
import { countsAsHoursWorked } from '../shifts/shiftStatus.js';
import { getPaidMinutes } from '../shifts/shiftTiming.js';
import { calculateEarnings, calculateShiftEarnings } from './calculateEarnings.js';
import { getPayPeriod } from './payPeriods.js';
import { calculatePayDifference } from './payDifference.js';

function calculateGrossPay(schedule, range = GENERATED_RANGE) {
  return calculateEarnings(schedule, range).grossPay;
}

function expectSameAmount(actual, expected) {
  expect(actual.minus(expected).abs().toNumber()).toBeLessThan(1e-20);
}

test('the engine agrees with a minute-by-minute reading of the rules', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const expectedGross = calculateReferenceGross(
        schedule.workplaces[0],
        sortShifts(schedule.shifts),
      );
      expect(calculateGrossPay(schedule).toNumber()).toBeCloseTo(expectedGross, 5);
    }),
  );
});

test('lines add up to gross', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const { lines, grossPay } = calculateEarnings(schedule, GENERATED_RANGE);
      expectSameAmount(sumAmounts(lines.map((line) => line.amount)), grossPay);
    }),
  );
});

test('shifts, each calculated alone, add up to their period', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      const { shiftPays, grossPay } = calculateEarnings(
        schedule,
        getPayPeriod(schedule.workplaces[0], date),
      );
      const amounts = shiftPays.map(
        ({ shift }) => calculateShiftEarnings(schedule, shift).grossPay,
      );
      expectSameAmount(sumAmounts(amounts), grossPay);
    }),
  );
});

test('two adjacent ranges add up to their union', () => {
  fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      const first = calculateGrossPay(schedule, { ...GENERATED_RANGE, endDate: date });
      const second = calculateGrossPay(schedule, {
        ...GENERATED_RANGE,
        startDate: addDays(date, 1),
      });
      expectSameAmount(first.plus(second), calculateGrossPay(schedule));
    }),
  );
});

test('minute categories add up to worked minutes', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const { regularMinutes, overtimeMinutes, doubleTimeMinutes, holidayMinutes } =
        calculateEarnings(schedule, GENERATED_RANGE);
      const expectedMinutes = schedule.shifts
        .filter(countsAsHoursWorked)
        .reduce((total, shift) => total + getPaidMinutes(shift), 0);
      expect(regularMinutes + overtimeMinutes + doubleTimeMinutes + holidayMinutes).toBe(
        expectedMinutes,
      );
    }),
  );
});

test('input order does not change pay', () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const reversed = { ...schedule, shifts: schedule.shifts.toReversed() };
      expectSameAmount(calculateGrossPay(reversed), calculateGrossPay(schedule));
    }),
  );
});

test('the device time zone does not change the pay of stored shifts', () => {
  fc.assert(
    fc.property(scheduleArbitrary, fc.constantFrom(...TIME_ZONES), (schedule, timeZone) => {
      setTimeZone(timeZone);
      const grossInZone = calculateGrossPay(schedule);
      setTimeZone('America/New_York');
      expectSameAmount(grossInZone, calculateGrossPay(schedule));
    }),
  );
});

test('calculatePayDifference equals the change in total pay', () => {
  fc.assert(
    fc.property(scheduleArbitrary, shiftArbitrary, fc.boolean(), (schedule, fields, isEdit) => {
      const originalShift = isEdit ? schedule.shifts[0] : undefined;
      const shift = { ...fields, id: originalShift?.id ?? 'new' };
      const expectedChange = calculateGrossPay(saveShift(schedule, shift)).minus(
        calculateGrossPay(schedule),
      );
      expectSameAmount(
        calculatePayDifference(schedule, shift, originalShift).grossPay,
        expectedChange,
      );
    }),
  );
});
