import {expect, test} from './support/fixtures';

test('search matches a name prefix', async ({shopper}) => {
  await shopper.searchProducts('ratt');

  await expect(shopper.getText('Rattan Mirror')).toBeVisible();
});

test('an out-of-stock product cannot be added', async ({shopper}) => {
  await shopper.openProduct('Mudcloth Wall Hanging');

  await expect(shopper.getButton('Add to cart')).toBeDisabled();
  await expect(shopper.getText('Out of stock')).toBeVisible();
});

test('adding a bundle skips and names its unavailable item', async ({shopper}) => {
  await shopper.openTab('Bundles');
  await shopper.page.getByText('Labadi Living Room').last().hover();
  await shopper.page.mouse.wheel(0, 600);
  await shopper.getText('Harmattan Reading Corner').click();

  await shopper.getButton('Add bundle to cart').click();

  await expect(shopper.getText('Skipped Mudcloth Wall Hanging: out of stock.')).toBeVisible();
  await shopper.openTab('Cart');
  await expect(shopper.getButton(/^Remove /)).toHaveCount(3);
});

test('the cart subtotal sums its lines', async ({shopper}) => {
  await shopper.addProduct('Shea and Vanilla Candle', 2);
  await shopper.addProduct('Coconut Shell Candle');

  await shopper.openTab('Cart');

  await expect(shopper.getSubtotalBar()).toContainText('GHS 380.00');
});

test('a product list loads its later pages on scroll', async ({shopper}) => {
  await shopper.getButton('See all').click();
  await shopper.page.getByRole('radio', {name: 'Lowest price'}).click();
  await shopper.getText('Coconut Shell Candle').hover();

  await expect(async () => {
    await shopper.page.mouse.wheel(0, 3000);
    await expect(shopper.getText('Labadi Linen Sofa')).toBeVisible({timeout: 500});
  }).toPass();
});
