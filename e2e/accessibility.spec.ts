import {expectNoSeriousViolations} from './support/accessibility';
import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';
import type {Shopper} from './support/Shopper';

/** Audits the current screen or sheet once it shows `expectedText`. */
async function auditScreen(shopper: Shopper, expectedText: string): Promise<void> {
  await test.step(expectedText, async () => {
    await expect(shopper.getText(expectedText).first()).toBeVisible();
    // axe would measure contrast at a sheet's intermediate opacity.
    await shopper.page.waitForFunction(() => document.getAnimations().length === 0);
    await expectNoSeriousViolations(shopper.page);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious in the ${colorScheme} palette`, () => {
    test.describe.configure({mode: 'parallel'});
    test.use({colorScheme});

    test('catalogue screens', async ({shopper, page}) => {
      await auditScreen(shopper, 'New arrivals');
      await shopper.getButton('Mirrors').click();
      await auditScreen(shopper, 'Rattan Mirror');
      await shopper.getButton('Filters').click();
      await auditScreen(shopper, 'Show results');
      await shopper.getButton('Close').click();
      await shopper.getText('Rattan Mirror').click();
      await auditScreen(shopper, 'Will it fit?');
      await shopper.getButton('Add a space').click();
      await auditScreen(shopper, 'Save space');
      await shopper.getButton('Close').click();
      await shopper.getButton(/photo 1 of/).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await auditScreen(shopper, 'Rattan Mirror');
      await shopper.getButton('Close').click();
      await shopper.searchProducts('zzzzqq');
      await auditScreen(shopper, 'No matches');
      await shopper.openTab('Bundles');
      await auditScreen(shopper, 'Calm Ada Bedroom');
      await page.getByRole('button', {name: 'Labadi Living Room'}).click();
      await auditScreen(shopper, 'In this bundle');
    });

    test('inspiration and design request screens', async ({shopper, page}) => {
      await shopper.openTab('Inspire');
      await auditScreen(shopper, 'Sunlit Living Room');
      await shopper.getText('Sunlit Living Room').click();
      await shopper.getButton('Show Labadi Linen Sofa').click();
      await auditScreen(shopper, 'In this photo');
      await shopper.getButton('Back').click();
      await shopper.getText('Ask a designer').click();
      await shopper.getButton('Send request').click();
      await auditScreen(shopper, 'Choose a room.');
      await page.getByRole('radio', {name: 'Bedroom'}).click();
      await page.getByLabel('Room size').fill('3 × 4 m');
      await page.getByRole('radio', {name: 'Boho'}).click();
      await page.getByLabel('Budget in GHS').fill('1500');
      await shopper.getButton('Send request').click();
      await shopper.completeSignIn();
      await auditScreen(shopper, 'Withdraw request');
    });

    test('checkout and order screens', async ({shopper, staffApi}) => {
      const product = await staffApi.createProduct();
      await shopper.addProduct(product.name);
      await shopper.openTab('Cart');
      await auditScreen(shopper, 'Subtotal');
      await shopper.getButton('Checkout').click();
      await auditScreen(shopper, 'Dzifa Osu');
      await shopper.getText('Dzifa Osu').click();
      await auditScreen(shopper, 'Send code');
      await shopper.completeSignIn();
      await auditScreen(shopper, 'Your items');
      await shopper.submitReview();
      await auditScreen(shopper, 'Thank you for your order');
      await shopper.getButton('View order').click();
      await auditScreen(shopper, 'Progress');
      await shopper.getButton('Show collection pass').click();
      await auditScreen(shopper, 'Collection code');
      await shopper.openAccountLink('Orders');
      await auditScreen(shopper, 'Submitted');
    });

    test('account screens', async ({shopper}) => {
      await shopper.signIn();
      await auditScreen(shopper, 'Welcome');
      for (const [linkName, expectedText] of [
        ['Favourites', 'No favourites yet'],
        ['Notifications', 'No notifications yet'],
        ['My spaces', 'No spaces yet'],
        ['Edit profile', 'Your name'],
        ['Delete account', 'Delete my account'],
      ] as const) {
        await shopper.getButton(linkName).click();
        await auditScreen(shopper, expectedText);
        await shopper.getButton('Back').click();
      }
    });

    test('the offline state', async ({shopper, page}) => {
      await page.route(`${API_URL}/**`, route => route.abort());
      await shopper.openTab('Inspire');
      await auditScreen(shopper, 'You’re offline');
    });
  });
}
