import { expect } from '@playwright/test';
import { test } from '../support/appFixture.js';

test('a rotation keeps its past and a swapped day through an edit and a restart', async ({
  app,
  page,
}) => {
  await app.open('oneWorkplace');
  await app.press('Rotations', 'New rotation', '2-2-3');
  await app.pickValue(/^First day/, '2027-01-04');
  await app.press('Save rotation', 'Calendar', /^Saturday, January 23/);
  await app.pickValue('Move', '2027-01-20');
  await app.press('Dismiss', 'Rotations', /^2-2-3, Oak Clinic/, /^Rotation shift/, 'Night', 'Done');
  await app.press('Save rotation');
  await expect(app.getControl(/^2-2-3, Oak Clinic, Night/)).toBeVisible();

  await page.reload();

  await expect(app.getControl(/^Saturday, January 9, Day/)).toBeVisible();
  await expect(app.getControl(/^Wednesday, January 20, Day/)).toBeVisible();
  await expect(app.getControl(/^Friday, January 22, Night/)).toBeVisible();
  await expect(app.getControl(/^Saturday, January 23, no shifts/)).toBeVisible();
});
