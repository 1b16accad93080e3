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

test('restore', async ({ app }) => {
  const backupText = serializeBackup(
    createSampleData('medium', '2027-01-02'),
    '2027-01-02T12:00:00-05:00',
  );
  await app.open('typical');
  await app.press('Settings');
  await app.chooseFile(/^Restore a backup/, {
    fileName: 'backup.json',
    text: backupText.slice(0, 500),
  });
  await app.captureScreen('restore-refused');
  await app.chooseFile('Choose another file', { fileName: 'backup.json', text: backupText });
  await app.captureScreen('restore-confirm');
  await app.press('Restore');
  await app.captureScreen('restore-done');
});
