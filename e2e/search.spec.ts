import {expect, test} from './support/fixtures';

test('a misspelled search finds the product and names the corrected words', async ({shopper}) => {
  await shopper.searchProducts('ratan mirorr');

  await expect(shopper.getText('Showing results for “rattan mirror”')).toBeVisible();
  await expect(shopper.getText('Rattan Mirror')).toBeVisible();
});

test('a recent search can be repeated after a restart', async ({shopper}) => {
  await shopper.searchProducts('jute');
  await shopper.getText('Round Jute Rug').click();
  await expect(shopper.getButton('Add to cart')).toBeVisible();
  await shopper.launchApp();

  await shopper.getButton('Search the shop').click();
  await shopper.getButton('jute').click();

  await expect(shopper.getText('Round Jute Rug')).toBeVisible();
});

test('filters narrow a category by price and stock', async ({shopper}) => {
  await shopper.getButton('Mirrors').click();

  await shopper.getButton('Filters').click();
  await shopper.page.getByLabel('Min price').fill('GHS 1,000');
  await shopper.page.getByLabel('Max price').fill('1500');
  await shopper.page.getByRole('checkbox', {name: 'In stock only'}).click();
  await shopper.getButton('Show results').click();

  await expect(shopper.getButton('Filters, 2 active')).toBeVisible();
  await expect(shopper.getText(/ Mirror$/)).toHaveText(['Brass Capsule Mirror']);
});
