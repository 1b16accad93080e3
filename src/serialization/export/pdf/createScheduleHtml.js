import { clsx } from 'clsx';
import { isInRange } from '../../../domain/dates.js';
import { listCalendarPages } from '../../../domain/export/exportRange.js';
import { exportFileStrings, formatRangeTitle } from '../../../i18n/exportStrings.js';
import { joinDetails } from '../../../i18n/formatText.js';
import { renderCalendarPage } from './calendarPage.js';
import { html } from './html.js';
import { renderShiftTable, renderTotalsTable } from './shiftTables.js';
import { STYLE_ELEMENT } from './styleElement.js';

/** A calendar of up to this many weeks leaves room for the list on its page. */
const MAX_WEEKS_ABOVE_LIST = 3;

/**
 * Returns the export report as a self-contained HTML document for printing: the calendar pages,
 * then the shifts and totals. `options` is
 * `{ now, weekStart, currency, uses24HourClock, includesPay, includesNotes }`.
 */
export function createScheduleHtml(report, options) {
  const pages = listCalendarPages(report.range, options.weekStart).map((page) => ({
    ...page,
    rows: report.rows.filter((row) => isInRange(row.date, page.range)),
  }));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${joinDetails(exportFileStrings.schedule, formatRangeTitle(report.range))}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${pages.map((page) => renderCalendarPage(page, report.workplace, options))}
        ${report.rows.length > 0 && renderTables(report, pages, options)}
      </body>
    </html>`.markup;
}

function renderTables(report, pages, options) {
  const startsNewPage = pages.length > 1 || pages[0].weeks.length > MAX_WEEKS_ABOVE_LIST;
  return html`<div class="${clsx('tables', { 'new-page': startsNewPage })}">
    ${pages.filter((page) => page.rows.length > 0).map((page) => renderShiftTable(page, options))}
    ${renderTotalsTable(report, options)}
  </div>`;
}
