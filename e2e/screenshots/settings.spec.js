import { test } from '../support/appFixture.js';

test('settings', async ({ app }) => {
  await app.open('typical');
  await app.press('Settings');
  await app.captureScreen('settings');
  await app.press(/^Currency symbol/);
  await app.captureScreen('settings-currency');
});
