import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/run.js';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    // Far from Korea, so that a date taken from the device's own zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
