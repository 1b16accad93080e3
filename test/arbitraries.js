// fast-check generators of valid records, with dates around the US daylight saving change.
import * as fc from 'fast-check';
import { addDays } from '../src/domain/dates.js';
import { OVERTIME_RULES } from '../src/domain/pay/overtimeRules.js';
import { createShiftFromTemplate } from '../src/domain/shifts/shiftTemplates.js';
import { SHIFT_TYPES } from '../src/domain/shifts/shiftTypes.js';
import { fromMinuteOfDay } from '../src/domain/times.js';
import { PAY_PERIOD_TYPES } from '../src/domain/workplaces/workplaceSchema.js';
import { buildSchedule, buildWorkplace } from './builders.js';

export const GENERATED_RANGE = { startDate: '2027-03-01', endDate: '2027-03-28' };

export const dateArbitrary = fc
  .nat(27)
  .map((dayIndex) => addDays(GENERATED_RANGE.startDate, dayIndex));
export const timeArbitrary = fc.nat(1439).map(fromMinuteOfDay);
export const amountArbitrary = fc.nat(9999).map((cents) => (cents / 100).toFixed(2));
const kindArbitrary = fc.constantFrom('perHour', 'percent');

const differentialArbitrary = fc
  .record({
    id: fc.noBias(fc.uuid()),
    kind: kindArbitrary,
    amount: amountArbitrary,
    startTime: timeArbitrary,
    endTime: timeArbitrary,
    weekdays: fc.option(fc.record({ startWeekday: fc.nat(6), endWeekday: fc.nat(6) })),
  })
  .map(({ weekdays, ...fields }) => ({
    name: 'Weekend',
    ...fields,
    ...weekdays,
  }));

const termArbitraries = {
  baseRate: amountArbitrary,
  nightDiffKind: kindArbitrary,
  nightDiff: amountArbitrary,
  nightStart: timeArbitrary,
  nightEnd: timeArbitrary,
  otMultiplier: fc.constantFrom('1', '1.5', '2', '2.5'),
  otRule: fc.constantFrom(...Object.keys(OVERTIME_RULES)),
  otBasis: fc.constantFrom('baseRate', 'regularRate'),
  differentials: fc.array(differentialArbitrary, { maxLength: 2 }),
  premiums: amountArbitrary.map((hourlyRate) => [{ id: 'charge', name: 'Charge', hourlyRate }]),
  holidays: fc.array(dateArbitrary, { maxLength: 4 }),
  holidayMultiplier: fc.constantFrom('1.5', '2', '3'),
  weeklyStipend: amountArbitrary,
};

export const workplaceArbitrary = fc
  .record({
    ...termArbitraries,
    previousTerms: fc.array(fc.record({ effectiveEndDate: dateArbitrary, ...termArbitraries }), {
      maxLength: 1,
    }),
    payPeriod: fc.constantFrom(...PAY_PERIOD_TYPES),
    periodAnchor: dateArbitrary,
    workweekStartWeekday: fc.option(fc.nat(6)),
  })
  .map(buildWorkplace);

export const shiftArbitrary = fc
  .record({
    id: fc.uuid(),
    date: dateArbitrary,
    template: fc.record({
      type: fc.oneof({ arbitrary: fc.constant('Day'), weight: 2 }, fc.constantFrom(...SHIFT_TYPES)),
      startTime: timeArbitrary,
      endTime: timeArbitrary,
      breakMin: fc.nat(61),
      onCallRate: fc.option(amountArbitrary),
    }),
    fields: fc.oneof(
      { arbitrary: fc.constant({}), weight: 4 },
      fc.constantFrom({ isExtra: true }, { status: 'cancelled' }, { premiumIds: ['charge'] }),
      fc.record({ bonus: amountArbitrary }),
    ),
  })
  .map(({ id, date, template, fields }) => ({
    ...createShiftFromTemplate(template, { id, workplaceId: 'hospital', date }),
    ...fields,
  }));

/** One workplace with every kind of term, and enough stored shifts to cross any threshold. */
export const scheduleArbitrary = fc
  .record({
    workplaces: fc.tuple(workplaceArbitrary),
    shifts: fc.uniqueArray(shiftArbitrary, {
      selector: (shift) => shift.id,
      maxLength: 60,
      size: 'max',
    }),
  })
  .map(buildSchedule);
