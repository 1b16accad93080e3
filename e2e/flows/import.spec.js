import { expect } from '@playwright/test';
import { buildSixWeekRoster } from '../../test/calendarFiles.js';
import { test } from '../support/appFixture.js';

async function reviewRoster(app) {
  await app.press('Settings', /^Import a schedule/);
  await app.chooseFile('Choose a file', { text: buildSixWeekRoster() });
  await app.press('Review shifts');
}

test.beforeEach(async ({ app, page }) => {
  await app.open('oneWorkplace');
  await reviewRoster(app);
  await app.press('Import 18 shifts');
  await page.getByText('18 shifts imported').waitFor();
});

test('an imported roster survives a restart', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getControl(/^\w+day, January .*ICU/)).toHaveCount(6);
});

test('the same roster is not imported twice', async ({ app, page }) => {
  await reviewRoster(app);
  await expect(page.getByText("You're up to date")).toBeVisible();
});
