import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

process.env.SEED ??= 'full';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/startEnvironment.ts',
  timeout: 600_000,
  expect: {timeout: 60_000},
  use: {actionTimeout: 60_000},
});
