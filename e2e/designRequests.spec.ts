import type {DesignRequest} from '@/services/generatedApi';

import {expect, test} from './support/fixtures';
import type {Shopper} from './support/Shopper';

async function openForm(shopper: Shopper) {
  await shopper.openTab('Inspire');
  await shopper.getText('Ask a designer').click();
}

async function fillForm({page}: Shopper) {
  await page.getByRole('radio', {name: 'Bedroom'}).click();
  await page.getByLabel('Room size').fill('3 × 4 m');
  await page.getByRole('radio', {name: 'Boho'}).click();
  await page.getByLabel('Budget in GHS').fill('GH₵1,500.50');
  await page.getByLabel('Notes (optional)').fill('We are keeping the bed.');
}

test('a budget of GHS 50 shows the minimum', async ({shopper, page}) => {
  await openForm(shopper);

  await page.getByLabel('Budget in GHS').fill('GHS 50');

  await expect(shopper.getText('Minimum GHS 100')).toBeVisible();
});

test('sending an incomplete form reveals the first invalid field', async ({shopper, page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openForm(shopper);

  await shopper.getButton('Send request').click();

  await expect(shopper.getText('Choose a room.')).toBeInViewport();
});

test('a request typed as a guest is sent after sign-in', async ({shopper, page}) => {
  await openForm(shopper);
  await fillForm(shopper);

  await shopper.getButton('Send request').click();
  await shopper.completeSignIn();

  await expect(page.getByRole('heading', {name: 'My requests'})).toBeVisible();
  await expect(shopper.getText('GHS 1,500.50')).toBeVisible();
  await expect(shopper.getText('We are keeping the bed.')).toBeVisible();
});

test('designer picks are added to the cart', async ({shopper, staffApi, page}) => {
  const bench = await staffApi.createProduct({price_pesewas: 50000});
  const stool = await staffApi.createProduct({price_pesewas: 20000});
  await shopper.signIn();
  await openForm(shopper);
  await fillForm(shopper);
  const creationResponse = page.waitForResponse(response => response.status() === 201);
  await shopper.getButton('Send request').click();
  const request: DesignRequest = await (await creationResponse).json();
  await staffApi.sendRequest('PATCH', `/staff/design-requests/${request.id}`, {
    reply: 'Oak will warm the room.',
    items: [
      {product_id: bench.id, qty: 2},
      {product_id: stool.id, qty: 1},
    ],
  });
  await shopper.getButton('Back').click();
  await shopper.getButton('My requests').click();
  await expect(shopper.getText('GHS 300.50 under your GHS 1,500.50 budget')).toBeVisible();

  await shopper.getButton('Add all to cart').click();

  await shopper.openTab('Cart');
  await expect(shopper.getSubtotalBar()).toContainText('GHS 1,200.00');
});
