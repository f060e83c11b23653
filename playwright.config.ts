import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;
const viteFlags = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    // A development build reports React's warnings, which fail the tests.
    command: `vite build ${viteFlags} --mode development && vite preview ${viteFlags} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 300_000,
  },
});
