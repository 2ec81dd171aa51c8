import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium.js';

const screenshots = (language, width, height) => ({
  name: `screenshots-${language}`,
  testDir: 'test/screenshots',
  use: {locale: language, viewport: {width, height}},
});

export default defineConfig({
  globalSetup: './test/support/browser/global-setup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en',
    // Far from Korea, so that nothing can lean on the device's zone.
    timezoneId: 'America/New_York',
  },
  projects: [
    {name: 'journeys', testDir: 'test/journeys'},
    screenshots('en', 390, 844),
    screenshots('ko', 320, 640),
  ],
});
