import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';

/** A timeline step shows a time once the order has reached it. */
function getReachedStep(page: Page, name: string) {
  return page
    .getByRole('listitem')
    .filter({hasText: name})
    .filter({hasText: /\d:\d\d [ap]m/});
}

test.beforeEach(({shopper}) => shopper.signIn());

test('a ready order sends a push and extends the timeline', async ({shopper, staffApi, page}) => {
  const orderNumber = await shopper.orderProduct((await staffApi.createProduct()).name);
  await shopper.getButton('Continue shopping').click();

  await staffApi.advanceOrder(orderNumber, ['confirmed', 'ready_for_collection']);

  await page.getByRole('link', {name: `Order ${orderNumber} is ready for collection`}).click();
  await expect(getReachedStep(page, 'Ready for collection')).toBeVisible();
});

test('an open timeline updates with notifications off', async ({shopper, staffApi, page}) => {
  const orderNumber = await shopper.orderProduct((await staffApi.createProduct()).name);
  await shopper.getButton('Continue shopping').click();
  await shopper.openTab('Account');
  await page.getByRole('switch', {name: 'Notifications'}).click();
  await shopper.getButton('Orders').click();
  await shopper.getText(orderNumber).click();
  await expect(getReachedStep(page, 'Submitted')).toBeVisible();

  await staffApi.advanceOrder(orderNumber, ['confirmed']);

  await expect(getReachedStep(page, 'Confirmed')).toBeVisible();
  await shopper.openAccountLink('Notifications');
  await expect(shopper.getText('No notifications yet')).toBeVisible();
});

test('a price drop alert opens the favourite', async ({shopper, staffApi, page}) => {
  const product = await staffApi.createProduct({price_pesewas: 50000});
  await shopper.getButton('Allow notifications').click();
  await shopper.openProduct(product.name);
  const saveResponse = page.waitForResponse(`**/favourites/${product.id}`);
  await shopper.getButton(`Add ${product.name} to favourites`).click();
  await saveResponse;
  await shopper.openTab('Bundles');

  await staffApi.updateProduct(product, {price_pesewas: 40000});

  await page.getByRole('link', {name: 'A favourite is cheaper'}).click();
  await expect(page.getByRole('heading', {name: product.name})).toBeVisible();
  await expect(shopper.getSubtotalBar()).toContainText('GHS 400.00');
});
