import { screen } from '@testing-library/react-native';
import { getWeekTotal } from '../../../test/calendarQueries.js';
import { renderApp } from '../../../test/renderApp.js';
import { fillField, press } from '../../../test/userActions.js';

test("the theme also applies to the system's pickers and keyboard", async () => {
  const { systemAppearance } = await renderApp();
  await press('Settings', 'Dark');
  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the week start changes the calendar week', async () => {
  await renderApp();
  await press('Settings', 'Monday', 'Calendar');
  expect(screen.getByText('Week · Jan 11–17')).toBeOnTheScreen();
});

test('the currency symbol applies to totals', async () => {
  await renderApp();
  await press('Settings', /^Currency symbol/, '£', 'Save symbol', 'Calendar');
  expect(getWeekTotal()).toBe('£0.00');
});

test('a currency symbol with a digit gets a message', async () => {
  await renderApp();
  await press('Settings', /^Currency symbol/);
  await fillField('Symbol', '1');
  await press('Save symbol');
  expect(screen.getByRole('alert')).toHaveTextContent(/Use a symbol or letters/);
});

test('a setting that fails to save stays as it was', async () => {
  const { storage } = await renderApp();
  storage.shouldFailWrites = true;
  await press('Settings', 'Dark');
  expect(screen.getByLabelText('System')).toBeChecked();
});
