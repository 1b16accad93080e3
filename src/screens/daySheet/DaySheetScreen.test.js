import { screen } from '@testing-library/react-native';
import {
  buildClinic,
  buildJanuaryShifts,
  buildRotation,
  buildWorkplace,
  NIGHT_FIELDS,
} from '../../../test/builders.js';
import { getDayCell, getDayLabel } from '../../../test/calendarQueries.js';
import { advanceTime } from '../../../test/flushUpdates.js';
import { readStoredShifts, renderApp } from '../../../test/renderApp.js';
import { pickValue, press, pressRapidly } from '../../../test/userActions.js';

async function openDaySheet(options) {
  const services = await renderApp({ shifts: buildJanuaryShifts([13]), ...options });
  await press(getDayLabel('January 13'));
  return services;
}

test("a shift's pay includes the overtime that falls on it", async () => {
  await openDaySheet({ shifts: buildJanuaryShifts([10, 11, 12, 13]) });
  expect(screen.getByText('1 shift · $800.00')).toBeOnTheScreen();
});

test('a shift opens to its lines of hours × rate', async () => {
  await openDaySheet({ shifts: buildJanuaryShifts([10, 11, 12, 13]) });

  await press(/^Day, 7 AM/);

  expect(screen.getByLabelText('Regular, 4 h × $50.00, $200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime, 8 h × $75.00, $600.00')).toBeOnTheScreen();
});

test('a shift becomes worked when it ends', async () => {
  await openDaySheet({ now: '2027-01-13T18:59:30-05:00' });
  expect(screen.getByLabelText(/, Scheduled, /)).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByLabelText(/, Worked, /)).toBeOnTheScreen();
});

test.each([
  ['Delete', 'Undo'],
  ['Cancel shift', 'Undo'],
  ['Cancel shift', 'Restore'],
])('%s is reversed by %s', async (...labels) => {
  const services = await openDaySheet();
  await press(...labels);
  expect(await readStoredShifts(services)).toEqual(buildJanuaryShifts([13]));
});

test('Undo works after a double tap on Delete', async () => {
  const services = await openDaySheet();
  await pressRapidly('Delete', 'Delete');
  await press('Undo');
  expect(await readStoredShifts(services)).toHaveLength(1);
});

test('Undo is withdrawn by the next change, which it could duplicate', async () => {
  await openDaySheet();
  await press('Delete', 'Close', 'Quick add', getDayLabel('January 13'));
  expect(screen.queryByText('Shift deleted')).toBeNull();
});

test('restoring a cancelled rotation day gives it back to the rotation', async () => {
  const services = await openDaySheet({ shifts: [], rotations: [buildRotation()] });
  await press('Cancel shift', 'Restore');
  expect(await readStoredShifts(services)).toEqual([]);
  expect(screen.getByText('1 shift · $600.00')).toBeOnTheScreen();
});

test('Undo can be retried after a failed write', async () => {
  const services = await openDaySheet();
  await press('Delete');
  services.storage.shouldFailWrites = true;
  await press('Undo');
  services.storage.shouldFailWrites = false;

  await press('Undo');

  expect(await readStoredShifts(services)).toHaveLength(1);
});

test('restoring a shift of type Cancelled asks for its type', async () => {
  const services = await openDaySheet({ shifts: buildJanuaryShifts([13], { type: 'Cancelled' }) });
  await press('Restore', 'Day', 'Save shift');
  expect(await readStoredShifts(services)).toMatchObject([{ type: 'Day', status: 'scheduled' }]);
});

test('Move keeps the wall-clock times across a clock change', async () => {
  await openDaySheet({ shifts: buildJanuaryShifts([13], NIGHT_FIELDS) });
  await pickValue('Move', '2027-03-13');
  expect(getDayCell('March 13')).toHaveAccessibleName(/Night, 7 PM to 7 AM/);
});

test('shifts that the filter hides can be shown', async () => {
  await renderApp({
    workplaces: [buildWorkplace(), buildClinic()],
    shifts: buildJanuaryShifts([13]),
  });
  await press('Oak Clinic', getDayLabel('January 13'), 'Show 1 shift at other workplaces');
  expect(screen.getByText('1 shift · $600.00')).toBeOnTheScreen();
});

test('a shift whose workplace is lost can be reassigned', async () => {
  await openDaySheet({ shifts: buildJanuaryShifts([13], { workplaceId: 'lost' }) });
  await press('Choose a workplace', 'Riverside ICU', 'Save shift');
  expect(screen.getByText('1 shift · $600.00')).toBeOnTheScreen();
});

test('a payday names the gross of the period that it pays', async () => {
  await renderApp({
    workplaces: [buildWorkplace({ paydayOffsetDays: 6 })],
    shifts: buildJanuaryShifts([13]),
  });
  await press(getDayLabel('January 22'));
  expect(screen.getByText('Payday at Riverside ICU: about $600.00 gross')).toBeOnTheScreen();
});

test('a shift entered before a flight can take its times to the new time zone', async () => {
  const losAngelesTimes = { start: '2027-01-13T07:00:00-08:00', end: '2027-01-13T19:00:00-08:00' };
  const services = await openDaySheet({ shifts: buildJanuaryShifts([13], losAngelesTimes) });
  await press('Use those times here');
  expect(await readStoredShifts(services)).toEqual(buildJanuaryShifts([13]));
});

test('a move onto another shift warns and can still be undone', async () => {
  const services = await openDaySheet({ shifts: buildJanuaryShifts([13, 14]) });
  await pickValue('Move', '2027-01-14');
  expect(screen.getByText(/overlaps another shift/)).toBeOnTheScreen();

  await press('Undo');

  expect(await readStoredShifts(services)).toEqual(buildJanuaryShifts([13, 14]));
});
