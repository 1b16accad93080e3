import { test } from '../support/appFixture.js';

test('first launch', async ({ app }) => {
  await app.open();
  await app.getControl('Skip').waitFor();
  await app.captureScreen('welcome');
});

test('corrupt workplaces', async ({ app }) => {
  await app.open('typical', { 'twelves.workplaces': '{"version":1,"da' });
  await app.getControl('Continue').waitFor();
  await app.captureScreen('startup-damaged-data');
  await app.press('Continue', /^Wednesday, January 13/);
  await app.captureScreen('day-sheet-lost-workplace');
  await app.press('Close', 'Settings', /^Workplaces/, 'Add workplace');
  await app.fillField('Workplace name', 'Riverside ICU');
  await app.fillField('Base rate', '52');
  await app.press('Save workplace');
  await app.captureScreen('workplaces-lost');
});

test('data from a newer version', async ({ app }) => {
  await app.open('typical', { 'twelves.shifts': '{"version":2,"data":[]}' });
  await app.getControl('Retry').waitFor();
  await app.captureScreen('startup-newer-version');
});

test('unreadable storage', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Simulated read failure');
    };
  });
  await app.open('typical');
  await app.getControl('Retry').waitFor();
  await app.captureScreen('startup-read-error');
});

test('crash recovery', async ({ app, page }) => {
  // Without Intl.Locale, the browser's `getDeviceLocale` throws during the first render.
  await page.addInitScript(() => delete Intl.Locale);
  await app.open('typical');
  await app.getControl('Reopen Twelves').waitFor();
  await app.captureScreen('startup-crash');
});
