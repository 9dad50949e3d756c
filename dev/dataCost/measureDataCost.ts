// Measures the mobile data that a launch costs with the demo catalogue, and fails over the budget.
// Usage: npm run measure:data
import {chromium, expect, test} from '@playwright/test';

import {CHROMIUM_PATH, METRO_URL} from '../../e2e/support/environment';
import {Shopper} from '../../e2e/support/Shopper';
import {recordApiTraffic} from './recordApiTraffic';

const FIRST_LAUNCH_BUDGET_BYTES = 250_000;
const REPEAT_LAUNCH_BUDGET_BYTES = 10_000;
// Long enough for deferred list rows, their pictures and the storage writes.
const SETTLE_DELAY_MS = 5000;

/** Runs `action` in a new browser process. Storage and the disk cache last for the whole test. */
async function runInBrowser<Result>(
  action: (shopper: Shopper) => Promise<Result>,
): Promise<Result> {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
    executablePath: CHROMIUM_PATH,
    baseURL: METRO_URL,
    // The largest supported screen loads the most pictures.
    viewport: {width: 430, height: 932},
  });
  try {
    return await action(new Shopper(await context.newPage()));
  } finally {
    await context.close();
  }
}

async function loadShop(shopper: Shopper): Promise<void> {
  await shopper.launchApp();
  await shopper.getText('New arrivals').scrollIntoViewIfNeeded();
  await shopper.page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Prints each transfer of one launch, and returns the total of sent and received bytes. */
async function measureLaunch(shopper: Shopper): Promise<number> {
  const getTransfers = await recordApiTraffic(shopper.page);
  await loadShop(shopper);
  const transfers = getTransfers();
  const sentBytes = transfers.reduce((sum, transfer) => sum + transfer.sentBytes, 0);
  const receivedBytes = transfers.reduce((sum, transfer) => sum + transfer.receivedBytes, 0);
  console.table(transfers);
  console.log(`${test.info().title}: ${sentBytes} bytes sent, ${receivedBytes} bytes received`);
  expect(transfers.map(({path}) => path)).toContain('/categories');
  return sentBytes + receivedBytes;
}

test('first launch', async () => {
  expect(await runInBrowser(measureLaunch)).toBeLessThan(FIRST_LAUNCH_BUDGET_BYTES);
});

test('repeat launch as a guest', async () => {
  await runInBrowser(loadShop);

  expect(await runInBrowser(measureLaunch)).toBeLessThan(REPEAT_LAUNCH_BUDGET_BYTES);
});

test('repeat launch as a customer', async () => {
  await runInBrowser(async shopper => {
    await loadShop(shopper);
    await shopper.signIn();
    await shopper.page.waitForTimeout(SETTLE_DELAY_MS);
  });
  // The launch after sign-in is not typical: it can still revalidate responses cached as a guest.
  await runInBrowser(loadShop);

  expect(await runInBrowser(measureLaunch)).toBeLessThan(REPEAT_LAUNCH_BUDGET_BYTES);
});
