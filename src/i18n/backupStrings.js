import { formatCount } from './formatNumbers.js';

/** "2 workplaces, 57 shifts", or "" for an empty schedule. */
function describeSchedule({ workplaces, shifts, rotations, payStubs }) {
  return [
    [workplaces, 'workplace'],
    [shifts, 'shift'],
    [rotations, 'rotation with its own shifts', 'rotations with their own shifts'],
    [payStubs, 'pay stub'],
  ]
    .filter(([records]) => records.length > 0)
    .map(([records, singular, plural]) => formatCount(records.length, singular, plural))
    .join(', ');
}

function describeReplacement(schedule) {
  const contents = describeSchedule(schedule);
  return contents
    ? `It replaces everything on this phone: ${contents}, and your settings.`
    : 'There is nothing on this phone to replace.';
}

export const backupStrings = {
  backUp: 'Back up',
  lastBackup: (date) => `Last backup made ${date}`,
  noBackup: 'No backup yet. Keep one off this phone.',
  backupFileName: (date) => `Twelves backup ${date}.json`,
  shareFailed: "Couldn't share the file — try again",
  restore: 'Restore a backup',
  restoreHint: 'From this or another phone',
  confirmTitle: 'Restore this backup?',
  confirmMessage: (date, backupSchedule, currentSchedule) =>
    `The backup from ${date} holds ${describeSchedule(backupSchedule) || 'only settings'}.\n\n${describeReplacement(currentSchedule)}`,
  confirmRestore: 'Restore',
  restored: 'Backup restored',
  refusedTitle: "Couldn't restore that file",
  refusals: {
    notBackup: "It isn't a Twelves backup. Look for a file named “Twelves backup” with a date.",
    truncated: 'The backup is cut off or garbled. Try copying it to this phone again.',
    invalid: 'Some of the data in the backup is damaged.',
    newerVersion: 'It was made by a newer version of Twelves. Update the app, then try again.',
    tooLarge: "It's too large to be a Twelves backup.",
    unreadable: "Your phone couldn't open it. If it's in cloud storage, download it first.",
  },
  nothingChanged: 'Nothing was changed.',
  chooseAnother: 'Choose another file',
  undoRestore: 'Undo restore',
  undoRestoreHint: 'Available until you close Twelves',
  undoTitle: 'Undo the restore?',
  undoMessage: (previousSchedule, currentSchedule) =>
    `This brings back what you had before: ${describeSchedule(previousSchedule) || 'an empty calendar'}.\n\n${describeReplacement(currentSchedule)}`,
  shareDamaged: 'Share the damaged copy',
  shareDamagedHint: "Data that Twelves couldn't read, kept as it was",
  damagedFileName: 'Twelves damaged data.txt',
};
