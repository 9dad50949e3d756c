import {expect, test} from './support/fixtures';
import type {Shopper} from './support/Shopper';

async function openAlbum(shopper: Shopper, title: string) {
  await shopper.openTab('Inspire');
  await shopper.getText('Sunlit Living Room').hover();
  // The list is virtualised, so a card exists only near the visible area.
  await expect(async () => {
    await shopper.page.mouse.wheel(0, 200);
    await expect(shopper.getText(title)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await shopper.getText(title).click();
}

test('a tag dot opens its product', async ({shopper, page}) => {
  await openAlbum(shopper, 'Sunlit Living Room');

  await shopper.getButton('Show Labadi Linen Sofa').click();
  await page.getByTestId('tag-card').click();

  await expect(page.getByRole('heading', {name: 'Labadi Linen Sofa'})).toBeVisible();
  await expect(shopper.getButton('Add to cart')).toBeVisible();
});

test('each of two overlapping dots shows its own product', async ({shopper, page}) => {
  await openAlbum(shopper, 'Restful Bedroom');

  for (const name of ['Aburi Table Lamp', 'Ceramic Mist Diffuser']) {
    await shopper.getButton(`Show ${name}`).click();

    await expect(page.getByTestId('tag-card')).toContainText(name);
  }
});

test('a double tap enlarges the full-screen photo', async ({shopper, page}) => {
  await openAlbum(shopper, 'Sunlit Living Room');
  await shopper.getButton(/photo 1 of 4/).click({position: {x: 20, y: 20}});
  const photo = page.getByRole('img', {name: /photo 1 of 4/});

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.locator('img').last().boundingBox())?.width)
    .toBe(390 * 2.5);
});

test('a video is requested only after the tap', async ({shopper, page}) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  const hasVideoRequest = () => requestUrls.some(url => url.endsWith('.mp4'));
  await openAlbum(shopper, 'A Walk Through the House');
  await expect(shopper.getText(/^\d+ items$/)).toBeVisible();
  expect(hasVideoRequest()).toBe(false);

  await shopper.getButton('Play video').click();

  await expect.poll(hasVideoRequest).toBe(true);
});
