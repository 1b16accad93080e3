export const shiftEditorStrings = {
  newTitle: 'New shift',
  editTitle: 'Edit shift',
  save: 'Save shift',
  when: 'When',
  date: 'Date',
  endsOn: (weekday) => `ends ${weekday}`,
  clocksChange:
    'The clocks change during this shift. You are paid for the time that really passes.',
  extraShift: 'Extra shift',
  extraShiftHint: 'Every hour is paid as overtime',
  customName: 'Name',
  customNamePlaceholder: 'Such as Float pool',
  note: 'Note',
  optional: 'Optional',
  bonus: 'Bonus',
  addBonus: 'Add a bonus',
  premium: (name, rate) => `${name} ${rate}`,
  workplaceRequired: 'Choose a workplace for this shift',
  archivedWorkplace: (name) => `This shift is at ${name}, which you deleted.`,
  rotationDay: 'This changes only this day of your rotation.',
  endNotAfterStart: 'The end must be after the start',
  durationTooLong: 'A shift can be 24 hours at most',
  overlap: (title, workplaceName, times) =>
    `Overlaps your ${title} shift at ${workplaceName}, ${times}. You can still save.`,
  payIncrease: (amount, isSinglePaycheck) =>
    `Adds ${amount} to ${isSinglePaycheck ? 'this paycheck' : 'your pay'}`,
  payDecrease: (amount, isSinglePaycheck) =>
    `Takes ${amount} off ${isSinglePaycheck ? 'this paycheck' : 'your pay'}`,
  payUnchanged: 'No change to your pay',
  overtime: (hours) => `${hours} overtime`,
};
