import { formatCount } from './formatNumbers.js';

const RECORD_NAMES = {
  workplaces: 'workplace',
  shifts: 'shift',
  rotations: 'rotation',
  exceptions: 'changed rotation day',
  payStubs: 'pay stub',
  settings: 'setting',
};

/** "2 shifts", or "your shifts" when the whole collection is unreadable. */
function describeLostRecords({ collectionName, lostRecordCount }) {
  const recordName = RECORD_NAMES[collectionName];
  return lostRecordCount === null
    ? `your ${recordName}s`
    : formatCount(lostRecordCount, recordName);
}

export const startupStrings = {
  readErrorTitle: "Couldn't open your schedule",
  readErrorMessage:
    "Your phone didn't let Twelves read its data. Nothing was changed. If this keeps happening, restart your phone.",
  newerVersionTitle: 'Update Twelves to continue',
  newerVersionMessage:
    'Your schedule was saved by a newer version of Twelves. Nothing was changed, and it will open after you update.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still on this phone.',
  reopen: 'Reopen Twelves',
  corruptionTitle: 'Some saved data was damaged',
  corruptionMessage: (reports) =>
    `Twelves couldn't read ${reports.map(describeLostRecords).join(' and ')}.`,
  corruptionDetail:
    'Everything else is as you left it, and a copy of the damaged data is kept on this phone.',
  continue: 'Continue',
};
