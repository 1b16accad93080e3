import { expect } from '@playwright/test';
import { buildSixWeekRoster } from '../../test/calendarFiles.js';
import { test } from '../support/appFixture.js';

test('an imported roster survives a restart and is not imported twice', async ({ app, page }) => {
  async function reviewRoster() {
    await app.press('Settings', /^Import a schedule/);
    await app.chooseFile('Choose a file', { text: buildSixWeekRoster() });
    await app.press('Review shifts');
  }
  await app.open('oneWorkplace');
  await reviewRoster();
  await app.press('Import 18 shifts');
  await expect(page.getByText('18 shifts imported')).toBeVisible();

  await page.goto('/');
  await reviewRoster();

  await expect(page.getByText("You're up to date")).toBeVisible();
  await app.press('Done');
  await expect(app.getControl(/^\w+day, January .*ICU/)).toHaveCount(6);
});
