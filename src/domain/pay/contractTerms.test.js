import { buildJanuaryShifts, buildShift, NIGHT_FIELDS } from '../../../test/builders.js';
import { calculateGross, calculateYearEarnings } from '../../../test/payHelpers.js';
import { TIME_ZONES } from '../../../test/timeZones.js';

const EVENING = {
  id: 'evening',
  name: 'Evening',
  kind: 'perHour',
  amount: '1',
  startTime: '15:00',
  endTime: '23:00',
};
const WEEKEND = {
  id: 'weekend',
  name: 'Weekend',
  kind: 'perHour',
  amount: '4',
  startWeekday: 5,
  startTime: '23:00',
  endWeekday: 0,
  endTime: '23:00',
};
const CHARGE = { id: 'charge', name: 'Charge', hourlyRate: '2.50' };
const EIGHT_HOURS = { endTime: '15:00' };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the regular rate includes night pay', () => {
    const shifts = buildJanuaryShifts([4, 5, 6, 7], NIGHT_FIELDS);
    expect(calculateGross({ otBasis: 'regularRate', nightDiff: '5' }, shifts)).toBe('2860.00');
  });

  test('the regular rate averages a differential over the week', () => {
    const terms = { baseRate: '8', otBasis: 'regularRate', differentials: [EVENING] };
    const shifts = [
      ...buildJanuaryShifts([3, 4, 5], EIGHT_HOURS),
      ...buildJanuaryShifts([6, 7, 8], { startTime: '15:00', endTime: '23:00' }),
    ];
    expect(calculateGross(terms, shifts)).toBe('442.00');
  });

  test('the regular rate includes a bonus', () => {
    const shifts = [buildShift({ bonus: '200' }), ...buildJanuaryShifts([5, 6, 7])];
    expect(calculateGross({ otBasis: 'regularRate' }, shifts)).toBe('2816.67');
  });

  test('a weekend differential adds to night pay', () => {
    const shifts = buildJanuaryShifts([8], NIGHT_FIELDS);
    expect(calculateGross({ nightDiff: '5', differentials: [WEEKEND] }, shifts)).toBe('692.00');
  });

  test('a premium is paid on a shift that lists it', () => {
    expect(calculateGross({ premiums: [CHARGE] }, [buildShift({ premiumIds: ['charge'] })])).toBe(
      '630.00',
    );
  });

  test('holiday pay starts at midnight', () => {
    const shift = buildShift({ ...NIGHT_FIELDS, date: '2027-12-24' });
    expect(calculateGross({ holidays: ['christmas'] }, [shift])).toBe('775.00');
  });

  test('holiday hours do not count toward the weekly threshold', () => {
    const shifts = [
      ...buildJanuaryShifts([4, 5], { endTime: '16:00' }),
      ...buildJanuaryShifts([6, 7, 8, 9], EIGHT_HOURS),
    ];
    expect(calculateGross({ baseRate: '12', holidays: ['2027-01-04'] }, shifts)).toBe('660.00');
  });

  test('8/80 allows 48 hours in one week of the fortnight', () => {
    const shifts = buildJanuaryShifts([3, 4, 5, 6, 7, 8, 10, 11, 12, 13], EIGHT_HOURS);
    expect(calculateGross({ otRule: 'daily8Biweekly80' }, shifts)).toBe('4000.00');
  });

  test('california8 pays overtime after 8 hours and double time after 12', () => {
    expect(calculateGross({ otRule: 'california8' }, [buildShift({ endTime: '21:00' })])).toBe(
      '900.00',
    );
  });

  test('california8 pays overtime from the first minute of a seventh day', () => {
    const shifts = buildJanuaryShifts([3, 4, 5, 6, 7, 8, 9], { endTime: '11:00' });
    expect(calculateGross({ otRule: 'california8' }, shifts)).toBe('1500.00');
  });

  test('california12 goes from regular to double time after 12 hours', () => {
    expect(calculateGross({ otRule: 'california12' }, [buildShift({ endTime: '21:00' })])).toBe(
      '800.00',
    );
  });

  test('PTO earns the base rate and is not hours worked', () => {
    expect(
      calculateGross({}, [buildShift({ type: 'PaidTimeOff' }), ...buildJanuaryShifts([5, 6, 7])]),
    ).toBe('2400.00');
  });

  test('a stipend is paid once per workweek', () => {
    expect(
      calculateGross({ baseRate: '20', weeklyStipend: '1200' }, buildJanuaryShifts([4, 5, 6])),
    ).toBe('1920.00');
  });

  test('a raise applies from its date', () => {
    const terms = {
      baseRate: '52',
      previousTerms: [{ effectiveEndDate: '2027-02-28', baseRate: '50' }],
    };
    const shifts = [buildShift({ date: '2027-02-28' }), buildShift({ date: '2027-03-01' })];
    expect(calculateGross(terms, shifts)).toBe('1224.00');
  });
});

