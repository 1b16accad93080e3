import { test } from '../support/appFixture.js';

const TERM_SCREENS = {
  'terms-night': /^Night differential/,
  'terms-overtime': /^Overtime/,
  'terms-differentials': /^Weekends and evenings/,
  'terms-premiums': /^Charge, preceptor/,
  'terms-holidays': /^Holidays/,
  'terms-stipend': /^Travel stipend/,
  'terms-pay-period': /^Pay period/,
  'terms-history': /^Pay history/,
  'workplace-colors': /^Shift colors/,
};

test('workplace editor', async ({ app }) => {
  await app.open('typical');
  await app.press('Settings', /^Workplaces/);
  await app.captureScreen('workplaces');
  await app.press(/^Riverside ICU/);
  await app.captureScreen('workplace-editor');
  await app.press('Delete workplace');
  await app.captureScreen('workplace-delete');
  await app.press('Cancel');
  await app.fillField('Base rate', '54');
  await app.press('Save workplace');
  await app.captureScreen('workplace-effective-date');
});

test('workplace terms', async ({ app }) => {
  await app.open('typical');
  await app.press('Settings', /^Workplaces/, /^Riverside ICU/);
  for (const [screenshotName, rowName] of Object.entries(TERM_SCREENS)) {
    await app.press(rowName);
    await app.captureScreen(screenshotName);
    await app.press('Back');
  }
  await app.press(/^Weekends and evenings/, /^Weekend, \+/);
  await app.captureScreen('terms-differential');
  await app.press('Back', 'Back', /^Pay history/, /^Until/);
  await app.captureScreen('terms-earlier');
});

test('new workplace', async ({ app }) => {
  await app.open('empty');
  await app.press('Settings', /^Workplaces/);
  await app.captureScreen('workplaces-empty');
  await app.press('Add workplace');
  await app.fillField('Base rate', 'forty');
  await app.press('Save workplace');
  await app.captureScreen('workplace-editor-invalid');
});

test('twenty workplaces', async ({ app }) => {
  await app.open('crowded');
  await app.press('Settings', /^Workplaces/);
  await app.captureScreen('workplaces-crowded');
});
