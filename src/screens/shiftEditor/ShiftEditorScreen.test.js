import { screen } from '@testing-library/react-native';
import {
  buildClinic,
  buildJanuaryShifts,
  buildShift,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { getDayCell, getDayLabel, getWeekTotal } from '../../../test/calendarQueries.js';
import { readStoredShifts, renderApp } from '../../../test/renderApp.js';
import { fillField, pickValue, press, pressRapidly } from '../../../test/userActions.js';

async function openNewShift(options) {
  const services = await renderApp(options);
  await press('Add shift');
  return services;
}

async function openExistingShift(shift) {
  const services = await renderApp({ shifts: [shift] });
  await press(getDayLabel('January 4'), 'Edit');
  return services;
}

describe('defaults', () => {
  test('a new shift takes only the times and break of the last of its type', async () => {
    const lastShift = buildShift({
      ...NIGHT_FIELDS,
      endTime: '07:30',
      breakMin: 30,
      isExtra: true,
      note: 'Swap',
      bonus: '50',
    });
    const services = await openNewShift({ shifts: [lastShift] });

    await press('Save shift');

    expect((await readStoredShifts(services))[1]).toMatchObject({
      end: '2027-01-13T07:30:00-05:00',
      breakMin: 30,
      isExtra: false,
      note: '',
      bonus: null,
    });
  });

  test('On-Call takes the last on-call rate', async () => {
    await openNewShift({ shifts: [buildShift({ type: 'OnCall', onCallRate: '4' })] });
    await press('On-Call', 'Save shift');
    expect(getWeekTotal()).toBe('$48.00');
  });

  test('another workplace brings its own defaults', async () => {
    await openNewShift({
      workplaces: [buildWorkplace(), buildClinic()],
      shifts: [buildShift({ breakMin: 30 })],
    });
    await press('Oak Clinic');
    expect(screen.getByLabelText('Unpaid break')).toHaveDisplayValue('');
  });

  test('a typed break survives a change of type', async () => {
    await openNewShift();
    await fillField('Unpaid break', '45');
    await press('Night');
    expect(screen.getByText('11.25 h paid · ends Wednesday')).toBeOnTheScreen();
  });

  test.each([
    ['12-Hour', 'Ends, 9:00 PM'],
    ['8-Hour', 'Ends, 5:00 PM'],
  ])('%s fills the end from the chosen start', async (type, expectedEnd) => {
    await openNewShift();
    await pickValue(/^Starts/, '09:00');
    await press(type);
    expect(screen.getByLabelText(expectedEnd)).toBeOnTheScreen();
  });

  test("a preset's end follows a later change of the start", async () => {
    await openNewShift();
    await press('8-Hour');
    await pickValue(/^Starts/, '23:00');
    expect(screen.getByLabelText('Ends, 7:00 AM')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  test.each([
    ['Unpaid break', '720', 'The break must be shorter than the shift'],
    ['Unpaid break', '-5', 'Use a whole number from 0 to 1440'],
    ['Name', 'n'.repeat(31), 'Use 30 characters or fewer'],
    ['Note', 'n'.repeat(201), 'Use 200 characters or fewer'],
  ])('%s gets a message (%#)', async (label, text, expectedMessage) => {
    await openNewShift();
    await fillField(label, text);
    await press('Save shift');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('equal times save only as a confirmed 24-hour shift', async () => {
    await openNewShift();
    await pickValue(/^Ends/, '07:00');
    await press('Save shift');
    expect(screen.getByRole('alert')).toHaveTextContent(/Same as the start/);

    await press(/^24-hour shift/, 'Save shift');

    expect(getWeekTotal()).toBe('$1,200.00');
  });

  test('an invalid value in a hidden field does not block saving', async () => {
    await openNewShift();
    await press('On-Call');
    await fillField('On-call rate', 'four');
    await press('Day', 'Save shift');
    expect(getWeekTotal()).toBe('$600.00');
  });
});

describe('saving', () => {
  test('an overlap warns and still saves', async () => {
    const services = await openNewShift({ shifts: buildJanuaryShifts([12]) });
    expect(screen.getByText(/^Overlaps your Day shift/)).toBeOnTheScreen();

    await press('Save shift');

    expect(await readStoredShifts(services)).toHaveLength(2);
  });

  test("the shift's day becomes the selected day", async () => {
    await openNewShift();
    await pickValue(/^Date/, '2027-03-02');
    await press('Save shift');
    expect(getDayCell('March 2')).toBeSelected();
  });

  test('a filter that would hide the shift is cleared', async () => {
    await renderApp({ workplaces: [buildWorkplace(), buildClinic()] });
    await press('Oak Clinic', 'Add shift', 'Riverside ICU', 'Save shift');
    expect(screen.getByLabelText('All workplaces')).toBeChecked();
  });

  test('a double tap makes one shift', async () => {
    const services = await openNewShift();
    await pressRapidly('Save shift', 'Save shift');
    expect(await readStoredShifts(services)).toHaveLength(1);
  });

  test('a failed write is shown, and the kept form saves on the next try', async () => {
    const services = await openNewShift();
    await fillField('Note', 'Bring lunch');
    services.storage.shouldFailWrites = true;
    await press('Save shift');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();

    services.storage.shouldFailWrites = false;
    await press('Save shift');

    expect(await readStoredShifts(services)).toMatchObject([{ note: 'Bring lunch' }]);
  });

  test('a write that Android could not read back is refused with its cause', async () => {
    const nearlyFullShift = buildShift({ importKey: 'k'.repeat(1_999_700) });
    await openNewShift({ shifts: [nearlyFullShift] });
    await press('Save shift');
    expect(screen.getByText("Couldn't save — Twelves is full")).toBeOnTheScreen();
  });

  test('choosing Cancelled keeps the type and pay fields of an existing shift', async () => {
    const shift = buildShift({ type: 'OnCall', onCallRate: '4' });
    const services = await openExistingShift(shift);
    await press('Cancelled', 'Save shift');
    expect(await readStoredShifts(services)).toEqual([{ ...shift, status: 'cancelled' }]);
  });

  test('a note added in another time zone leaves the stored times alone', async () => {
    const shift = buildShift({
      start: '2027-01-04T19:00:00-08:00',
      end: '2027-01-05T07:00:00-08:00',
    });
    const services = await openExistingShift(shift);
    await fillField('Note', 'Travel');
    await press('Save shift');
    expect(await readStoredShifts(services)).toEqual([{ ...shift, note: 'Travel' }]);
  });
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('leaving an edited form asks first: %s', async (answer, expectedFormCount) => {
  await openNewShift();
  await fillField('Note', 'Unsaved');
  await press('Close', answer);
  expect(screen.queryAllByDisplayValue('Unsaved')).toHaveLength(expectedFormCount);
});

describe('the pay difference', () => {
  test('includes overtime that it causes in later shifts', async () => {
    await openNewShift({ shifts: buildJanuaryShifts([13, 14, 15]) });
    expect(screen.getByText('Adds $800.00 to this paycheck')).toBeOnTheScreen();
    expect(screen.getByText('8 h overtime')).toBeOnTheScreen();
  });

  test('is the difference when a shift is edited', async () => {
    await openExistingShift(buildShift());
    await pickValue(/^Ends/, '15:00');
    expect(screen.getByText('Takes $200.00 off this paycheck')).toBeOnTheScreen();
  });

  test('is all overtime for an extra shift', async () => {
    await openNewShift();
    await press(/^Extra shift/);
    expect(screen.getByText('Adds $900.00 to this paycheck')).toBeOnTheScreen();
  });

  test('includes a bonus', async () => {
    await openNewShift();
    await press('Add a bonus');
    await fillField('Bonus', '1,200');
    expect(screen.getByText('Adds $1,800.00 to this paycheck')).toBeOnTheScreen();
  });

  test('has no overtime for PTO', async () => {
    await openNewShift({ shifts: buildJanuaryShifts([13, 14, 15]) });
    await press('PTO');
    expect(screen.getByText('Adds $600.00 to this paycheck')).toBeOnTheScreen();
  });
});
