import path from 'node:path';

import {defineConfig} from '@playwright/test';

import e2eConfig from '../../playwright.config';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: 'measureDataCost.ts',
  workers: 1,
  timeout: 180_000,
  // Playwright resolves a server's `cwd` against the directory of the config file.
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map(server => ({...server, cwd: path.resolve(PROJECT_ROOT, server.cwd ?? '.')})),
});
