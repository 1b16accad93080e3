import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.js';
import { press } from '../../../test/userActions.js';
import { IosDateTimePicker } from './IosDateTimePicker.js';

async function changeNativePicker(fieldLabel, pickerDate) {
  await renderApp({ services: { DateTimePicker: IosDateTimePicker } });
  await press('Add shift', fieldLabel);
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, pickerDate);
}

test.each([
  [/^Date/, 'Date, Tue, Feb 2'],
  [/^Starts/, 'Starts, 6:45 AM'],
])('Done applies the picked value to %s', async (fieldLabel, expectedLabel) => {
  await changeNativePicker(fieldLabel, new Date(2027, 1, 2, 6, 45));
  await press('Done');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('closing the sheet discards the picked value', async () => {
  await changeNativePicker(/^Starts/, new Date(2027, 1, 2, 6, 45));
  await press('Close');
  expect(screen.getByLabelText('Starts, 7:00 AM')).toBeOnTheScreen();
});
