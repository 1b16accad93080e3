import { test } from '../support/appFixture.js';

async function openExport(app, sampleName) {
  await app.open(sampleName);
  await app.press('Settings', /^Export PDF/);
}

test('export formats', async ({ app }) => {
  await openExport(app, 'typical');
  await app.captureScreen('export-pdf');
  await app.press('Spreadsheet', 'Riverside ICU', 'Pay period', /^Pay, /);
  await app.captureScreen('export-csv');
  await app.press('Calendar file', 'Next month', '1 h');
  await app.captureScreen('export-ics');
});

test('export with invalid dates', async ({ app }) => {
  await openExport(app, 'crowded');
  await app.press('Pay period');
  await app.captureScreen('export-no-shared-period');
  await app.press('Choose dates');
  await app.pickValue(/^Last day/, '2029-06-30');
  await app.press('Share PDF');
  await app.captureScreen('export-invalid');
});

test('export without shifts', async ({ app }) => {
  await openExport(app, 'empty');
  await app.captureScreen('export-empty');
  await app.press('Spreadsheet', 'Share spreadsheet');
  await app.captureScreen('export-empty-refused');
});

test('export in progress', async ({ app, page }) => {
  await openExport(app, 'typical');
  // The print frame is never attached, so it never loads.
  await page.evaluate(() => {
    document.body.append = () => {};
  });
  await app.press('Share PDF');
  await app.captureScreen('export-progress');
});

test('export failure', async ({ app, page }) => {
  await openExport(app, 'typical');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated export failure');
    };
  });
  await app.press('Spreadsheet', 'Share spreadsheet');
  await app.captureScreen('export-failed');
});
