import { screen } from '@testing-library/react-native';
import { buildJanuaryShifts } from '../../../test/builders.js';
import { renderApp, restartApp } from '../../../test/renderApp.js';
import { fillField, press } from '../../../test/userActions.js';

/** The period's estimate is 2,600.00, for 40 regular and 8 overtime hours. */
async function enterPayStub(values) {
  const services = await renderApp({ shifts: buildJanuaryShifts([4, 5, 6, 7, 18]) });
  await press('Earnings', 'Check against my pay stub');
  for (const [label, text] of Object.entries(values)) await fillField(label, text);
  return services;
}

test('an equal gross is a match', async () => {
  await enterPayStub({ 'Gross pay': '$2,600.00' });
  expect(screen.getByText('Matches your pay stub')).toBeOnTheScreen();
});

test('only the hours that differ are named', async () => {
  await enterPayStub({ 'Gross pay': '2450', 'Regular hours': '40', 'Overtime hours': '6' });
  expect(screen.getByText(/on the stub, /)).toHaveTextContent(
    'Overtime hours: 6 h on the stub, 8 h logged',
  );
});

test('the difference is remembered after a restart', async () => {
  const services = await enterPayStub({ 'Gross pay': '2450' });
  await press('Save pay stub');

  await restartApp(services);
  await press('Earnings');

  expect(screen.getByText('Your stub is $150.00 less')).toBeOnTheScreen();
});

test("a stub's net gives the next period a take-home estimate", async () => {
  await enterPayStub({ 'Gross pay': '2600', 'Net pay': '1950' });
  await press('Save pay stub', 'Next pay period');
  expect(screen.getByLabelText('Estimated take-home, $450.00')).toBeOnTheScreen();
});

test('a net above the gross gets a message', async () => {
  await enterPayStub({ 'Gross pay': '2600', 'Net pay': '2700' });
  await press('Save pay stub');
  expect(screen.getByRole('alert')).toHaveTextContent("Net pay can't be more than gross");
});

test('a saved stub can be removed', async () => {
  await enterPayStub({ 'Gross pay': '2600' });
  await press('Save pay stub', 'Matches your pay stub', 'Remove this pay stub');
  expect(screen.getByLabelText('Check against my pay stub')).toBeOnTheScreen();
});

test('a shortfall that equals one pay line names that line', async () => {
  await enterPayStub({ 'Gross pay': '2000' });
  expect(screen.getByText(/exactly your "Overtime" line/)).toBeOnTheScreen();
});
