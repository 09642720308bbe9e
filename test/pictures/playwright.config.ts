import { defineConfig } from '@playwright/test';
import acceptanceConfig from '../../playwright.config';

export default defineConfig(acceptanceConfig, {
  testDir: '.',
  testMatch: 'take-pictures.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/global-setup.ts',
  workers: 1,
});
