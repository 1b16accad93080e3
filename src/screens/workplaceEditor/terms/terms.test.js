// All shifts here are in the future, so saving asks for no effective date.
import { screen } from '@testing-library/react-native';
import { buildJanuaryShifts, buildWorkplace, NIGHT_FIELDS } from '../../../../test/builders.js';
import { getDayLabel, getWeekTotal } from '../../../../test/calendarQueries.js';
import { fillField, pickValue, press } from '../../../../test/userActions.js';
import { openWorkplaceEditor, saveAndShowCalendar } from '../../../../test/workplaceActions.js';

test('a percentage night differential', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([13], NIGHT_FIELDS) });
  await press(/^Night differential/, 'Percent of base');
  await fillField('Amount', '15%');
  await press('Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe('$690.00');
});

test.each([
  [/^Weekend, Sat/, '$628.00'],
  [/^Weekend from Friday night/, '$632.00'],
  [/^Evening/, '$616.00'],
])('the differential %s at 4 makes a Friday night %s', async (preset, expectedTotal) => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([15], NIGHT_FIELDS) });
  await press(/^Weekends and evenings/, preset);
  await fillField('Amount', '4');
  await press('Done', 'Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe(expectedTotal);
});

test('a differential can be removed', async () => {
  const evening = {
    id: 'evening',
    name: 'Evening',
    kind: 'perHour',
    amount: '4',
    startTime: '15:00',
    endTime: '23:00',
  };
  await openWorkplaceEditor({ workplaces: [buildWorkplace({ differentials: [evening] })] });
  await press(/^Weekends and evenings/, /^Evening, \+/, 'Remove this differential', 'Done');
  expect(screen.getByLabelText('Weekends and evenings, None')).toBeOnTheScreen();
});

test('an overtime rule and multiplier', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([13]) });
  await press(/^Overtime/, /^Over 8 hours a day/);
  await fillField('Overtime pays', '2x');
  await press('Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe('$800.00');
});

test.each([/^8\/80/, /^California, 12/])(
  'the rule %s preselects base plus differentials',
  async (rule) => {
    await openWorkplaceEditor();
    await press(/^Overtime/, rule);
    expect(screen.getByLabelText('Base plus differentials')).toBeChecked();
  },
);

describe('with a differential, the main form', () => {
  beforeEach(() =>
    openWorkplaceEditor({
      workplaces: [buildWorkplace({ nightDiff: '5' })],
      shifts: buildJanuaryShifts([13, 14, 15, 16], NIGHT_FIELDS),
    }),
  );

  test('shows both overtime amounts', () => {
    expect(screen.getByLabelText(/^Base rate only, \$80.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Base plus differentials, \$82.50/)).toBeOnTheScreen();
  });

  test('sets overtime on base plus differentials', async () => {
    await press(/^Base plus differentials/);
    await saveAndShowCalendar();
    expect(getWeekTotal()).toBe('$2,860.00');
  });
});

test('charge pay appears in the Shift Editor and is paid', async () => {
  await openWorkplaceEditor();
  await press(/^Charge, preceptor/, 'Add Charge');
  await fillField('Extra an hour', '2.50');
  await press('Done');
  await saveAndShowCalendar();
  await press('Add shift', 'Charge $2.50', 'Save shift');
  expect(getWeekTotal()).toBe('$630.00');
});

test('a yearly holiday', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([18]) });
  await press(/^Holidays/, /^Martin Luther King/, 'Done');
  await saveAndShowCalendar();
  await press(getDayLabel('January 18'));
  expect(screen.getByText('1 shift · $900.00')).toBeOnTheScreen();
});

test('a custom holiday at double pay', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([13]) });
  await press(/^Holidays/);
  await pickValue('Add a date', '2027-01-13');
  await fillField('Holidays pay', '2');
  await press('Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe('$1,200.00');
});

test('a weekly stipend', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([13, 14]) });
  await press(/^Travel stipend/);
  await fillField('Weekly stipend', '1,200');
  await press('Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe('$2,400.00');
});

test('a workweek that starts on another day', async () => {
  await openWorkplaceEditor({ shifts: buildJanuaryShifts([13, 14, 15, 16]) });
  await press(/^Pay period/, 'Workweek starts on Friday', 'Done');
  await saveAndShowCalendar();
  expect(getWeekTotal()).toBe('$2,400.00');
});

test.each([
  [/^Overtime/, 'Overtime pays', '3.5', 'Use a number from 1 to 3'],
  [/^Holidays/, 'Holidays pay', '1', 'Use a number from 1.5 to 3'],
  [/^Night differential/, 'Amount', '15%', 'Use a number, such as 42.75'],
])('%s: "%s" of %j gets a message', async (row, label, text, expectedMessage) => {
  await openWorkplaceEditor();
  await press(row);
  await fillField(label, text);
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
