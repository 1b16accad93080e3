import { clsx } from 'clsx';
import { summarizeRows } from '../../../domain/export/exportReport.js';
import { groupBy } from '../../../domain/records.js';
import { isCancelled } from '../../../domain/shifts/shiftStatus.js';
import { getPaidMinutes } from '../../../domain/shifts/shiftTiming.js';
import { commonStrings } from '../../../i18n/commonStrings.js';
import {
  describeTotals,
  exportFileStrings,
  formatRangeTitle,
} from '../../../i18n/exportStrings.js';
import { formatDate } from '../../../i18n/formatDates.js';
import { formatCurrency, formatHours } from '../../../i18n/formatNumbers.js';
import { joinDetails } from '../../../i18n/formatText.js';
import { formatShiftTimes } from '../../../i18n/formatTimes.js';
import { payStrings } from '../../../i18n/payStrings.js';
import { getShiftTitle, getWorkplaceName, shiftStrings } from '../../../i18n/shiftStrings.js';
import { renderTypeBadge } from './badges.js';
import { html } from './html.js';

const { columns: headers } = exportFileStrings;

export function renderShiftTable({ range, rows }, options) {
  const totals = summarizeRows(rows);
  const pay = options.includesPay && formatCurrency(totals.grossPay, options.currency);

  return html`<section class="table">
    <header>
      <h2>${joinDetails(exportFileStrings.shifts, formatRangeTitle(range))}</h2>
      <p class="secondary">${joinDetails(describeTotals(totals), pay)}</p>
    </header>
    <div class="row header-row">
      <p class="date">${headers.date}</p>
      <p class="text">${headers.shift}</p>
      <p class="time">${headers.time}</p>
      <p class="text">${commonStrings.workplace}</p>
      <p class="number">${headers.hours}</p>
      ${renderPayHeader(options)}
    </div>
    ${rows.map((row) => renderShiftRow(row, options))}
  </section>`;
}

function renderShiftRow(row, options) {
  const { shift, date, workplace } = row;
  const title = joinDetails(getShiftTitle(shift), shift.isExtra && exportFileStrings.extraShift);
  const hours = isCancelled(shift)
    ? shiftStrings.statuses.cancelled
    : formatHours(getPaidMinutes(shift));

  return html`<div class="${clsx('shift', { cancelled: isCancelled(shift) })}">
    <div class="row">
      <b class="date">${formatDate(date, date)}</b>
      <p class="text badge-label">
        ${renderTypeBadge(row)} <span class="strikable">${title}</span>
      </p>
      <p class="time strikable">${formatShiftTimes(shift, options.uses24HourClock)}</p>
      <p class="text">${getWorkplaceName(workplace)}</p>
      <p class="number">${hours}</p>
      ${renderPayCell(summarizeRows([row]), options)}
    </div>
    ${options.includesNotes && shift.note && html`<p class="note secondary">${shift.note}</p>`}
  </div>`;
}

export function renderTotalsTable({ range, rows, totals }, options) {
  const workplaceRows = [...groupBy(rows, (row) => row.workplace)].map(([workplace, group]) =>
    renderTotalsRow(getWorkplaceName(workplace), summarizeRows(group), options),
  );

  return html`<section class="table">
    <header><h2>${joinDetails(exportFileStrings.totals, formatRangeTitle(range))}</h2></header>
    <div class="row header-row">
      <p class="text">${commonStrings.workplace}</p>
      <p class="number">${exportFileStrings.shifts}</p>
      <p class="number">${headers.work}</p>
      <p class="number">${payStrings.lineNames.onCall}</p>
      <p class="number">${payStrings.lineNames.paidTimeOff}</p>
      ${renderPayHeader(options)}
    </div>
    ${workplaceRows}
    <div class="grand-total">${renderTotalsRow(exportFileStrings.total, totals, options)}</div>
    ${options.includesPay && renderPayFootnote(totals, options)}
  </section>`;
}

function renderPayFootnote({ stipendPay }, { currency }) {
  const stipendNote = payStrings.includesStipend(formatCurrency(stipendPay, currency));
  return html`<p class="footnote">
    ${!stipendPay.isZero() && `${stipendNote}.`} ${exportFileStrings.payFootnote}
  </p>`;
}

function renderTotalsRow(label, totals, options) {
  return html`<div class="row">
    <p class="text">${label}</p>
    <p class="number">${totals.shiftCount}</p>
    <p class="number">${formatHours(totals.workedMinutes)}</p>
    <p class="number">${formatHours(totals.onCallMinutes)}</p>
    <p class="number">${formatHours(totals.paidTimeOffMinutes)}</p>
    ${renderPayCell(totals, options)}
  </div>`;
}

function renderPayHeader({ includesPay }) {
  return includesPay && html`<p class="pay">${headers.pay}</p>`;
}

function renderPayCell({ grossPay }, { includesPay, currency }) {
  return includesPay && html`<p class="pay">${formatCurrency(grossPay, currency)}</p>`;
}
