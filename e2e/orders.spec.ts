import {expect, test} from './support/fixtures';

test.beforeEach(({shopper}) => shopper.signIn());

test('reordering a collected order fills the cart at current prices', async ({
  shopper,
  staffApi,
}) => {
  const product = await staffApi.createProduct({price_pesewas: 50000});
  const orderNumber = await shopper.orderProduct(product.name, 2);
  await staffApi.advanceOrder(orderNumber, ['confirmed', 'ready_for_collection', 'collected']);
  await staffApi.updateProduct(product, {price_pesewas: 55000});
  await shopper.getButton('View order').click();
  await expect(shopper.getText('Total')).toBeVisible();

  await shopper.getButton('Reorder').click();

  await expect(shopper.getButton(`Remove ${product.name}`)).toBeVisible();
  await expect(shopper.getSubtotalBar()).toContainText('GHS 1,100.00');
});

test('cancelling a submitted order returns its stock', async ({shopper, staffApi, page}) => {
  const product = await staffApi.createProduct({stock_qty: 10});
  await shopper.orderProduct(product.name, 2);
  await shopper.getButton('View order').click();

  await shopper.getButton('Cancel order').click();
  await shopper.getButton('Yes, cancel order').click();

  await expect(page.getByRole('listitem').last()).toContainText('Cancelled');
  expect(await staffApi.sendRequest('GET', `/products/${product.id}`)).toMatchObject({
    stock_qty: 10,
  });
});

test('the pass shares the code that staff accept at hand-over', async ({
  shopper,
  staffApi,
  page,
}) => {
  const product = await staffApi.createProduct({width_cm: 120, depth_cm: 40, height_cm: 45});
  const orderNumber = await shopper.orderProduct(product.name, 2);
  await staffApi.advanceOrder(orderNumber, ['confirmed', 'ready_for_collection']);
  await shopper.getButton('View order').click();
  await shopper.getButton('Show collection pass').click();
  await shopper.getButton('Change collector').click();
  await page.getByLabel('Collector’s name').fill('Kofi Mensah');
  await shopper.getButton('Save').click();
  await expect(shopper.getText('Kofi Mensah')).toBeVisible();
  // React Native Web's Share calls navigator.share, which desktop Chromium lacks.
  const sharedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    navigator.share = async data => {
      texts.push(data?.text ?? '');
    };
    return texts;
  });

  await shopper.getButton('Send to collector').click();

  const [sharedText = ''] = await sharedTexts.jsonValue();
  expect(sharedText.split('\n')).toEqual(
    expect.arrayContaining([
      `Dzifa collection pass for order ${orderNumber}`,
      'To pay at collection: GHS 1,000.00',
      'Collector: Kofi Mensah',
      '7 Calabash Lane, Osu, Accra',
      `2 × ${product.name} (W 120 × D 40 × H 45 cm)`,
    ]),
  );
  const orderId = await staffApi.findOrderId(orderNumber);
  const collectedOrder = await staffApi.sendRequest('POST', `/staff/orders/${orderId}/status`, {
    status: 'collected',
    collection_code: /Collection code: (\d{6})/.exec(sharedText)?.[1] ?? 'missing',
  });
  expect(collectedOrder).toMatchObject({status: 'collected', collector_name: 'Kofi Mensah'});
});
