// Writes docs/screenshots.jpg: six screens of the preview with the demo catalogue, side by side.
// Usage: npm run screenshots
import path from 'node:path';

import type {Page} from '@playwright/test';

import {lightPalette} from '@/theme/palettes';

import {expect, test} from '../../e2e/support/fixtures';
import type {Shopper} from '../../e2e/support/Shopper';

const OUTPUT_PATH = path.resolve(__dirname, '../../docs/screenshots.jpg');
const MAX_OUTPUT_BYTES = 500_000;
const JPEG_QUALITY = 80;
// Long enough for pictures to load, and for a toast or a notification banner to close.
const SETTLE_DELAY_MS = 7000;

const STRIP_CSS = `
  main {display: flex; gap: 24px; width: max-content; padding: 24px; background: ${lightPalette.placeholder}}
  img {width: 390px; border-radius: 24px}
`;

async function captureScreen(shopper: Shopper, expectedText: string): Promise<Buffer> {
  await expect(shopper.getText(expectedText)).toBeVisible();
  await shopper.page.waitForTimeout(SETTLE_DELAY_MS);
  return shopper.page.screenshot();
}

async function writeStrip(page: Page, screenshots: Buffer[]): Promise<Buffer> {
  const images = screenshots.map(
    png => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<style>${STRIP_CSS}</style><main>${images.join('')}</main>`);
  return page.getByRole('main').screenshot({path: OUTPUT_PATH, quality: JPEG_QUALITY});
}

test('screenshot strip', async ({shopper, staffApi, page, context}) => {
  const screenshots = [await captureScreen(shopper, 'Featured look')];

  await shopper.openProduct('Teak and Cane Armchair');
  screenshots.push(await captureScreen(shopper, 'Dimensions'));
  await shopper.getButton('Add to cart').click();

  await shopper.openTab('Bundles');
  await shopper.getText('Calm Ada Bedroom').click();
  screenshots.push(await captureScreen(shopper, 'In this bundle'));

  await shopper.openTab('Inspire');
  await shopper.getText('Sunlit Living Room').click();
  await shopper.getButton('Show Labadi Linen Sofa').click();
  screenshots.push(await captureScreen(shopper, 'In this photo'));

  await page.emulateMedia({colorScheme: 'dark'});
  await shopper.launchApp();
  await shopper.signIn();
  await shopper.addProduct('Rattan Mirror');
  await shopper.addProduct('Potted Aloe', 2);
  await shopper.openTab('Cart');
  screenshots.push(await captureScreen(shopper, 'Subtotal'));

  await shopper.startCheckout();
  const orderNumber = await shopper.submitReview();
  await shopper.getButton('View order').click();
  await shopper.getButton('Show collection pass').click();
  await staffApi.advanceOrder(orderNumber, ['confirmed', 'ready_for_collection']);
  screenshots.push(await captureScreen(shopper, 'Collect by'));

  const strip = await writeStrip(await context.newPage(), screenshots);
  expect(strip.byteLength).toBeLessThan(MAX_OUTPUT_BYTES);
});
