import {defineConfig} from '@playwright/test';

import dataCostConfig from '../dataCost/playwright.config';

export default defineConfig(dataCostConfig, {
  testMatch: 'createScreenshotStrip.ts',
  use: {deviceScaleFactor: 1.25},
});
