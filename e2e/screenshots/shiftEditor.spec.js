import { test } from '../support/appFixture.js';

test('shift editor', async ({ app }) => {
  await app.open('typical');
  await app.press(/^Saturday, January 16/, 'Add shift');
  await app.captureScreen('shift-editor');
  await app.press('On-Call');
  await app.pickValue(/^Date/, '2027-01-13');
  await app.captureScreen('shift-editor-overlap');
  await app.failStorageWrites();
  await app.press('Save shift');
  await app.captureScreen('shift-editor-save-failed');
  await app.press('Dismiss', 'Close');
  await app.captureScreen('shift-editor-discard');
});

test('shift editor with invalid fields', async ({ app }) => {
  await app.open('oneWorkplace');
  await app.press('Add shift');
  await app.pickValue(/^Ends/, '07:00');
  await app.press('Save shift');
  await app.captureScreen('shift-editor-invalid');
});
