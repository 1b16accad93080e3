import { getMonth, getMonthRange, isSameRange } from '../domain/dates.js';
import { formatDateRange, formatMonthYear } from './formatDates.js';
import { formatHours } from './formatNumbers.js';
import { joinDetails } from './formatText.js';
import { shiftStrings } from './shiftStrings.js';

export const exportStrings = {
  title: 'Export',
  fileType: 'File type',
  formats: {
    pdf: {
      name: 'PDF',
      hint: 'A color calendar and shift list to print.',
      submit: 'Share PDF',
    },
    ics: {
      name: 'Calendar file',
      hint: 'An .ics file for any calendar app.',
      submit: 'Share calendar file',
    },
    csv: {
      name: 'Spreadsheet',
      hint: 'A CSV file for Excel or Sheets.',
      submit: 'Share spreadsheet',
    },
  },
  dates: 'Dates',
  rangeKinds: {
    thisMonth: 'This month',
    nextMonth: 'Next month',
    payPeriod: 'Pay period',
    custom: 'Choose dates',
  },
  previousPeriod: 'Previous pay period',
  nextPeriod: 'Next pay period',
  firstDay: 'First day',
  lastDay: 'Last day',
  rangeErrors: {
    noSharedPayPeriod: 'Your workplaces have different pay periods. Choose one workplace above.',
    endBeforeStart: "This can't be before the first day",
    tooLong: 'Export up to two years at a time',
  },
  include: 'Include',
  includeHint: 'Anyone with the file sees it',
  pay: 'Pay',
  payHint: 'Estimated gross',
  notes: 'Notes',
  notesHint: 'Your notes on shifts',
  alert: 'Alert before each shift',
  alertHint: 'Some calendar apps use their own alerts instead.',
  contents({ includesPay, includesNotes }) {
    if (includesPay) return includesNotes ? 'With pay and notes' : 'With pay, no notes';
    return includesNotes ? 'With notes, no pay' : 'No pay or notes';
  },
  noShifts: 'No shifts on these dates',
  noShiftsHint: 'Choose other dates, or add shifts first.',
  blankPdfHint: 'The PDF will be a blank calendar.',
  nothingToExport: 'Nothing to export',
  preparing: 'Preparing your file…',
  failed: "Couldn't export — try again",
  failedHint: 'Check that your phone has free storage.',
};

/** The text inside exported files. */
export const exportFileStrings = {
  fileNamePrefix: 'Shifts',
  schedule: 'Work schedule',
  shifts: 'Shifts',
  totals: 'Totals',
  total: 'Total',
  extraShift: 'Extra shift',
  moreShifts: (count) => `+${count} more`,
  cancelledTitle: (title) => `Cancelled: ${title}`,
  createdOn: (date) => `Made with Twelves on ${date}`,
  payFootnote:
    'Pay is an estimate before taxes and deductions. Totals are rounded once, so they can differ slightly from the sum of the rows.',
  yes: 'Yes',
  no: 'No',
  columns: {
    date: 'Date',
    shift: 'Shift',
    time: 'Time',
    hours: 'Hours',
    pay: 'Est. pay',
    work: 'Work',
    startTime: 'Start time',
    endDate: 'End date',
    endTime: 'End time',
    type: 'Type',
    name: 'Name',
    status: 'Status',
    breakMinutes: 'Unpaid break (min)',
    workedHours: 'Hours worked',
    regularHours: 'Regular hours',
    overtimeHours: 'Overtime hours',
    doubleTimeHours: 'Double time hours',
    holidayHours: 'Holiday hours',
    nightHours: 'Night hours',
    onCallHours: 'On-call hours',
    paidTimeOffHours: 'PTO hours',
    stipend: (currency) => `Of which stipend (${currency})`,
    grossPay: (currency) => `Estimated gross (${currency})`,
    note: 'Note',
  },
};

/** "January 2027" for a whole month, and otherwise "Jan 3–16, 2027". */
export function formatRangeTitle(range) {
  const isWholeMonth = isSameRange(range, getMonthRange(getMonth(range.startDate)));
  return isWholeMonth ? formatMonthYear(range.startDate) : formatDateRange(range);
}

/** "18 shifts · 190 h of work · 1 cancelled", for a result of `summarizeRows`. */
export function describeTotals({ shiftCount, workedMinutes, cancelledCount }) {
  return joinDetails(
    shiftStrings.shiftCount(shiftCount),
    workedMinutes > 0 && `${formatHours(workedMinutes)} of work`,
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  );
}
