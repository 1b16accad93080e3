import { screen } from '@testing-library/react-native';
import { getDayLabel } from '../../test/calendarQueries.js';
import { pressHardwareBack } from '../../test/deviceEvents.js';
import { renderApp } from '../../test/renderApp.js';
import { press } from '../../test/userActions.js';

test.each([
  ['the Day Sheet', getDayLabel('January 13')],
  ['the month picker', 'January 2027'],
  ['quick add', 'Quick add'],
  ['an unedited form', 'Add shift'],
])('Back closes %s', async (_, label) => {
  await renderApp();
  await press(label);
  await pressHardwareBack();
  expect(screen.getByLabelText('Quick add')).toBeOnTheScreen();
});

test('Back on an edited form asks first', async () => {
  await renderApp();
  await press('Add shift', 'Night');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back closes a dialog and leaves the form under it', async () => {
  await renderApp();
  await press('Add shift', 'Night', 'Close');
  await pressHardwareBack();
  expect(screen.getByLabelText('Night')).toBeChecked();
});