test('8/80 pays overtime past 80 hours', () => {
  const shifts = buildJanuaryShifts([3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14], EIGHT_HOURS);
  expect(calculateYearEarnings({ otRule: 'daily8Biweekly80' }, shifts).overtimeMinutes).toBe(480);
});

test('under 8/80 the regular rate spans the fortnight', () => {
  const terms = { otRule: 'daily8Biweekly80', otBasis: 'regularRate' };
  const shifts = [buildShift(), ...buildJanuaryShifts([11], { ...EIGHT_HOURS, bonus: '200' })];
  // 20 h × 50 + 200, and 4 h × half of 1200 / 20.
  expect(calculateGross(terms, shifts)).toBe('1320.00');
});

test('daily overtime does not also count toward the weekly threshold', () => {
  const earnings = calculateYearEarnings(
    { otRule: 'daily8Weekly40' },
    buildJanuaryShifts([4, 5, 6, 7]),
  );
  expect(earnings).toMatchObject({ regularMinutes: 32 * 60, overtimeMinutes: 16 * 60 });
});

test('daily12Weekly40 applies both thresholds', () => {
  const shifts = buildJanuaryShifts([4, 5, 6, 7], { endTime: '20:00' });
  expect(calculateYearEarnings({ otRule: 'daily12Weekly40' }, shifts).overtimeMinutes).toBe(
    12 * 60,
  );
});

test('california8 pays double time after 8 hours on a seventh day', () => {
  const shifts = [
    ...buildJanuaryShifts([3, 4, 5, 6, 7, 8], { endTime: '11:00' }),
    ...buildJanuaryShifts([9], { endTime: '17:00' }),
  ];
  expect(calculateYearEarnings({ otRule: 'california8' }, shifts).doubleTimeMinutes).toBe(120);
});

test.each([
  ['1.5', { overtimeMinutes: 720, holidayMinutes: 0 }],
  ['2', { overtimeMinutes: 0, holidayMinutes: 720 }],
])(
  'an extra shift on a holiday at %s× gets the category with the higher multiplier',
  (holidayMultiplier, expectedMinutes) => {
    const terms = { holidays: ['2027-01-04'], holidayMultiplier };
    expect(calculateYearEarnings(terms, [buildShift({ isExtra: true })])).toMatchObject(
      expectedMinutes,
    );
  },
);

test('the regular rate includes on-call pay', () => {
  const shifts = [
    buildShift({ type: 'OnCall', onCallRate: '4' }),
    ...buildJanuaryShifts([5, 6, 7, 8]),
  ];
  // 2400 + 48, and 8 h × half of 2448 / 48.
  expect(calculateGross({ otBasis: 'regularRate' }, shifts)).toBe('2652.00');
});

test('the regular rate excludes PTO and stipends', () => {
  const shifts = [buildShift({ type: 'PaidTimeOff' }), ...buildJanuaryShifts([5, 6, 7, 8])];
  expect(calculateGross({ otBasis: 'regularRate', weeklyStipend: '1000' }, shifts)).toBe('4200.00');
});

test('a week with no worked shift has no stipend', () => {
  expect(calculateGross({ weeklyStipend: '1200' }, [buildShift({ type: 'PaidTimeOff' })])).toBe(
    '600.00',
  );
});

test('a rule that changes midweek applies from the next workweek', () => {
  const previousTerms = [{ effectiveEndDate: '2027-01-04', baseRate: '50', otRule: 'weekly40' }];
  const earnings = calculateYearEarnings(
    { otRule: 'daily8', previousTerms },
    buildJanuaryShifts([6, 11]),
  );
  expect(earnings.overtimeMinutes).toBe(240);
});
