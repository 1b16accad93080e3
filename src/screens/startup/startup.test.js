import { screen } from '@testing-library/react-native';
import { buildJanuaryShifts } from '../../../test/builders.js';
import { getDayCell, getWeekTotal } from '../../../test/calendarQueries.js';
import { createSeededStorage, renderApp } from '../../../test/renderApp.js';
import { fillField, press } from '../../../test/userActions.js';

function renderWithStoredValue(key, text) {
  const storage = createSeededStorage({ shifts: buildJanuaryShifts([13, 14]) });
  storage.values.set(key, text);
  return renderApp({ services: { storage } });
}

test('corrupt data is reported by name', async () => {
  await renderWithStoredValue('twelves.workplaces', 'corrupt');
  expect(screen.getByText("Twelves couldn't read your workplaces.")).toBeOnTheScreen();
});

test('the notice shares the damaged copy', async () => {
  const { fileExporter } = await renderWithStoredValue('twelves.shifts', '{"cut off');
  await press('Share the damaged copy');
  expect(fileExporter.shareText.mock.lastCall[0].text).toContain('{"cut off');
});

test('shifts stay visible when their workplace is lost', async () => {
  await renderWithStoredValue('twelves.workplaces', 'corrupt');
  await press('Continue');
  expect(getDayCell('January 13')).toHaveAccessibleName(/Unknown workplace/);
});

test('all shifts of a lost workplace can be reassigned at once', async () => {
  await renderWithStoredValue('twelves.workplaces', 'corrupt');
  await press('Continue', 'Settings', /^Workplaces/, 'Add workplace');
  await fillField('Workplace name', 'Riverside');
  await fillField('Base rate', '50');

  await press('Save workplace', 'Assign to a workplace', 'Riverside', 'Back', 'Calendar');

  expect(getWeekTotal()).toBe('$1,200.00');
});

test('data from a newer version asks for an update', async () => {
  await renderWithStoredValue('twelves.shifts', '{"version":2}');
  expect(screen.getByText('Update Twelves to continue')).toBeOnTheScreen();
});

test('Retry recovers from a read that threw', async () => {
  const storage = createSeededStorage({ shifts: buildJanuaryShifts([13]) });
  storage.shouldFailReads = true;
  await renderApp({ services: { storage } });
  storage.shouldFailReads = false;

  await press('Retry');

  expect(getWeekTotal()).toBe('$600.00');
});

test('after a render error, the recovery screen reopens the app with its data', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const createId = () => {
    throw new Error('Injected render failure');
  };
  await renderApp({ shifts: buildJanuaryShifts([13]), services: { createId } });

  await press('Add shift', 'Reopen Twelves');

  expect(getWeekTotal()).toBe('$600.00');
});

test('a launch deletes the file of the last export', async () => {
  const { fileExporter } = await renderApp();
  expect(fileExporter.deleteExportedFiles).toHaveBeenCalledTimes(1);
});
