import { expect } from '@playwright/test';
import { test } from '../support/appFixture.js';

async function fillWorkplaceFields(app, name, baseRate) {
  await app.fillField('Workplace name', name);
  await app.fillField('Base rate', baseRate);
}

function listDayLabels(days) {
  return days.map((day) => new RegExp(`day, January ${day},`));
}

test('a month of shifts at two workplaces survives a restart', async ({ app, page }) => {
  await app.open();
  await fillWorkplaceFields(app, 'Riverside ICU', '50');
  await app.press('Get started', 'Settings', /^Workplaces/, 'Add workplace');
  await fillWorkplaceFields(app, 'Oak Clinic', '40');
  await app.press('Save workplace', 'Back', 'Calendar', 'Quick add');
  await app.press(...listDayLabels([4, 5, 6, 11, 12, 13, 18, 19, 20, 25, 26, 27]));
  await app.press(/^Night, .*Oak Clinic/, ...listDayLabels([8, 15, 22, 29]), 'Done');

  await page.reload();

  await expect(app.getControl(/^\w+day, January .*(Riverside ICU|Oak Clinic)/)).toHaveCount(16);
  await expect(page.getByLabel('Pay period · Jan 10–23, $4,560.00')).toBeVisible();
});

test('"+" without a workplace leads through adding one to the shift', async ({ app, page }) => {
  await app.open();
  await app.press('Skip', 'Add shift');
  await fillWorkplaceFields(app, 'Riverside ICU', '42,75');

  await app.press('Save and continue', 'Save shift');

  await expect(page.getByLabel('Week · Jan 10–16, $513.00')).toBeVisible();
});

test('a shift is deleted and brought back while offline', async ({ app, context }) => {
  await app.open('typical');
  await app.press(/^Wednesday, January 13/);
  await context.setOffline(true);

  await app.press('Delete', 'Undo');

  await expect(app.getControl(/^Night, 7 PM to 7:30 AM/)).toBeVisible();
});

test('saving scrolls an invalid field into view', async ({ app, page }) => {
  await app.open('typical');
  await app.press('Add shift', 'Add a bonus');
  await app.fillField('Bonus', 'lots');
  await app.press('Oak Clinic');

  await app.press('Save shift');

  await expect(page.getByText('Use a number, such as 42.75')).toBeInViewport({ ratio: 1 });
});

test('a swipe brings the next month into view without opening a day', async ({ app, page }) => {
  await app.open('typical');
  await app.getControl(/^Saturday, January 16/).hover();

  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 10 });
  await page.mouse.up();

  await expect(app.getControl(/^Sunday, February 14/)).toBeInViewport({ ratio: 1 });
});
