import {expect, test} from './support/fixtures';
import type {Shopper} from './support/Shopper';

const ERROR_COLOR = 'rgb(190, 18, 60)';

async function submitAndLoseResponse(shopper: Shopper) {
  const {page} = shopper;
  await page.route('**/orders', route => route.fetch().then(() => route.abort()), {times: 1});
  await page.getByRole('checkbox').click();
  await shopper.getButton('Submit order').click();
  await expect(shopper.getText(/^We couldn’t confirm your order/)).toBeVisible();
}

test('checkout leads a guest through sign-in to the review', async ({shopper}) => {
  await shopper.addProduct('Potted Aloe');

  await shopper.startCheckout();
  await shopper.completeSignIn();

  await expect(shopper.getText('Review order')).toBeVisible();
});

test.describe('as a customer', () => {
  test.beforeEach(({shopper}) => shopper.signIn());

  test('an order is not sent without the confirmation tick', async ({shopper, page}) => {
    await shopper.addProduct('Potted Aloe');
    await shopper.startCheckout();
    const requestMethods: string[] = [];
    page.on('request', request => requestMethods.push(request.method()));

    await shopper.getButton('Submit order').click();

    await expect(shopper.getText('Tick this box to submit your order.')).toBeInViewport();
    await expect(page.getByRole('checkbox')).toHaveCSS('border-color', ERROR_COLOR);
    expect(requestMethods).not.toContain('POST');
  });

  test('a submitted order appears in Orders', async ({shopper}) => {
    const orderNumber = await shopper.orderProduct('Potted Aloe');

    await expect(shopper.getText('Pay at collection')).toBeVisible();
    await shopper.getButton('Continue shopping').click();
    await shopper.openAccountLink('Orders');
    await expect(shopper.getButton(new RegExp(orderNumber))).toContainText('Submitted');
  });

  test('a price change rejects the order and updates the total', async ({
    shopper,
    staffApi,
    page,
  }) => {
    const product = await staffApi.createProduct({price_pesewas: 50000});
    await shopper.addProduct(product.name, 2);
    await shopper.startCheckout();
    await expect(shopper.getButton('Submit order')).toBeEnabled();
    await staffApi.updateProduct(product, {price_pesewas: 55000});

    await page.getByRole('checkbox').click();
    await shopper.getButton('Submit order').click();

    await expect(shopper.getText(/^Some prices have changed/)).toBeVisible();
    await expect(shopper.getText('Price changed from GHS 500.00 to GHS 550.00')).toBeVisible();
    await expect(shopper.getSubtotalBar()).toContainText('GHS 1,100.00');
  });

  test('a retry after a lost response makes one order', async ({shopper, staffApi}) => {
    const product = await staffApi.createProduct({stock_qty: 10});
    await shopper.addProduct(product.name);
    await shopper.startCheckout();
    await submitAndLoseResponse(shopper);

    await shopper.getButton('Submit order').click();

    await expect(shopper.getText('Pay at collection')).toBeVisible();
    expect(await staffApi.sendRequest('GET', `/products/${product.id}`)).toMatchObject({
      stock_qty: 9,
    });
  });

  test('cancelling the order of a lost response allows a new one', async ({shopper, staffApi}) => {
    await shopper.addProduct((await staffApi.createProduct()).name);
    await shopper.startCheckout();
    await submitAndLoseResponse(shopper);
    await shopper.getButton('Back').click();
    await shopper.openAccountLink('Orders');
    await shopper.getButton(/DZ-/).click();
    await shopper.getButton('Cancel order').click();
    await shopper.getButton('Yes, cancel order').click();
    await expect(shopper.getText('Total')).toBeVisible();
    const cancelledNumber = await shopper.getText(/^DZ-/).innerText();

    await shopper.startCheckout();
    const orderNumber = await shopper.submitReview();

    expect(orderNumber).not.toBe(cancelledNumber);
  });
});
