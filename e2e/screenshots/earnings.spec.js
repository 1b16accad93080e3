import { test } from '../support/appFixture.js';

test('earnings', async ({ app }) => {
  await app.open('typical');
  await app.press('Earnings');
  await app.captureScreen('earnings-all');
  await app.press('Riverside ICU');
  await app.captureScreen('earnings');
  await app.press('Next pay period', /^Riverside ICU, Jan 17/, /^Tuesday, January 19/);
  await app.captureScreen('paycheck');
  await app.press('Back', 'All workplaces', 'Year');
  await app.captureScreen('earnings-year');
});

test('pay stub', async ({ app }) => {
  await app.open('typical');
  await app.press('Earnings', 'Riverside ICU', 'Previous pay period', 'Check against my pay stub');
  await app.fillField('Gross pay', '3,910.00');
  await app.fillField('Net pay', '2,894.12');
  await app.fillField('Regular hours', '70');
  await app.captureScreen('pay-stub');
  await app.press('Save pay stub');
  await app.captureScreen('earnings-with-stub');
});

test('earnings without data', async ({ app }) => {
  await app.open('empty');
  await app.press('Earnings');
  await app.captureScreen('earnings-empty');
});

test('crowded earnings', async ({ app }) => {
  await app.open('crowded');
  await app.press('Earnings');
  await app.captureScreen('earnings-crowded');
  await app.press('Northwestern Memorial Cardiothoracic 1');
  await app.captureScreen('earnings-crowded-workplace');
  await app.press('Year');
  await app.captureScreen('earnings-crowded-year');
});
