import {API_URL} from './support/environment';
import {expect, test} from './support/fixtures';

const BANNER_TEXT = 'Offline – prices may be out of date';

test('what a customer has seen opens after an offline restart', async ({shopper, page}) => {
  async function openBundle() {
    await shopper.openTab('Bundles');
    await shopper.getText('Labadi Living Room').click();
    await expect(shopper.getButton('Add bundle to cart')).toBeVisible();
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

  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket('**/events', socket => socket.close());
  await page.reload();

  await test.step('Shop', () => expectUnderBanner('New arrivals'));

  await test.step('a product', async () => {
    await shopper.openProduct('Rattan Mirror');
    await expectUnderBanner('Confirm dimensions before ordering.');
  });

  await test.step('a bundle', async () => {
    await openBundle();
    await expectUnderBanner('Labadi Living Room');
  });

  await test.step('the cart', async () => {
    await shopper.openTab('Cart');
    await expectUnderBanner('Rattan Mirror');
    await expect(shopper.getButton('Checkout')).toBeDisabled();
  });

  await test.step('the order and its pass', async () => {
    await shopper.openTab('Account');
    await shopper.getButton('Orders').click();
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
