import { screen } from '@testing-library/react-native';
import { buildJanuaryShifts, buildRotation, NIGHT_FIELDS } from '../../../test/builders.js';
import {
  getDayCell,
  getDayLabel,
  getWeekTotal,
  listBadgeColors,
} from '../../../test/calendarQueries.js';
import { readStoredData, renderApp } from '../../../test/renderApp.js';
import { press, pressRapidly } from '../../../test/userActions.js';

function listDayLabels(days) {
  return days.map((day) => getDayLabel(`January ${day}`));
}

async function readShiftDays(services) {
  const { schedule } = await readStoredData(services);
  return schedule.shifts.map((shift) => Number(shift.start.slice(8, 10)));
}

test('twelve shifts take 14 taps', async () => {
  const days = [4, 5, 6, 11, 12, 13, 18, 19, 20, 25, 26, 27];
  const services = await renderApp();

  await press('Quick add', ...listDayLabels(days), 'Done');

  expect(await readShiftDays(services)).toEqual(days);
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('a new user can choose Night', async () => {
  await renderApp();
  await press('Quick add', /^Night, /, getDayLabel('January 13'));
  expect(getDayCell('January 13')).toHaveAccessibleName(/Night, 7 PM to 7 AM/);
});

test('the most frequent shift is preselected, with its break', async () => {
  const night = { ...NIGHT_FIELDS, endTime: '07:30', breakMin: 30 };
  await renderApp({ shifts: [...buildJanuaryShifts([4, 5], night), ...buildJanuaryShifts([7])] });
  await press('Quick add');
  expect(
    screen.getByLabelText('Night, 7:00 PM – 7:30 AM, 30 min break, Riverside ICU'),
  ).toBeChecked();
});

test('the totals update with each tap, also in another month', async () => {
  await renderApp();
  await press('Quick add', 'Next month', getDayLabel('February 16'));
  expect(getWeekTotal()).toBe('$600.00');
});

test('rapid taps all apply, in order', async () => {
  const services = await renderApp();
  await press('Quick add');
  await pressRapidly(...listDayLabels([4, 5, 5, 6, 7, 7, 7]));
  expect(await readShiftDays(services)).toEqual([4, 6, 7]);
});

test('Undo steps back one tap at a time', async () => {
  const services = await renderApp();
  await press('Quick add', ...listDayLabels([4, 5, 4]), 'Undo', 'Undo');
  expect(await readShiftDays(services)).toEqual([4]);
});

test('a different shift on the day stays', async () => {
  await renderApp({ shifts: buildJanuaryShifts([13]) });
  await press('Quick add', /^Night, /, getDayLabel('January 13'));
  expect(listBadgeColors('January 13')).toHaveLength(2);
});

test('a tap on a matching rotation day removes only that day', async () => {
  await renderApp({ rotations: [buildRotation()] });
  await press('Quick add', getDayLabel('January 13'));
  expect([listBadgeColors('January 13').length, listBadgeColors('January 27').length]).toEqual([
    0, 1,
  ]);
});

test.each([
  ['Keep it', [13]],
  ['Remove shift', []],
])('a shift with a note asks first: %s', async (answer, expectedDays) => {
  const services = await renderApp({ shifts: buildJanuaryShifts([13], { note: 'Swap' }) });
  await press('Quick add', getDayLabel('January 13'), answer);
  expect(await readShiftDays(services)).toEqual(expectedDays);
});

test('a failed write is reported and leaves no chip', async () => {
  const { storage } = await renderApp();
  storage.shouldFailWrites = true;

  await press('Quick add', getDayLabel('January 13'));

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(listBadgeColors('January 13')).toEqual([]);
});
