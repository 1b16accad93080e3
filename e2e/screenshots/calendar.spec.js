import { test } from '../support/appFixture.js';

test('calendar', async ({ app }) => {
  await app.open('typical');
  await app.getControl('Quick add').waitFor();
  await app.captureScreen('calendar');
  await app.press('January 2027');
  await app.captureScreen('calendar-month-picker');
  await app.press('March 2027');
  await app.captureScreen('calendar-five-weeks');
  await app.press('Oak Clinic');
  await app.captureScreen('calendar-no-match');
});

test('calendar without data', async ({ app }) => {
  await app.open('empty');
  await app.getControl('Add shift').waitFor();
  await app.captureScreen('calendar-empty');
  await app.press('Add shift');
  await app.captureScreen('first-workplace');
});

test('crowded calendar', async ({ app }) => {
  await app.open('crowded');
  await app.getControl('Quick add').waitFor();
  await app.captureScreen('calendar-crowded');
  await app.press(/^Tuesday, January 12/);
  await app.captureScreen('day-sheet-crowded');
});

test('quick add', async ({ app }) => {
  await app.open('typical');
  await app.press('Quick add', /^Thursday, January 21/);
  await app.captureScreen('quick-add');
  await app.press(/^Tuesday, January 12/);
  await app.captureScreen('quick-add-confirm');
});

test('day sheet', async ({ app }) => {
  await app.open('typical');
  await app.press(/^Friday, January 15/);
  await app.captureScreen('day-sheet');
  await app.press('Close', /^Friday, January 22/, /^OT, 7 PM/);
  await app.captureScreen('day-sheet-pay-lines');
  await app.press('Cancel shift');
  await app.captureScreen('day-sheet-cancelled');
  await app.press('Dismiss', 'Close', /^Thursday, January 14/);
  await app.captureScreen('day-sheet-empty');
});

test('day sheet of a moved rotation shift', async ({ app }) => {
  await app.open('typical');
  await app.press('Next month', /^Saturday, February 13/);
  await app.pickValue('Move', '2027-02-10');
  await app.press('Dismiss', /^Wednesday, February 10/);
  await app.captureScreen('day-sheet-moved-here');
  await app.press('Close', /^Saturday, February 13/);
  await app.captureScreen('day-sheet-moved-away');
});

test.describe('after a flight', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('day sheet', async ({ app }) => {
    await app.open('typical');
    await app.press(/^Wednesday, January 13/);
    await app.captureScreen('day-sheet-other-time-zone');
  });
});
