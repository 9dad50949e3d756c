import type {Album} from '@/services/generatedApi';

import {expect, test} from './support/consoleFixtures';

test('photos are removed and made main', async ({manager, staffApi}) => {
  const product = await staffApi.createProduct();
  await manager.page.goto(`/console/products/${product.id}`);
  await manager.uploadPhoto(400);
  const secondUrl = await manager.uploadPhoto(500);
  const thirdUrl = await manager.uploadPhoto(600);

  await manager.getButton('Remove').first().click();
  await manager.getButton('Make main').click();
  await manager.submitForm('Save product', 'Product saved.');

  expect(await staffApi.sendRequest('GET', `/products/${product.id}`)).toMatchObject({
    image_urls: [thirdUrl, secondUrl],
  });
});

test('a refused upload names the file and the reason', async ({manager}) => {
  await manager.page.goto('/console/products/new');

  await manager.page.getByLabel('Add photos').setInputFiles('package.json');

  await expect(manager.page.getByRole('alert')).toContainText(
    'package.json: The file is not a JPEG',
  );
});

test('leaving an edited form asks for confirmation', async ({manager}) => {
  await manager.page.goto('/console/showrooms/new');
  await manager.page.getByLabel('Name').fill('Dzifa Tema');
  const dismissal = manager.page.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await manager.page.getByRole('link', {name: 'Showrooms'}).click({noWaitAfter: true});
  await dismissal;

  await expect(manager.page.getByLabel('Name')).toHaveValue('Dzifa Tema');
});

test('a tag is placed where the photo is clicked', async ({manager, staffApi}) => {
  const product = await staffApi.createProduct();
  await manager.page.goto('/console/albums/new');
  await manager.page.getByLabel('Title').fill(product.name);
  await manager.page.getByLabel('Show in the app').uncheck();
  await manager.uploadPhoto();
  await manager.submitForm('Save album', 'Album added.');
  await manager.followLink('Photo 1');
  const photo = manager.page.getByAltText('The photo to tag');
  const position = await photo.evaluate(image => ({
    x: image.clientWidth * 0.25,
    y: image.clientHeight * 0.6,
  }));

  await photo.click({position});
  await manager.pickProduct(product.name);
  await manager.submitForm('Save photo', 'Photo saved.');

  const albums = await staffApi.sendRequest<Album[]>('GET', '/staff/albums');
  expect(albums.find(album => album.title === product.name)?.photos).toMatchObject([
    {tags: [{product_id: product.id, x: 0.25, y: 0.6}]},
  ]);
});
