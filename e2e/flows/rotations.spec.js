import { expect } from '@playwright/test';
import { test } from '../support/appFixture.js';

test.beforeEach(async ({ app }) => {
  await app.open('oneWorkplace');
  await app.press('Rotations', 'New rotation', '2-2-3');
  await app.pickValue(/^First day/, '2027-01-04');
  await app.press('Save rotation');
});

test('a swapped day survives a restart', async ({ app, page }) => {
  await app.press('Calendar', /^Saturday, January 23/);
  await app.pickValue('Move', '2027-01-20');
  await app.press('Dismiss');

  await page.reload();

  await expect(app.getControl(/^Wednesday, January 20, Day/)).toBeVisible();
  await expect(app.getControl(/^Saturday, January 23, no shifts/)).toBeVisible();
});

test('changing to nights leaves the past days', async ({ app }) => {
  await app.press(/^2-2-3, Oak Clinic/, /^Rotation shift/, 'Night', 'Done', 'Save rotation');

  await app.press('Calendar');

  await expect(app.getControl(/^Saturday, January 9, Day/)).toBeVisible();
  await expect(app.getControl(/^Friday, January 22, Night/)).toBeVisible();
});
