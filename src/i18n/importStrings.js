import {
  MAX_EVENT_DAYS,
  MAX_FILE_MEGABYTES,
  MAX_OCCURRENCE_COUNT,
} from '../serialization/calendarImport/calendarLimits.js';
import { formatCount } from './formatNumbers.js';
import { joinDetails, joinSpoken } from './formatText.js';
import { shiftStrings } from './shiftStrings.js';

const MAX_EXCERPT_LENGTH = 90;

/** Text from a file can have any length. */
function formatExcerpt(text) {
  const excerpt = new RegExp(`^.{0,${MAX_EXCERPT_LENGTH}}`, 'su').exec(text)[0];
  return excerpt === text ? text : `${excerpt}…`;
}

const formatEventCount = (count) => formatCount(count, 'event');

export const importStrings = {
  title: 'Import a schedule',
  introTitle: 'Bring in your schedule',
  introMessage:
    "Choose an .ics calendar file. To get one, look for Export, Download or iCal in your hospital's scheduling app or your calendar, and save the file to this phone.",
  introHint: "You check every shift before it's added.",
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading your schedule…',
  notImported: (fileName) => `Nothing was imported from ${fileName ?? 'this file'}.`,
  refusals: {
    notCalendar: {
      title: "This isn't a calendar file",
      message: "Choose a file that ends in .ics. A PDF, spreadsheet, photo or .zip won't work.",
    },
    emptyFile: {
      title: 'This file is empty',
      message: 'The download may have stopped early. Export your schedule again.',
    },
    fileTooLarge: {
      title: 'This file is too large',
      message: `The limit is ${MAX_FILE_MEGABYTES} MB. Export only your work calendar, or fewer months.`,
    },
    tooManyEvents: {
      title: 'Too many events',
      message: `These dates have more than ${formatEventCount(MAX_OCCURRENCE_COUNT)}. Choose fewer days, or export only your work calendar.`,
    },
    unboundedRecurrence: {
      title: 'This file repeats without end',
      message:
        'Something in it repeats too often, or on a date that never comes. Export your schedule again.',
    },
    unreadableFile: {
      title: "Couldn't open this file",
      message: "If it's in cloud storage, download it to this phone and try again.",
    },
  },

  eventCount: formatEventCount,
  unnamedFile: 'Calendar file',
  changeFile: 'Change',
  dates: 'Dates to import',
  firstDay: 'First day',
  lastDay: 'Last day',
  includeAllDates: "Include all of this file's dates",
  emptyRangeTitle: 'Nothing on these dates',
  emptyRangeMessage: (dates) => `This file covers ${dates}.`,
  emptyFileTitle: 'No events to import',
  emptyFileMessage: 'Check that you exported the calendar that has your shifts.',
  newShifts: 'For new shifts',
  breakHint: 'On-call and very short shifts get no break.',
  review: 'Review shifts',

  eventTitle: (title) => formatExcerpt(title) || 'No title',
  noBreak: 'no unpaid break',
  missingTitle: 'No longer in this file',
  missingHint: 'An earlier file had these. Select the ones to remove.',
  selectedCount: (count, total) => `${count} of ${total} selected`,
  existingCount: (count) => `${count} already there`,
  allDayCount: (count) => formatCount(count, 'all-day entry', 'all-day entries'),
  showItems: (title) => `Show dates for ${title}`,
  hideItems: (title) => `Hide dates for ${title}`,
  typeOf: (title) => `Shift type for ${title}`,
  typeList: (types) => types.map((type) => shiftStrings.typeNames[type]).join(' & '),
  useGuessedTypes: 'Go back to the guessed type',
  overtimeHint: 'If this is overtime, change its type to OT.',
  notShift: 'Not a shift',
  mapToShift: 'Make this a shift',
  usualShiftTitle: 'Which shift is this?',
  allDay: 'All day',
  part: (index, count) => `Part ${index + 1} of ${count}`,
  alreadyThere: 'Already there',
  movedFrom: (previous) => `Was ${previous}`,
  movedHere: (timing) => `You changed this to ${timing}. Select to change it back.`,
  restoredHere: 'You brought this back. Select to cancel it again.',
  nowType: (type) => `Now ${shiftStrings.typeNames[type]}`,
  nowCancelled: 'Now cancelled',
  willRemove: 'Will be removed',
  warnings: {
    overlap: 'Overlaps another shift',
    timeOff: 'Looks like time off or a request',
    severalDays: 'Longer than 24 hours',
    worked: 'Already worked',
    pastAddition: 'In the past. Select it if you worked it.',
    cancelledHere: 'Cancelled in Twelves. Select to bring it back.',
  },
  unreadableTitle: (count) => `${formatEventCount(count)} couldn't be read`,
  unreadableHint: 'See why at the end of this list.',
  unreadableGroup: "Couldn't be read",
  leftOutCount: (count) => `${formatEventCount(count)} left out of this import`,
  unreadableCauses: {
    missingStart: () => 'It has no start time.',
    missingEnd: () => 'It has no end time.',
    endNotAfterStart: () => "It doesn't end after it starts.",
    tooLong: () => `It lasts more than ${MAX_EVENT_DAYS} days.`,
    incomplete: () => 'The file cuts it off.',
    invalidDate: (value) => `“${formatExcerpt(value)}” isn't a real date and time.`,
    invalidDuration: (value) => `“${formatExcerpt(value)}” isn't a length of time.`,
    invalidRecurrence: () => "It repeats in a way Twelves can't follow.",
    unknownTimeZone: (value) => `Its time zone, “${formatExcerpt(value)}”, is unknown.`,
    malformedLine: (value) => `This line is damaged: ${formatExcerpt(value)}`,
  },
  upToDateTitle: "You're up to date",
  upToDateMessage: 'Every shift in this file is already on your calendar.',
  unpaidOnCall: 'With no on-call rate, these on-call shifts will earn nothing.',
  setOnCallRate: 'Set the on-call rate',
  onCallRatePrompt: 'Enter your rate, or leave this empty if on-call time is unpaid.',
  nothingSelected: 'Nothing selected',
  submit: ({ addedCount, updatedCount, removedCount }) =>
    updatedCount + removedCount === 0
      ? `Import ${shiftStrings.shiftCount(addedCount)}`
      : `Save ${formatCount(addedCount + updatedCount + removedCount, 'change')}`,
  changeSummary: ({ addedCount, updatedCount, removedCount }) =>
    joinDetails(
      addedCount > 0 && `${addedCount} new`,
      updatedCount > 0 && `${updatedCount} changed`,
      removedCount > 0 && `${removedCount} to remove`,
    ),
  imported: ({ addedCount, updatedCount, removedCount }) =>
    joinSpoken(
      addedCount > 0 && `${shiftStrings.shiftCount(addedCount)} imported`,
      updatedCount > 0 && `${shiftStrings.shiftCount(updatedCount)} changed`,
      removedCount > 0 && `${shiftStrings.shiftCount(removedCount)} removed`,
    ),
};
