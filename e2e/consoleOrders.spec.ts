import {randomInt} from 'node:crypto';

import {CLERK_LOGIN} from '../dev/testLogins';
import {expect, test} from './support/consoleFixtures';
import {StaffConsole} from './support/StaffConsole';

test('an imported product is ordered in the app and collected at the desk', async ({
  manager,
  clerk,
  shopper,
  page,
}) => {
  test.slow();
  const sku = randomInt(100_000, 1_000_000);
  const name = `Kente Pouf ${sku}`;
  const getTimelineStep = (status: string) =>
    page.getByRole('listitem').filter({has: page.getByText(status, {exact: true})});
  const timePattern = /\d:\d\d/;

  await test.step('the manager imports a sheet and uploads a photo', async () => {
    await manager.previewImport([
      'sku,name,category,price,stock',
      `KP-${sku},${name},Furniture,"1,800",5`,
    ]);
    await manager.submitForm('Apply import', 'Import complete.');
    await manager.followLink('View products');
    await manager.followLink(name);
    await manager.uploadPhoto();
    await manager.submitForm('Save product', 'Product saved.');
  });

  const orderNumber = await test.step('the shopper orders the product', async () => {
    await shopper.signIn();
    const number = await shopper.orderProduct(name);
    await shopper.getButton('View order').click();
    const thumbnailUrl = await manager.page.getByAltText('Uploaded picture').getAttribute('src');
    await expect(page.locator(`img[src$="${thumbnailUrl}"]`).last()).toBeVisible();
    await expect(getTimelineStep('Confirmed')).not.toContainText(timePattern);
    return number;
  });

  await test.step('the timeline follows as the clerk prepares the order', async () => {
    await clerk.page.getByLabel('Find an order').fill(shopper.phone);
    await clerk.submitForm('Search', 'Matching orders');
    await clerk.followLink(orderNumber);
    await clerk.submitForm('Confirm order', 'Order confirmed.');
    await expect(getTimelineStep('Confirmed')).toContainText(timePattern);
    await clerk.submitForm('Mark ready for collection', 'Order marked as ready.');
    await expect(getTimelineStep('Ready for collection')).toContainText(timePattern);
  });

  await test.step('the clerk hands over with the code on the pass', async () => {
    await shopper.getButton('Show collection pass').click();
    const passText = await page.getByRole('group', {name: 'Collection code'}).innerText();
    await shopper.getButton('Back').click();
    await clerk.followLink('Order queue');
    await clerk.page.getByLabel('Collection code').fill(passText.replace(/\D/g, ''));
    await clerk.submitForm('Find', 'The collection code matches this order.');
    await clerk.submitForm('Hand over', 'Collected with the code');
    await expect(getTimelineStep('Collected')).toContainText(timePattern);
  });
});

test('the queue refreshes without clearing typed text', async ({clerk, customerApi, staffApi}) => {
  const order = await customerApi.orderProduct(await staffApi.createProduct());
  await clerk.page.clock.install();
  // This list is newest first, so other tests' orders cannot push this one to a later page.
  await clerk.followLink('Cancelled');
  await clerk.page.getByLabel('Find an order').fill('024 41');

  await staffApi.advanceOrder(order.number, ['cancelled']);
  await clerk.page.clock.runFor(10_000);

  await expect(clerk.page.getByText(order.number)).toBeVisible();
  await expect(clerk.page.getByLabel('Find an order')).toHaveValue('024 41');
  await expect(clerk.page.getByLabel('Find an order')).toBeFocused();
});

test('designer picks are totalled against the budget', async ({clerk, customerApi, staffApi}) => {
  const product = await staffApi.createProduct({price_pesewas: 50000});
  const designRequest = await customerApi.sendDesignRequest(120_000);
  await clerk.page.goto(`/console/design-requests/${designRequest.id}`);

  await clerk.pickProduct(product.name);
  await clerk.page.getByLabel('Quantity').fill('3');

  await expect(clerk.page.getByText('GHS 300.00 over budget')).toBeVisible();
  await clerk.submitForm('Send reply', 'Reply sent.');
  expect(await customerApi.sendRequest('GET', '/design-requests')).toMatchObject([
    {status: 'answered', total_pesewas: 150_000},
  ]);
});

test('a reply typed before the session ended is sent after sign-in', async ({
  clerk,
  customerApi,
}) => {
  const designRequest = await customerApi.sendDesignRequest(120_000);
  await clerk.page.goto(`/console/design-requests/${designRequest.id}`);
  await clerk.page.getByLabel('Reply').fill('Try a jute rug.');
  await clerk.page.context().clearCookies({name: 'dzifa_staff_session'});
  await clerk.submitForm('Send reply', 'You have been signed out');

  await new StaffConsole(await clerk.page.context().newPage()).signIn(CLERK_LOGIN);
  await clerk.submitForm('Try again', 'Reply sent.');

  await expect(clerk.page.getByLabel('Reply')).toHaveValue('Try a jute rug.');
});
