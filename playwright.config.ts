import { defineConfig } from '@playwright/test';
import { launchOptions } from './testing/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the test businesses' zone, so that a time shown in the device's zone is caught.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
});
