import { JANUARY } from '../../../test/exportHelpers.js';
import { createExportFileName } from './exportFileName.js';

test.each([
  ['2027-01-01', '2027-01-31', 'Shifts-January-2027.pdf'],
  ['2027-01-03', '2027-01-16', 'Shifts-Jan-3-16-2027.pdf'],
  ['2026-12-20', '2027-01-02', 'Shifts-Dec-20-2026-Jan-2-2027.pdf'],
])('names the range %s to %s', (startDate, endDate, expectedName) => {
  expect(createExportFileName({ range: { startDate, endDate } }, 'pdf')).toBe(expectedName);
});

test.each([
  ["St. Mary's ICU", 'Shifts-St-Marys-ICU-January-2027.csv'],
  ['../ER\\[4]:*?"<|>%#\n', 'Shifts-ER-4-January-2027.csv'],
  ['Clínica 病院', 'Shifts-Clínica-病院-January-2027.csv'],
  ['🏥❤️', 'Shifts-January-2027.csv'],
])('keeps only the words of the workplace name %j', (name, expectedName) => {
  expect(createExportFileName({ range: JANUARY, workplace: { name } }, 'csv')).toBe(expectedName);
});
