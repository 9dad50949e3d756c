import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';

const BANNER_TEXT = 'Offline – prices may be out of date';

test('what a customer has seen opens after an offline restart', async ({shopper, page}) => {
  test.slow();

  async function openBundle() {
    await shopper.openTab('Bundles');
    await shopper.getText('Labadi Living Room').click();
    await expect(shopper.getButton('Add bundle to cart')).toBeVisible();
  }

  async function openAlbum() {
    await shopper.openTab('Inspire');
    await shopper.getText('Sunlit Living Room').click();
    await expect(shopper.getText('Labadi Linen Sofa')).toBeVisible();
  }

  async function expectUnderBanner(text: string | RegExp) {
    await expect(shopper.getText(text).first()).toBeVisible();
    await expect(shopper.getText(BANNER_TEXT)).toBeVisible();
  }

  await shopper.signIn();
  const orderNumber = await shopper.orderProduct('Potted Aloe');
  await shopper.getButton('Continue shopping').click();
  await shopper.addProduct('Rattan Mirror');
  await openBundle();
  await openAlbum();

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket('**/events', socket => socket.close());
  await page.reload();

  await test.step('Shop', () => expectUnderBanner('New arrivals'));

  await test.step('a new search', async () => {
    await shopper.searchProducts('ratt');
    await expectUnderBanner('Rattan Mirror');
  });

  await test.step('a product', async () => {
    await shopper.getText('Rattan Mirror').click();
    await expectUnderBanner('Confirm dimensions before ordering.');
  });

  await test.step('a bundle', async () => {
    await openBundle();
    await expectUnderBanner('Labadi Living Room');
  });

  await test.step('an album', async () => {
    await openAlbum();
    await expectUnderBanner('In this photo');
  });

  await test.step('the cart', async () => {
    await shopper.openTab('Cart');
    await expectUnderBanner('Rattan Mirror');
    await expect(shopper.getButton('Checkout')).toBeDisabled();
  });

  await test.step('the order and its pass', async () => {
    await shopper.openAccountLink('Orders');
    await shopper.getButton(new RegExp(orderNumber)).click();
    await shopper.getButton('Show collection pass').click();
    await expectUnderBanner(orderNumber);
    await expect(page.getByLabel(/^Collection code: (\d, ){5}\d$/)).toBeVisible();
  });

  await test.step('reconnection', async () => {
    await page.unrouteAll();
    await expect(shopper.getText(BANNER_TEXT)).toBeHidden();
  });
});
