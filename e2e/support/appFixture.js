import { expect, test as baseTest } from '@playwright/test';
import { createSampleData } from '../../dev/samples/sampleData.js';
import { encodeEntries } from '../../src/services/storage/repository.js';
import { chooseFile } from './chooseFile.js';
import { PHONE, PHONE_SIZE } from './phones.js';

/** A Tuesday afternoon, in the pay period of January 3 to 16. */
const START_TIME = '2027-01-12T15:00:00-05:00';
const ANIMATION_MILLISECONDS = 450;
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'];

function createAppDriver(page, testInfo) {
  /** `name` is a control's whole accessible name, or a RegExp. */
  function getControl(name) {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  async function press(...names) {
    for (const name of names) await getControl(name).click();
  }

  return {
    getControl,
    press,

    /** Opens the app on the sample `sampleName`, if any. `overrides` replaces stored values. */
    async open(sampleName, overrides = {}) {
      const entries = sampleName
        ? encodeEntries(createSampleData(sampleName, START_TIME.slice(0, 10)))
        : [];
      await page.addInitScript(seedEmptyStorage, [...entries, ...Object.entries(overrides)]);
      await page.goto('/');
    },

    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),

    /** Opens the date or time picker through the control `name`, and confirms `value`. */
    async pickValue(name, value) {
      await press(name);
      await page.locator('input[type=date], input[type=time]').fill(value);
      await press('Done');
    },

    /** Presses the control `name`, and answers its file picker with a file of `text`. */
    chooseFile: (name, file) => chooseFile(page, () => press(name), file),

    async failStorageWrites() {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Simulated write failure');
        };
      });
    },

    /** Writes screenshots/<phone size>/<name>-<theme>.png. */
    async captureScreen(name) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MILLISECONDS);
      await page.screenshot({
        path: `screenshots/${PHONE_SIZE}/${name}-${testInfo.project.name}.png`,
      });
    },
  };
}

function seedEmptyStorage(entries) {
  if (localStorage.length > 0) return;
  for (const [key, value] of entries) localStorage.setItem(key, value);
}

/**
 * Adds the `app` fixture: a phone with safe-area insets and a set clock. Page errors fail tests.
 */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });
    await page.clock.setSystemTime(START_TIME);

    await provideFixture(createAppDriver(page, testInfo));
    expect(pageErrors).toEqual([]);
  },
});
