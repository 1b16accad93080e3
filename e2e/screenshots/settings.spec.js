import { createSampleData } from '../../dev/samples/sampleData.js';
import { serializeBackup } from '../../src/serialization/backup.js';
import { test } from '../support/appFixture.js';

test('settings', async ({ app }) => {
  await app.open('typical');
  await app.press('Settings');
  await app.captureScreen('settings');
  await app.press(/^Currency symbol/);
  await app.captureScreen('settings-currency');
});

test('restore', async ({ app, page }) => {
  const backupText = serializeBackup(
    createSampleData('medium', '2027-01-02'),
    '2027-01-02T12:00:00-05:00',
  );
  const fileTexts = [backupText.slice(0, 500), backupText];
  page.on('filechooser', (chooser) =>
    chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(fileTexts.shift()),
    }),
  );
  await app.open('typical');
  await app.press('Settings', /^Restore a backup/);
  await app.captureScreen('restore-refused');
  await app.press('Choose another file');
  await app.captureScreen('restore-confirm');
  await app.press('Restore');
  await app.captureScreen('restore-done');
});
