import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig({
  ...browserTests,
  outputDir: '../../test-results/package',
  testMatch: 'installed.ts',
  workers: 1,
  webServer: undefined,
});
