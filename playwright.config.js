import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromiumPath.js';
import { PHONE } from './e2e/support/phones.js';

const port = process.env.PREVIEW_PORT ?? 8099;
const baseURL = `http://localhost:${port}`;

// Sample data is built in this process and read in the browser, so both use one time zone.
const timezoneId = 'America/New_York';
process.env.TZ = timezoneId;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    timezoneId,
    locale: 'en-US',
    viewport: PHONE.viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'light', testDir: 'e2e/screenshots', use: { colorScheme: 'light' } },
    { name: 'dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
  ],
  webServer: {
    command: `npm run preview:build && npx expo serve dev/dist --port ${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: baseURL,
    timeout: 300_000,
  },
});
