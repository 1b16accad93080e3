import { formatCount } from './formatNumbers.js';

export const daySheetStrings = {
  empty: 'No shifts on this day',
  cancelledCount: (count) => `${count} cancelled`,
  move: 'Move',
  moveTo: 'Move to',
  cancelShift: 'Cancel shift',
  restore: 'Restore',
  deleted: 'Shift deleted',
  cancelled: 'Shift cancelled',
  moved: (date) => `Moved to ${date}`,
  extra: 'Extra',
  rotation: 'Rotation',
  changedFromRotation: 'Changed from your rotation',
  movedFrom: (date) => `Moved from ${date}`,
  skippedRotationShift: (workplaceName) => `Rotation shift at ${workplaceName} removed`,
  movedRotationShift: (workplaceName, date) =>
    `Rotation shift at ${workplaceName} moved to ${date}`,
  resetToRotation: 'Reset to rotation',
  resetDone: 'Back to your rotation',
  lostWorkplace: 'This shift needs a workplace to earn pay',
  chooseWorkplace: 'Choose a workplace',
  hiddenShifts: (count) => `Show ${formatCount(count, 'shift')} at other workplaces`,
  holiday: (holidayName, workplaceName) => `${holidayName}: holiday pay at ${workplaceName}`,
  payday: (workplaceName, amount) => `Payday at ${workplaceName}: about ${amount} gross`,
};
