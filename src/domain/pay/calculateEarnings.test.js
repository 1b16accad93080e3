import {
  buildClinic,
  buildJanuaryShifts,
  buildSchedule,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { calculateGross, calculateYearEarnings } from '../../../test/payHelpers.js';
import { TIME_ZONES } from '../../../test/timeZones.js';
import { calculateEarnings } from './calculateEarnings.js';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('an unpaid break is deducted', () => {
    expect(calculateGross({}, [buildShift({ breakMin: 30 })])).toBe('575.00');
  });

  test('an hourly night differential is added', () => {
    expect(calculateGross({ nightDiff: '5' }, [buildShift(NIGHT_FIELDS)])).toBe('660.00');
  });

  test('a percentage night differential applies to the base rate', () => {
    const terms = { nightDiffKind: 'percent', nightDiff: '15' };
    expect(calculateGross(terms, [buildShift(NIGHT_FIELDS)])).toBe('690.00');
  });

  test('a break in the night window earns no night pay', () => {
    const shift = buildShift({ ...NIGHT_FIELDS, endTime: '07:30', breakMin: 30 });
    const earnings = calculateYearEarnings({ nightDiff: '5', nightStart: '23:00' }, [shift]);
    expect(earnings.nightMinutes).toBe(450);
    expect(earnings.grossPay.toFixed(2)).toBe('637.50');
  });

  test('hours past 40 in a week are overtime', () => {
    const earnings = calculateYearEarnings({}, buildJanuaryShifts([4, 5, 6, 7]));
    expect(earnings).toMatchObject({ regularMinutes: 2400, overtimeMinutes: 480 });
    expect(earnings.grossPay.toFixed(2)).toBe('2600.00');
  });

  test('night pay overlays overtime without being multiplied', () => {
    const shifts = buildJanuaryShifts([4, 5, 6, 7], NIGHT_FIELDS);
    expect(calculateGross({ nightDiff: '5' }, shifts)).toBe('2840.00');
  });

  test.each([{ isExtra: true }, { type: 'OT' }])(
    'a shift with %j is all overtime, outside the threshold',
    (fields) => {
      expect(calculateGross({}, [buildShift(fields), ...buildJanuaryShifts([5, 6, 7])])).toBe(
        '2700.00',
      );
    },
  );

  test('on-call hours earn their rate and are not hours worked', () => {
    const shifts = [
      buildShift({ type: 'OnCall', onCallRate: '4' }),
      ...buildJanuaryShifts([5, 6, 7]),
    ];
    expect(calculateGross({}, shifts)).toBe('1848.00');
  });

  test('a daily rule adds up the shifts of one pay date', () => {
    const shifts = [
      buildShift({ startTime: '06:00', endTime: '10:00' }),
      buildShift({ startTime: '16:00', endTime: '21:00' }),
    ];
    expect(calculateGross({ otRule: 'daily8' }, shifts)).toBe('475.00');
  });

  test('a daily rule does not reset at midnight', () => {
    expect(calculateGross({ otRule: 'daily8' }, [buildShift(NIGHT_FIELDS)])).toBe('700.00');
  });

  test.each([
    [
      'spring in New York, 11 hours',
      '2027-03-13T19:00:00-05:00',
      '2027-03-14T07:00:00-04:00',
      '605.00',
    ],
    [
      'autumn in New York, 13 hours',
      '2027-11-06T19:00:00-04:00',
      '2027-11-07T07:00:00-05:00',
      '715.00',
    ],
    ['Los Angeles', '2027-01-04T19:00:00-08:00', '2027-01-05T07:00:00-08:00', '660.00'],
  ])('a night is paid by its stored offsets: %s', (_, start, end, expectedGross) => {
    expect(calculateGross({ nightDiff: '5' }, [buildShift({ start, end })])).toBe(expectedGross);
  });

  test('a range that cuts a workweek still counts its earlier hours', () => {
    const schedule = buildSchedule({ shifts: buildJanuaryShifts([13, 14, 15, 16]) });
    const earnings = calculateEarnings(schedule, {
      startDate: '2027-01-16',
      endDate: '2027-01-31',
    });
    expect(earnings.grossPay.toFixed(2)).toBe('800.00');
  });
});

test.each([{ status: 'cancelled' }, { type: 'Cancelled' }, { type: 'OnCall' }])(
  'a shift with %j earns nothing',
  (fields) => {
    expect(calculateGross({}, [buildShift(fields)])).toBe('0.00');
  },
);

test('daily12 pays overtime past twelve hours', () => {
  expect(calculateGross({ otRule: 'daily12' }, [buildShift({ endTime: '20:00' })])).toBe('675.00');
});

test('the rule "none" has no threshold', () => {
  expect(calculateGross({ otRule: 'none' }, buildJanuaryShifts([4, 5, 6, 7]))).toBe('2400.00');
});

test('an extra shift is overtime under the rule "none" too', () => {
  expect(calculateGross({ otRule: 'none' }, [buildShift({ isExtra: true })])).toBe('900.00');
});

test('workweekStartWeekday decides which shifts share a threshold', () => {
  expect(calculateGross({ workweekStartWeekday: 3 }, buildJanuaryShifts([4, 5, 6, 7]))).toBe(
    '2400.00',
  );
});

test('a Day shift earns night pay for its minutes in the window', () => {
  expect(calculateYearEarnings({}, [buildShift({ endTime: '19:30' })]).nightMinutes).toBe(30);
});

test('a night window with equal ends is empty', () => {
  expect(
    calculateYearEarnings({ nightEnd: '19:00' }, [buildShift(NIGHT_FIELDS)]).nightMinutes,
  ).toBe(0);
});

test('the hour that repeats in autumn counts twice in a window', () => {
  const shift = buildShift({ ...NIGHT_FIELDS, date: '2027-11-06' });
  expect(
    calculateYearEarnings({ nightStart: '01:00', nightEnd: '02:00' }, [shift]).nightMinutes,
  ).toBe(120);
});

test('a 25-hour shift from midnight changes its clock on the first night', () => {
  const shift = buildShift({ date: '2027-11-07', startTime: '00:00', endTime: '00:00' });
  expect(
    calculateYearEarnings({ nightStart: '01:00', nightEnd: '02:00' }, [shift]).nightMinutes,
  ).toBe(120);
});

test('lines with repeating decimals add up to an exact half cent', () => {
  // 10 × (40.01 + 0.02 + 0.02) / 60 = 6.675, and no term has a finite expansion alone.
  const terms = {
    baseRate: '40.01',
    nightDiff: '0.02',
    premiums: [{ id: 'charge', name: 'Charge', hourlyRate: '0.02' }],
  };
  const shift = buildShift({ startTime: '20:00', endTime: '20:10', premiumIds: ['charge'] });
  expect(calculateYearEarnings(terms, [shift]).grossPay.toString()).toBe('6.675');
});

test('hours at different workplaces do not add up to overtime', () => {
  const schedule = buildSchedule({
    workplaces: [buildWorkplace(), buildClinic()],
    shifts: [
      ...buildJanuaryShifts([4, 5, 6]),
      ...buildJanuaryShifts([7, 8], { workplaceId: 'clinic' }),
    ],
  });
  const earnings = calculateEarnings(schedule, { startDate: '2027-01-03', endDate: '2027-01-09' });
  expect(earnings.grossPay.toFixed(2)).toBe('2760.00');
});

test('a shift whose workplace is lost earns nothing', () => {
  expect(calculateGross({}, [buildShift({ workplaceId: 'lost' })])).toBe('0.00');
});
