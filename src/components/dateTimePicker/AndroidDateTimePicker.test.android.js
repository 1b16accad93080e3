import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { flushUpdates } from '../../../test/flushUpdates.js';
import { renderApp } from '../../../test/renderApp.js';
import { press } from '../../../test/userActions.js';
import { AndroidDateTimePicker } from './AndroidDateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open;

beforeEach(async () => {
  openDialog.mockClear();
  await renderApp({
    settings: { weekStart: 1 },
    services: { DateTimePicker: AndroidDateTimePicker },
  });
  await press('Add shift');
});

test("the dialog opens at the field's date, with the user's week start", async () => {
  await press(/^Date/);
  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', value: new Date(2027, 0, 12, 12), firstDayOfWeek: 1 }],
  ]);
});

test('a confirmed time fills the field', async () => {
  await press(/^Starts/);
  await flushUpdates(() =>
    openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 12, 6, 45)),
  );
  expect(screen.getByLabelText('Starts, 6:45 AM')).toBeOnTheScreen();
});

test('a dismissed dialog can be opened again', async () => {
  await press(/^Starts/);
  await flushUpdates(() => openDialog.mock.lastCall[0].onDismiss());
  await press(/^Starts/);
  expect(openDialog).toHaveBeenCalledTimes(2);
});
