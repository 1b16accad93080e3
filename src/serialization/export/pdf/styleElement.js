// WebKit prints 1.25 CSS pixels to the point and Chromium 1.33, so a calendar page must fit
// 654 × 900 pixels. Rows are blocks, because WebKit splits table rows across pages.
import { LIGHT_COLORS } from '../../../constants/colors.js';
import { html } from './html.js';

export const STYLE_ELEMENT = html`<style>
  :root {
    --text: ${LIGHT_COLORS.onSurface};
    --secondary: ${LIGHT_COLORS.onSurfaceVariant};
    --primary: ${LIGHT_COLORS.primary};
    --outline: ${LIGHT_COLORS.outline};
    --divider: ${LIGHT_COLORS.outlineVariant};
    --tint: ${LIGHT_COLORS.surfaceVariant};
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    /* A4 is not a whole number of pixels wide, which would clip the outer border. */
    padding: 0 1px;
    color: var(--text);
    font:
      11px/15px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
  }
  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 16px;
    padding-bottom: 8px;
  }
  h1 {
    font-size: 28px;
    line-height: 34px;
    letter-spacing: -0.5px;
  }
  h2 {
    font-size: 15px;
    line-height: 18px;
  }
  .overline {
    color: var(--primary);
    font-size: 13px;
    font-weight: bold;
  }
  .summary {
    flex: none;
    padding-bottom: 3px;
    text-align: right;
  }
  .secondary,
  .cancelled {
    color: var(--secondary);
  }
  .cancelled .strikable {
    text-decoration: line-through;
  }
  .calendar + .calendar,
  .new-page {
    break-before: page;
  }
  .week,
  .shift,
  .row,
  .table + .table {
    break-inside: avoid;
  }

  .weekdays,
  .week {
    display: flex;
  }
  .weekdays {
    margin-top: 4px;
    padding: 5px 0;
    border-radius: 8px 8px 0 0;
    background: var(--primary);
    color: white;
    font-weight: bold;
    text-align: center;
    text-transform: uppercase;
  }
  .weekdays div,
  .day {
    width: calc(100% / 7);
  }
  .grid {
    border-left: 1px solid var(--outline);
  }
  .day {
    height: 117px;
    padding: 3px;
    overflow: hidden;
    border: solid var(--outline);
    border-width: 0 1px 1px 0;
    font-size: 10px;
    line-height: 13px;
  }
  .five-weeks .day {
    height: 138px;
  }
  .outside {
    background: var(--tint);
  }
  .day-number {
    padding-left: 2px;
    font-size: 13px;
    font-weight: bold;
    line-height: 17px;
  }

  .chip {
    margin-top: 2px;
    overflow: hidden;
    border: 1px solid;
    border-bottom-width: 3px;
    border-radius: 6px;
    text-align: center;
  }
  .chip p,
  .compact-chip p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .chip-title,
  .chip-time {
    font-weight: bold;
  }
  .chip-title,
  .chip-caption {
    padding: 0 2px;
  }
  .single-shift .chip-title {
    font-size: 14px;
    line-height: 26px;
  }
  .single-shift .chip-time {
    padding-top: 3px;
    font-size: 11px;
    line-height: 16px;
    white-space: normal;
  }
  .single-shift .named .chip-title {
    border: solid transparent;
    border-width: 4px 0;
    font-size: 12px;
    line-height: 14px;
  }
  .single-shift .chip-caption {
    margin-bottom: 3px;
  }
  .single-shift .named .chip-title,
  .single-shift .chip-caption {
    display: -webkit-box;
    white-space: normal;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .compact-chip {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 17px;
    margin-top: 2px;
    padding: 0 1px 0 2px;
    letter-spacing: -0.3px;
    border-radius: 4px;
    font-size: 9px;
  }
  .workplace-dot {
    display: inline-block;
    align-self: center;
    vertical-align: top;
    height: 13px;
    flex: none;
    min-width: 13px;
    border: 1px solid white;
    border-radius: 7px;
    font-size: 8px;
    font-weight: bold;
    line-height: 11px;
    text-align: center;
  }
  .badge {
    flex: none;
    width: 26px;
    border-radius: 4px;
    font-size: 9px;
    font-weight: bold;
    text-align: center;
  }
  .badge-label {
    display: flex;
    align-items: baseline;
    gap: 5px;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    gap: 3px 14px;
    padding-top: 8px;
  }

  .tables:not(.new-page),
  .table + .table {
    margin-top: 20px;
  }
  .row {
    display: flex;
    gap: 8px;
    padding: 4px 6px;
    font-variant-numeric: tabular-nums;
  }
  .header-row {
    border-radius: 4px;
    background: var(--tint);
    font-size: 10px;
    font-weight: bold;
  }
  .shift {
    border-bottom: 1px solid var(--divider);
  }
  .text {
    flex: 1;
  }
  .date {
    width: 76px;
  }
  .time {
    width: 146px;
  }
  .number {
    width: 62px;
    text-align: right;
  }
  .pay {
    width: 96px;
    text-align: right;
  }
  .note {
    padding: 0 6px 4px 90px;
    font-style: italic;
    white-space: pre-wrap;
  }
  .grand-total {
    border-top: 1px solid var(--text);
    font-weight: bold;
  }
  .footnote {
    padding: 6px;
    color: var(--secondary);
    font-size: 9px;
  }
</style>`;
