import { createSampleData } from '../../../dev/samples/sampleData.js';
import {
  buildClinic,
  buildJanuaryShifts,
  buildRotation,
  buildSchedule,
  buildShift,
  buildWorkplace,
} from '../../../test/builders.js';
import { buildReport } from '../../../test/exportHelpers.js';
import { calculateEarnings } from '../pay/calculateEarnings.js';
import { createExportReport } from './exportReport.js';

test('lists generated and stored shifts in time order', () => {
  const { rows } = buildReport(
    { rotations: [buildRotation()], shifts: buildJanuaryShifts([6]) },
    { endDate: '2027-01-08' },
  );
  expect(rows.map((row) => row.date)).toEqual([
    '2027-01-04',
    '2027-01-05',
    '2027-01-06',
    '2027-01-08',
  ]);
});

test('totals only the selected workplace', () => {
  const collections = {
    workplaces: [buildWorkplace(), buildClinic()],
    shifts: [buildShift(), buildShift({ workplaceId: 'clinic' })],
  };
  const { totals } = buildReport(collections, { workplaceId: 'clinic' });
  expect(totals.grossPay.toFixed(2)).toBe('480.00');
});

test('keeps overtime that is caused by shifts before the range', () => {
  const shifts = buildJanuaryShifts([13, 14, 15, 16]);
  const { totals } = buildReport({ shifts }, { startDate: '2027-01-16' });
  expect(totals.grossPay.toFixed(2)).toBe('800.00');
});

test.each([
  ['2027-01-01', '2027-01-31', '0.00'],
  ['2027-02-01', '2027-02-28', '400.00'],
])(
  'totals a shift from another time zone where it is listed: %s',
  (startDate, endDate, expectedGross) => {
    const shift = buildShift({
      start: '2027-01-31T23:00:00-08:00',
      end: '2027-02-01T07:00:00-08:00',
    });
    const { totals } = buildReport({ shifts: [shift] }, { startDate, endDate });
    expect(totals.grossPay.toFixed(2)).toBe(expectedGross);
  },
);

test('counts the hours of a shift whose workplace was lost', () => {
  const { totals } = buildReport({ shifts: [buildShift({ workplaceId: 'lost' })] });
  expect(totals).toMatchObject({ shiftCount: 1, workedMinutes: 720 });
});

test('counts a cancelled shift separately, with no hours', () => {
  const { totals } = buildReport({ shifts: [buildShift({ status: 'cancelled' })] });
  expect(totals).toMatchObject({ shiftCount: 0, cancelledCount: 1, workedMinutes: 0 });
});

test.each(['typical', 'crowded', 'large'])(
  'agrees with the pay engine on the %s sample',
  (name) => {
    const { schedule } = createSampleData(name, '2027-01-12');
    const range = { startDate: '2026-03-01', endDate: '2028-02-29' };
    const { lines, shiftPays, ...expectedTotals } = calculateEarnings(schedule, range);
    expect(createExportReport(schedule, range).totals).toMatchObject(expectedTotals);
  },
);

test('a pay period includes a shift that it pays and that device time puts after its end', () => {
  const shift = buildShift({
    start: '2027-01-16T23:00:00-08:00',
    end: '2027-01-17T07:00:00-08:00',
  });
  const period = { startDate: '2027-01-03', endDate: '2027-01-16', isPayPeriod: true };

  const { range, totals } = createExportReport(buildSchedule({ shifts: [shift] }), period);

  expect([range.endDate, totals.grossPay.toFixed(2)]).toEqual(['2027-01-17', '400.00']);
});
