import { clsx } from 'clsx';
import { getShiftColor, getWorkplaceColor } from '../../../constants/shiftColors.js';
import { getDayOfMonth, isInRange, listWeekdays, toLocalDate } from '../../../domain/dates.js';
import { summarizeRows } from '../../../domain/export/exportReport.js';
import { groupBy } from '../../../domain/records.js';
import { isCancelled } from '../../../domain/shifts/shiftStatus.js';
import { getLocalTiming } from '../../../domain/shifts/shiftTiming.js';
import { SHIFT_TYPES } from '../../../domain/shifts/shiftTypes.js';
import {
  describeTotals,
  exportFileStrings,
  exportStrings,
  formatRangeTitle,
} from '../../../i18n/exportStrings.js';
import { formatMonthDay, formatShortDate, SHORT_WEEKDAY_NAMES } from '../../../i18n/formatDates.js';
import { joinDetails } from '../../../i18n/formatText.js';
import { formatCompactTimeRange } from '../../../i18n/formatTimes.js';
import { getShiftTitle, getWorkplaceName, shiftStrings } from '../../../i18n/shiftStrings.js';
import { getBadgeType, getFillStyle, renderTypeBadge } from './badges.js';
import { html } from './html.js';

const MAX_FULL_CHIP_COUNT = 2;
const MAX_COMPACT_CHIP_COUNT = 4;

/** `page` is an item of `listCalendarPages` with its `rows`. `workplace` is the report's. */
export function renderCalendarPage({ range, weeks, rows }, workplace, options) {
  const rowsByDate = groupBy(rows, (row) => row.date);
  const workplaces = [...new Set(rows.map((row) => row.workplace))].sort((first, second) =>
    getWorkplaceName(first).localeCompare(getWorkplaceName(second)),
  );
  const context = {
    range,
    rowsByDate,
    workplaces,
    // A compact chip has no room for the workplace's name, so a number links it to the legend.
    hasWorkplaceNumbers: workplaces.length > 1 && [...rowsByDate.values()].some(needsCompactChips),
    uses24HourClock: options.uses24HourClock,
  };
  const weekdayNames = listWeekdays(options.weekStart).map((day) => SHORT_WEEKDAY_NAMES[day]);
  const summary = rows.length > 0 ? describeTotals(summarizeRows(rows)) : exportStrings.noShifts;
  const creationDate = formatShortDate(toLocalDate(options.now));

  return html`<section class="calendar">
    <header>
      <div>
        <p class="overline">${joinDetails(exportFileStrings.schedule, workplace?.name)}</p>
        <h1>${formatRangeTitle(range)}</h1>
      </div>
      <div class="summary">
        <b>${summary}</b>
        <p class="secondary">${exportFileStrings.createdOn(creationDate)}</p>
      </div>
    </header>
    <div class="weekdays">${weekdayNames.map((name) => html`<div>${name}</div>`)}</div>
    <div class="${clsx('grid', { 'five-weeks': weeks.length === 5 })}">
      ${weeks.map((dates) => renderWeek(dates, context))}
    </div>
    ${renderLegend(rows, context)}
  </section>`;
}

function needsCompactChips(dayRows) {
  return dayRows.length > MAX_FULL_CHIP_COUNT;
}

function renderWeek(dates, context) {
  return html`<div class="week">${dates.map((date) => renderDay(date, context))}</div>`;
}

function renderDay(date, context) {
  if (!isInRange(date, context.range)) return html`<div class="day outside"></div>`;
  const rows = context.rowsByDate.get(date) ?? [];
  const showsMonth = date === context.range.startDate || getDayOfMonth(date) === 1;
  const renderChip = needsCompactChips(rows) ? renderCompactChip : renderFullChip;
  const hiddenCount = rows.length - MAX_COMPACT_CHIP_COUNT;

  return html`<div class="${clsx('day', { 'single-shift': rows.length === 1 })}">
    <p class="day-number">${showsMonth ? formatMonthDay(date) : getDayOfMonth(date)}</p>
    ${rows.slice(0, MAX_COMPACT_CHIP_COUNT).map((row) => renderChip(row, context))}
    ${hiddenCount > 0 && html`<b>${exportFileStrings.moreShifts(hiddenCount)}</b>`}
  </div>`;
}

function renderFullChip({ shift, workplace }, context) {
  const color = getShiftColor(shift, workplace);
  const letters = shift.customName && shiftStrings.typeBadges[shift.type];
  const title = joinDetails(letters, getShiftTitle(shift));
  const caption = isCancelled(shift)
    ? shiftStrings.statuses.cancelled
    : getWorkplaceName(workplace);
  const className = clsx('chip', { cancelled: isCancelled(shift), named: shift.customName });
  const style = `border-color: ${color}; border-bottom-color: ${getWorkplaceColor(workplace)}`;

  return html`<div class="${className}" style="${style}">
    <p class="chip-title strikable" style="${getFillStyle(color)}">${title}</p>
    <p class="chip-time strikable">${formatChipTimes(shift, context)}</p>
    <p class="chip-caption">
      ${context.hasWorkplaceNumbers && renderWorkplaceDot(workplace, context)} ${caption}
    </p>
  </div>`;
}

function renderCompactChip({ shift, workplace }, context) {
  const className = clsx('compact-chip', { cancelled: isCancelled(shift) });
  const letters = shiftStrings.typeBadges[getBadgeType(shift)];

  return html`<div class="${className}" style="${getFillStyle(getShiftColor(shift, workplace))}">
    <p class="strikable"><b>${letters}</b> ${formatChipTimes(shift, context)}</p>
    ${context.hasWorkplaceNumbers && renderWorkplaceDot(workplace, context)}
  </div>`;
}

function formatChipTimes(shift, { uses24HourClock }) {
  return formatCompactTimeRange(getLocalTiming(shift), uses24HourClock);
}

function renderWorkplaceDot(workplace, { workplaces, hasWorkplaceNumbers }) {
  const style = getFillStyle(getWorkplaceColor(workplace));
  const number = hasWorkplaceNumbers && workplaces.indexOf(workplace) + 1;
  return html`<span class="workplace-dot" style="${style}">${number}</span>`;
}

function renderLegend(rows, context) {
  const rowsInTypeOrder = SHIFT_TYPES.flatMap((type) =>
    rows.filter(({ shift }) => getBadgeType(shift) === type),
  );
  // Each workplace can have its own colour for a type.
  const rowsByBadge = groupBy(
    rowsInTypeOrder,
    ({ shift, workplace }) => getBadgeType(shift) + getShiftColor(shift, workplace),
  );
  const typeItems = [...rowsByBadge.values()].map(([row]) =>
    renderLegendItem(renderTypeBadge(row), shiftStrings.typeNames[getBadgeType(row.shift)]),
  );
  const workplaceItems = context.workplaces.map((workplace) =>
    renderLegendItem(renderWorkplaceDot(workplace, context), getWorkplaceName(workplace)),
  );
  return [typeItems, workplaceItems].map((items) => html`<div class="legend">${items}</div>`);
}

function renderLegendItem(badge, label) {
  return html`<p class="badge-label">${badge} ${label}</p>`;
}
