import { screen } from '@testing-library/react-native';
import { getWeekTotal } from '../../../test/calendarQueries.js';
import { readStoredData, renderFreshInstall, restartApp } from '../../../test/renderApp.js';
import { fillField, press } from '../../../test/userActions.js';

async function fillWorkplace(baseRate) {
  await fillField('Workplace name', ' Riverside ICU ');
  await fillField('Base rate', baseRate);
}

test("a first workplace gets the default terms, anchored on the device's week start", async () => {
  const services = await renderFreshInstall({ getDeviceLocale: () => ({ weekStart: 1 }) });
  await fillWorkplace('42,75');

  await press('Get started');

  expect((await readStoredData(services)).schedule.workplaces).toMatchObject([
    {
      name: 'Riverside ICU',
      baseRate: '42.75',
      otRule: 'weekly40',
      otMultiplier: '1.5',
      payPeriod: 'biweekly',
      periodAnchor: '2027-01-11',
    },
  ]);
});

test.each([
  ['', 'Enter an amount, such as 42.75'],
  ['forty', 'Use a number, such as 42.75'],
  ['-42', "This can't be less than 0"],
  ['42.12345', 'Use 4 decimal places or fewer'],
  ['99999999', 'That amount is too large'],
])('a rate of %j gets the message "%s"', async (baseRate, expectedMessage) => {
  await renderFreshInstall();
  await fillWorkplace(baseRate);
  await press('Get started');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('Skip is remembered after a restart', async () => {
  const services = await renderFreshInstall();
  await press('Skip');
  await restartApp(services);
  expect(screen.queryByText('Welcome to Twelves')).toBeNull();
});

test('with no workplace, "+" leads to adding one and then on to the shift', async () => {
  await renderFreshInstall();
  await press('Skip', 'Add shift');
  await fillWorkplace('50');

  await press('Save and continue', 'Save shift');

  expect(getWeekTotal()).toBe('$600.00');
});
