import { buildClinic, buildSchedule, buildWorkplace } from '../../../test/builders.js';
import { listCalendarPages, resolveExportRange } from './exportRange.js';

describe('resolveExportRange', () => {
  const schedule = buildSchedule({
    workplaces: [buildWorkplace(), buildClinic({ payPeriod: 'weekly' })],
  });
  const resolveRange = (selection) => resolveExportRange(schedule, selection, '2027-12-31');

  test.each([
    ['thisMonth', '2027-12-01', '2027-12-31'],
    ['nextMonth', '2028-01-01', '2028-01-31'],
  ])('resolves %s', (rangeKind, startDate, endDate) => {
    expect(resolveRange({ rangeKind })).toEqual({ range: { startDate, endDate } });
  });

  test('resolves the pay period of the selected workplace', () => {
    const selection = { rangeKind: 'payPeriod', periodDate: '2027-01-12', workplaceId: 'clinic' };
    expect(resolveRange(selection).range).toEqual({
      startDate: '2027-01-10',
      endDate: '2027-01-16',
    });
  });

  test('rejects a pay period that the workplaces do not share', () => {
    const selection = { rangeKind: 'payPeriod', periodDate: '2027-01-12', workplaceId: null };
    expect(resolveRange(selection)).toEqual({ error: 'noSharedPayPeriod' });
  });

  test.each([
    ['2027-01-05', '2027-01-05'],
    ['2027-01-01', '2028-12-31'],
    ['2028-02-29', '2030-02-28'],
  ])('accepts %s to %s', (startDate, endDate) => {
    const range = { startDate, endDate };
    expect(resolveRange({ rangeKind: 'custom', ...range })).toEqual({ range });
  });

  test.each([
    ['2027-01-05', '2027-01-04', 'endBeforeStart'],
    ['2027-01-01', '2029-01-01', 'tooLong'],
    ['2028-02-29', '2030-03-01', 'tooLong'],
  ])('rejects %s to %s as %s', (startDate, endDate, error) => {
    expect(resolveRange({ rangeKind: 'custom', startDate, endDate })).toEqual({ error });
  });
});

describe('listCalendarPages', () => {
  test('keeps six weeks on one page across months', () => {
    const range = { startDate: '2027-01-24', endDate: '2027-03-06' };
    expect(listCalendarPages(range, 0)).toMatchObject([{ range }]);
  });

  test('splits a longer range by month', () => {
    const pages = listCalendarPages({ startDate: '2027-01-24', endDate: '2027-03-07' }, 0);
    expect(pages.map((page) => page.range)).toEqual([
      { startDate: '2027-01-24', endDate: '2027-01-31' },
      { startDate: '2027-02-01', endDate: '2027-02-28' },
      { startDate: '2027-03-01', endDate: '2027-03-07' },
    ]);
  });
});
