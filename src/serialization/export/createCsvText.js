import Papa from 'papaparse';
import { toLocalDate } from '../../domain/dates.js';
import { summarizeRows } from '../../domain/export/exportReport.js';
import { Decimal, roundToCents } from '../../domain/money.js';
import { getShiftStatus } from '../../domain/shifts/shiftStatus.js';
import { MINUTES_PER_HOUR, toLocalTime } from '../../domain/times.js';
import { commonStrings } from '../../i18n/commonStrings.js';
import { exportFileStrings } from '../../i18n/exportStrings.js';
import { getWorkplaceName, shiftStrings } from '../../i18n/shiftStrings.js';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet may evaluate, also after whitespace or with a full-width operator. */
const FORMULA_PATTERN = /^(?:[\t\r]|[\s\p{Cc}]*[=+\-@＝＋－＠])/u;

const { columns: headers, yes, no } = exportFileStrings;

/** Maps each header to `getValue(row, now)`. */
const SHIFT_COLUMNS = {
  [headers.date]: ({ date }) => date,
  [headers.startTime]: ({ shift }) => toLocalTime(shift.start),
  [headers.endDate]: ({ shift }) => toLocalDate(shift.end),
  [headers.endTime]: ({ shift }) => toLocalTime(shift.end),
  [commonStrings.workplace]: ({ workplace }) => getWorkplaceName(workplace),
  [headers.type]: ({ shift }) => shiftStrings.typeNames[shift.type],
  [headers.name]: ({ shift }) => shift.customName,
  [headers.status]: ({ shift }, now) => shiftStrings.statuses[getShiftStatus(shift, now)],
  [exportFileStrings.extraShift]: ({ shift }) => (shift.isExtra ? yes : no),
  [headers.breakMinutes]: ({ shift }) => shift.breakMin,
};

/** Maps each header to its field in a result of `summarizeRows`. */
const HOUR_COLUMNS = {
  [headers.workedHours]: 'workedMinutes',
  [headers.regularHours]: 'regularMinutes',
  [headers.overtimeHours]: 'overtimeMinutes',
  [headers.doubleTimeHours]: 'doubleTimeMinutes',
  [headers.holidayHours]: 'holidayMinutes',
  [headers.nightHours]: 'nightMinutes',
  [headers.onCallHours]: 'onCallMinutes',
  [headers.paidTimeOffHours]: 'paidTimeOffMinutes',
};

/** Returns the export report as CSV text: a header, a record for each shift, and the total. */
export function createCsvText({ rows, totals }, { now, currency, includesPay, includesNotes }) {
  const payHeader = headers.grossPay(currency);
  const stipendHeader = headers.stipend(currency);
  const fields = [...Object.keys(SHIFT_COLUMNS), ...Object.keys(HOUR_COLUMNS)];
  if (includesPay) fields.push(payHeader);
  if (includesPay && !totals.stipendPay.isZero()) fields.push(stipendHeader);
  if (includesNotes) fields.push(headers.note);

  const createNumberCells = (summary) => ({
    ...mapValues(HOUR_COLUMNS, (fieldName) => toHours(summary[fieldName])),
    [payHeader]: roundToCents(summary.grossPay).toFixed(2),
    [stipendHeader]: roundToCents(summary.stipendPay).toFixed(2),
  });
  const shiftRecords = rows.map((row) => ({
    ...mapValues(SHIFT_COLUMNS, (getValue) => getValue(row, now)),
    ...createNumberCells(summarizeRows([row])),
    [headers.note]: row.shift.note,
  }));
  const totalRecord = { [headers.date]: exportFileStrings.total, ...createNumberCells(totals) };

  const text = Papa.unparse(
    { fields, data: [...shiftRecords, totalRecord] },
    { newline: '\r\n', escapeFormulae: FORMULA_PATTERN, quotes: hasAlternativeDelimiter },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Spreadsheet importers can also split unquoted text at a semicolon or a tab. */
function hasAlternativeDelimiter(value) {
  return /[;\t]/.test(value);
}

function toHours(minutes) {
  return new Decimal(minutes).dividedBy(MINUTES_PER_HOUR).toDecimalPlaces(2).toNumber();
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}
