import Papa from 'papaparse';
import {
  buildJanuaryShifts,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { buildExportOptions, buildReport } from '../../../test/exportHelpers.js';
import { createCsvText } from './createCsvText.js';

function exportRecords(collections) {
  const options = buildExportOptions({ includesPay: true, includesNotes: true });
  const text = createCsvText(buildReport(collections), options);
  return Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

test('writes a byte order mark, CRLF and unquoted numbers, and no pay or notes by default', () => {
  const shifts = [buildShift({ ...NIGHT_FIELDS, breakMin: 30, note: 'Private' })];
  expect(createCsvText(buildReport({ shifts }), buildExportOptions())).toBe(
    '\uFEFFDate,Start time,End date,End time,Workplace,Type,Name,Status,Extra shift,Unpaid break (min),Hours worked,Regular hours,Overtime hours,Double time hours,Holiday hours,Night hours,On-call hours,PTO hours\r\n' +
      '2027-01-04,19:00,2027-01-05,07:00,Riverside ICU,Night,,Worked,No,30,11.5,11.5,0,0,0,11.5,0,0\r\n' +
      'Total,,,,,,,,,,11.5,11.5,0,0,0,11.5,0,0\r\n',
  );
});

test('gives each shift its share of overtime pay', () => {
  const records = exportRecords({ shifts: buildJanuaryShifts([4, 5, 6, 7]) });
  const amounts = records.map((record) => record['Estimated gross ($)']);
  expect(amounts).toEqual(['600.00', '600.00', '600.00', '800.00', '2600.00']);
});

test('rounds the total once', () => {
  const records = exportRecords({
    workplaces: [buildWorkplace({ baseRate: '42.75' })],
    shifts: buildJanuaryShifts([4, 5], { breakMin: 30 }),
  });
  const amounts = records.map((record) => record['Estimated gross ($)']);
  expect(amounts).toEqual(['491.63', '491.63', '983.25']);
});

test('lists a cancelled shift with no hours or pay', () => {
  const [record] = exportRecords({ shifts: [buildShift({ status: 'cancelled' })] });
  expect(record).toMatchObject({
    Status: 'Cancelled',
    'Hours worked': '0',
    'Estimated gross ($)': '0.00',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '  =1', '\n=1', '=1\n+2', '＝1'])(
  'prefixes the formula %j with an apostrophe in every text column',
  (text) => {
    const [record] = exportRecords({
      workplaces: [buildWorkplace({ name: text })],
      shifts: [buildShift({ customName: text, note: text })],
    });
    expect(record).toMatchObject({ Workplace: `'${text}`, Name: `'${text}`, Note: `'${text}` });
  },
);

test('keeps commas, quotes and line breaks inside one cell', () => {
  const note = 'Swap, "maybe"\r\n=1+1';
  expect(exportRecords({ shifts: [buildShift({ note })] })[0].Note).toBe(note);
});

test.each(['a;=1+1', 'a\t=1+1'])('quotes %j, which has another delimiter', (customName) => {
  const report = buildReport({ shifts: [buildShift({ customName })] });
  expect(createCsvText(report, buildExportOptions())).toContain(`,"${customName}",`);
});

test('separates a stipend from wages', () => {
  const records = exportRecords({
    workplaces: [buildWorkplace({ weeklyStipend: '1200' })],
    shifts: buildJanuaryShifts([4, 5]),
  });
  expect(records.map((record) => record['Of which stipend ($)'])).toEqual([
    '1200.00',
    '0.00',
    '1200.00',
  ]);
});
