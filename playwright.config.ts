import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {VIEWPORTS} from './e2e/support/viewports';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH contains none of ${CHROMIUM_NAMES.join(', ')}`);
  }
  return executablePath;
}

// Workers load this file again and inherit the value. Concurrent runs get separate directories.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/startEnvironment.ts',
  workers: 1,
  timeout: 60_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
