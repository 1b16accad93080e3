import { getCycleLength } from '../domain/rotations/rotationPattern.js';
import { formatCount, formatHours } from './formatNumbers.js';
import { joinDetails } from './formatText.js';

const MAX_RUNS_IN_TITLE = 4;
const REWRITE_PAST_LABEL = 'Change past shifts too';

const formatDayCount = (count) => formatCount(count, 'day');
const formatPastShiftCount = (count) => formatCount(count, 'past shift');

export const rotationStrings = {
  emptyTitle: 'No rotations yet',
  emptyMessage:
    'Pick 2-2-3, Panama, DuPont or your own pattern, and your calendar fills itself in.',
  nextShift: (day) => `Next shift: ${day}`,
  onShiftNow: 'On shift now',
  ended: (date) => `Ended ${date}`,
  noMoreShifts: 'No more shifts',
  until: (date) => `Until ${date}`,
  lostWorkplace: 'Choose a workplace to count its pay.',

  newTitle: 'New rotation',
  editTitle: 'Edit rotation',
  save: 'Save rotation',
  workplaceRequired: 'Choose a workplace for this rotation',
  workplaceLocked:
    'This rotation has earned pay here, so it keeps its workplace. Add a new one for another job.',

  pattern: 'Pattern',
  dayCount: formatDayCount,
  buildPattern: 'Build my own pattern',
  customPattern: 'My own pattern',
  repeatsEvery: (dayCount) => `Repeats every ${formatDayCount(dayCount)}`,
  daysOn: 'Days on',
  daysOff: 'Days off',
  blockField: (label, blockNumber) => `${label}, stretch ${blockNumber}`,
  addBlock: 'Add a stretch',
  removeBlock: (blockNumber) => `Remove stretch ${blockNumber}`,
  noWorkingDay: 'Add at least one working day',
  runEmpty: 'Use at least 1 day',
  lastRunEmpty: 'Use at least 1 day, or leave this empty',
  runInvalid: 'Use a whole number of days',
  cycleTooLong: (dayCount, maxDayCount) =>
    `This adds up to ${formatDayCount(dayCount)}. A pattern can be ${maxDayCount} days at most.`,

  firstDay: 'First day',
  lastDay: 'Last day',
  noEnd: 'No end',
  clearLastDay: 'Remove last day',
  dateOutOfRange: (minYear, maxYear) => `Pick a year from ${minYear} to ${maxYear}`,
  lastDayBeforeFirst: "The last day can't be before the first day",
  lastDayInPast: (date) => `Pick ${date} or later, or turn on "${REWRITE_PAST_LABEL}".`,

  templateTitles: { template: 'Rotation shift', alternateTemplate: 'Second shift' },
  times: 'Times',
  daysAndNights: 'Days and nights',
  swapTemplates: 'Swap which comes first',

  preview: 'Preview',
  previewUnavailable: 'Finish your pattern to see its next weeks here.',
  firstWeeks: 'First 4 weeks',
  nextWeeks: 'Next 4 weeks',
  previewTotals: ({ shiftCount, weeklyMinutes }) =>
    joinDetails(
      formatCount(shiftCount, 'shift'),
      shiftCount > 0 && `${formatHours(weeklyMinutes)} a week`,
    ),
  previewDay: (dayNumber) => `Day ${dayNumber}`,
  off: 'off',
  overlapsShift: 'overlaps another shift',
  overlapWarning: (dayCount) =>
    `${formatCount(dayCount, 'marked day overlaps a shift', 'marked days overlap shifts')} you already have. Saving keeps both.`,
  savedWithOverlaps: (dayCount) =>
    `Saved, but it overlaps other shifts on ${formatDayCount(dayCount)}`,

  startsInPast: 'This also adds past shifts and their pay.',
  appliesFrom: (date) => `Changes start ${date}. Past shifts stay.`,
  pausedUntil: (date) => `No more shifts until ${date}. Past shifts stay.`,
  appliesToPast: 'Changes apply to past shifts and their pay too.',
  rewritePast: REWRITE_PAST_LABEL,
  rewritePastHint: 'To fix a mistake, like a wrong first day',
  rewriteTitle: 'Change past shifts?',
  rewriteCounts: ({ shiftCountBefore, shiftCountAfter }) =>
    shiftCountBefore === shiftCountAfter
      ? `This rotation has ${formatPastShiftCount(shiftCountBefore)}.`
      : `This rotation goes from ${formatPastShiftCount(shiftCountBefore)} to ${shiftCountAfter}.`,
  pastPayRises: (amount) => `Your past pay goes up by ${amount}.`,
  pastPayFalls: (amount) => `Your past pay goes down by ${amount}.`,
  pastPayUnchanged: 'Your past pay adds up to the same total.',
  rewriteConfirm: 'Change past shifts',
  rewritten: 'Past shifts changed',

  delete: 'Delete rotation',
  deleteTitle: 'Delete this rotation?',
  deleteMessage: ({ pastShiftCount, upcomingOverrideCount }) =>
    [
      upcomingOverrideCount > 0
        ? `Upcoming shifts come off your calendar, including ${upcomingOverrideCount} you changed.`
        : 'Upcoming shifts come off your calendar.',
      pastShiftCount > 0
        ? `It has ${formatPastShiftCount(pastShiftCount)}, which can stay in your calendar and earnings.`
        : 'It has no past shifts.',
    ].join(' '),
  deleteKeepingShifts: 'Delete, but keep past shifts',
  deleteWithShifts: (shiftCount) => `Delete it and ${formatPastShiftCount(shiftCount)}`,
  deleted: 'Rotation deleted',
};

/** "3 on, 2 off, 2 on, 3 off" */
export function describePattern(pattern) {
  return pattern
    .map((runLength, runIndex) => `${runLength} ${runIndex % 2 === 0 ? 'on' : 'off'}`)
    .join(', ');
}

/** "DuPont", "3 on, 4 off" or "21-day pattern" */
export function getRotationTitle({ presetName, pattern }) {
  if (presetName) return presetName;
  return pattern.length <= MAX_RUNS_IN_TITLE
    ? describePattern(pattern)
    : `${getCycleLength(pattern)}-day pattern`;
}

/** Says how `preset` alternates its two templates. It is undefined for a custom pattern. */
export function describeAlternation(preset) {
  if (!preset) return 'Pick one for each stretch above';
  if (preset.swapCycleCount === null) return 'Swap every stretch, nights first';
  return `Swap every ${formatDayCount(preset.swapCycleCount * getCycleLength(preset.pattern))}`;
}
