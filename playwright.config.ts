import {defineConfig} from '@playwright/test';

import {API_PORT, API_URL, CHROMIUM_PATH, METRO_PORT, METRO_URL} from './e2e/support/environment';

const serverOptions = {
  timeout: 300_000,
  reuseExistingServer: !process.env.CI,
  // SIGINT lets the API server drop its temporary database.
  gracefulShutdown: {signal: 'SIGINT', timeout: 15_000},
} as const;

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: METRO_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: CHROMIUM_PATH},
  },
  webServer: [
    {
      ...serverOptions,
      command: 'exec .venv/bin/python -m dev --temporary',
      cwd: 'server',
      env: {API_PORT},
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: 'npm run dev:app',
      env: {RCT_METRO_PORT: METRO_PORT, EXPO_PUBLIC_API_URL: API_URL, EXPO_UNSTABLE_HEADLESS: '1'},
      // Waiting for the bundle keeps its first build out of the tests' timeouts.
      url: `${METRO_URL}/dev/preview.bundle?platform=web&dev=true`,
    },
  ],
});
