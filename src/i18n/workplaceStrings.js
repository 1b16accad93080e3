import { formatCount } from './formatNumbers.js';

/** "12 shifts and 1 rotation"; a zero count is left out. */
function formatRecordCounts({ shiftCount, rotationCount }) {
  return [
    shiftCount > 0 && formatCount(shiftCount, 'shift'),
    rotationCount > 0 && formatCount(rotationCount, 'rotation'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export const workplaceStrings = {
  listTitle: 'Workplaces',
  emptyTitle: 'No workplaces yet',
  emptyMessage: 'Add each hospital, clinic or agency with its own rate and color.',
  newTitle: 'New workplace',
  editTitle: 'Edit workplace',
  save: 'Save workplace',
  name: 'Workplace name',
  namePlaceholder: 'Hospital, unit or agency',
  baseRate: 'Base rate',
  hourlyRate: (rate) => `${rate} an hour`,
  upcomingRate: (rate, date) => `${rate} from ${date}`,
  color: 'Color',
  colorNames: {
    amber: 'Amber',
    blue: 'Blue',
    brown: 'Brown',
    cyan: 'Cyan',
    gray: 'Gray',
    green: 'Green',
    indigo: 'Indigo',
    lime: 'Lime',
    mint: 'Mint',
    orange: 'Orange',
    orchid: 'Orchid',
    pink: 'Pink',
    purple: 'Purple',
    red: 'Red',
    sky: 'Sky blue',
    teal: 'Teal',
  },
  shiftColors: 'Shift colors',
  standardColors: 'Standard',
  changedColors: (count) => `${count} changed`,
  colorOfType: (typeName) => `Color for ${typeName}`,
  resetColors: 'Use the standard colors',
  delete: 'Delete workplace',
  deleted: 'Workplace deleted',
  deleteTitle: (name) => `Delete ${name}?`,
  deleteMessage: (counts) =>
    [
      `It has ${formatRecordCounts(counts) || 'no shifts'}.`,
      counts.shiftCount > 0 && 'Shifts you keep stay on your calendar and in your earnings.',
      counts.rotationCount > 0 && 'Its rotations stop.',
    ]
      .filter(Boolean)
      .join(' '),
  deleteKeepingShifts: 'Delete, but keep its shifts',
  deleteWithShifts: (shiftCount) => `Delete it and ${formatCount(shiftCount, 'shift')}`,
  lostTitle: (counts) => `${formatRecordCounts(counts)} without a workplace`,
  lostMessage: "Their workplace couldn't be read, so they earn nothing until you assign one.",
  lostExample: (title, date) => `One is the ${title} shift on ${date}.`,
  assign: 'Assign to a workplace',
  assignMessage: (counts) => `Choose the workplace for ${formatRecordCounts(counts)}.`,
  assigned: (name) => `Assigned to ${name}`,
};
