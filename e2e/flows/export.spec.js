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

test('a crowded six-week month fits the smallest printable area', async ({
  app,
  page,
  context,
}) => {
  await app.open('crowded');
  await app.press('Settings', /^Export PDF/, 'Share PDF');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');

  // The width of A4 and the height of Letter, inside the margins, in WebKit's print pixels.
  const printableArea = { width: 654, height: 900 };
  const printPage = await context.newPage();
  await printPage.setViewportSize(printableArea);
  await printPage.setContent(html);

  await expect(printPage.locator('.calendar')).toBeInViewport({ ratio: 1 });
  const clippedDayCount = await printPage
    .locator('.day')
    .evaluateAll((days) => days.filter((day) => day.scrollHeight > day.clientHeight).length);
  expect(clippedDayCount).toBe(0);
});
