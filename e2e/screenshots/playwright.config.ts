import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

process.env.SEED ??= 'full';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: '../support/startEnvironment.ts',
  timeout: 180_000,
});
