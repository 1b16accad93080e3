import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { test } from '../support/appFixture.js';

test("a pay period's PDF and spreadsheet have the calendar's total", async ({ app, page }) => {
  await app.open('typical');
  await app.press('Riverside ICU');
  const totalLabel = await page.getByLabel(/^Pay period · Jan 3–16/).getAttribute('aria-label');
  const [expectedTotal] = totalLabel.match(/\$[\d,]+\.\d\d/);
  await app.press('Settings', /^Export PDF/, 'Riverside ICU', 'Pay period', /^Pay, /);

  await app.press('Share PDF');
  const printedTotal = page.frameLocator('#print-frame').locator('.grand-total');
  await expect(printedTotal).toContainText(expectedTotal);

  const downloadPromise = page.waitForEvent('download');
  await app.press('Spreadsheet', 'Share spreadsheet');
  const download = await downloadPromise;
  const csvText = await readFile(await download.path(), 'utf8');
  const records = Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
  expect(download.suggestedFilename()).toBe('Shifts-Riverside-ICU-Jan-3-16-2027.csv');
  expect(records.at(-1)['Estimated gross ($)']).toBe(expectedTotal.replace(/[$,]/g, ''));
});
