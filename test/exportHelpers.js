import { createExportReport } from '../src/domain/export/exportReport.js';
import { buildSchedule } from './builders.js';

export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

/** The export report of `buildSchedule(collections)`, for January 2027 unless `query` differs. */
export function buildReport(collections, query) {
  return createExportReport(buildSchedule(collections), { ...JANUARY, ...query });
}

export function buildExportOptions(fields) {
  return {
    now: Date.parse('2027-01-12T15:00:00-05:00'),
    currency: '$',
    weekStart: 0,
    uses24HourClock: false,
    includesPay: false,
    includesNotes: false,
    alertMinutes: null,
    ...fields,
  };
}

/** Returns the text of the body of `html`, with one space between elements. */
export function getBodyText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
