import type {Page} from '@playwright/test';

import {expectNoSeriousViolations} from './support/accessibility';
import {expect, test} from './support/consoleFixtures';

async function auditPages(page: Page, urls: string[]): Promise<void> {
  for (const url of urls) {
    expect((await page.goto(url))?.status(), url).toBe(200);
    await expectNoSeriousViolations(page);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious in the ${colorScheme} palette`, () => {
    test.beforeEach(({manager}) => manager.page.emulateMedia({colorScheme}));

    test('order and design request pages', async ({manager, customerApi, staffApi}) => {
      const product = await staffApi.createProduct();
      const order = await customerApi.orderProduct(product);
      await staffApi.advanceOrder(order.number, ['confirmed', 'ready_for_collection']);
      const designRequest = await customerApi.sendDesignRequest(10_000);

      await auditPages(manager.page, [
        '/console/orders',
        `/console/orders/search?q=${order.number}`,
        `/console/orders/${order.id}`,
        `/console/orders/${order.id}/pick-list`,
        '/console/design-requests',
        `/console/design-requests/${designRequest.id}`,
      ]);
      await manager.pickProduct(product.name);
      await expectNoSeriousViolations(manager.page);
    });

    test('catalogue lists and blank forms', async ({manager}) => {
      for (const resource of ['products', 'categories', 'bundles', 'showrooms', 'albums']) {
        await auditPages(manager.page, [`/console/${resource}`, `/console/${resource}/new`]);
      }
    });

    test('field errors, the import preview and the tag editor', async ({manager, staffApi}) => {
      const product = await staffApi.createProduct();
      await manager.page.goto(`/console/products/${product.id}`);
      await manager.page.getByLabel('Name').clear();
      await manager.submitForm('Save product', 'This is required.');
      await expectNoSeriousViolations(manager.page);

      await manager.previewImport(['sku,price,colour', `${product.sku},20,red`]);
      await expectNoSeriousViolations(manager.page);

      await manager.page.goto('/console/albums');
      for (const linkName of [/\d photos/, /\d tags/]) {
        await manager.followLink(linkName);
        await expectNoSeriousViolations(manager.page);
      }
    });

    test('public, sign-in and error pages', async ({manager}) => {
      await auditPages(manager.page, ['/console/sign-in', '/privacy', '/delete-account']);
      await manager.page.goto('/console/unknown');
      await expectNoSeriousViolations(manager.page);
    });
  });
}
