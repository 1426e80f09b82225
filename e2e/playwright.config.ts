import { defineConfig } from '@playwright/test';

const WEB_PORT = Number(process.env.E2E_PORT ?? 8099);

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node scripts/bundle-api.mjs && npx sirv apps/mobile/dist/web --single --dotfiles --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
    cwd: '..',
    port: WEB_PORT,
  },
});
