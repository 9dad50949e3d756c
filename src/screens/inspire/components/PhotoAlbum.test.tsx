import {fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import type {Album} from '@/services/generatedApi';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {albumData, buildPhoto, buildPhotoAlbum} from '../../../../dev/inMemoryApi/albums';
import {buildProduct, catalogData} from '../../../../dev/inMemoryApi/catalog';
import {recordRequests, refuseNextRequest} from '../../../../dev/inMemoryApi/server';

const FRAME_WIDTH = Dimensions.get('window').width;
const FRAME_HEIGHT = (FRAME_WIDTH * 3) / 4;

const sofa = buildProduct({name: 'Linen Sofa', price_pesewas: 1250000});
const vase = buildProduct({name: 'Ribbed Vase'});
const sofaPhoto = buildPhoto('sofa', {tags: [{product_id: sofa.id, x: 0.25, y: 0.25}]});
const vasePhoto = buildPhoto('vase', {
  caption: 'A vase on the table',
  tags: [{product_id: vase.id, x: 0.5, y: 0.5}],
});

async function renderAlbum(album: Album) {
  catalogData.products = [sofa, vase];
  albumData.albums = [album];
  await renderApp({tab: 'InspireTab', route: {name: 'Album', params: {albumId: album.id}}});
  await screen.findByTestId('pager');
}

function loadPhoto(width: number, height: number) {
  const [thumbnail] = screen.getAllByTestId('fitted-photo');
  fireEvent(thumbnail!, 'load', {nativeEvent: {source: {width, height}}});
}

function swipeToPage(index: number) {
  fireEvent.scroll(screen.getByTestId('pager'), {
    nativeEvent: {
      contentOffset: {x: index * FRAME_WIDTH, y: 0},
      contentSize: {width: 3 * FRAME_WIDTH, height: FRAME_HEIGHT},
      layoutMeasurement: {width: FRAME_WIDTH, height: FRAME_HEIGHT},
    },
  });
}

function getRequestedFileNames() {
  return screen
    .getAllByTestId('fitted-photo', {includeHiddenElements: true})
    .map(image => image.props.source[0].uri.split('/').pop());
}

describe('pictures', () => {
  const album = buildPhotoAlbum([buildPhoto('a'), buildPhoto('b'), buildPhoto('c')]);

  it('loads the first photo, and only the thumbnail of the second', async () => {
    await renderAlbum(album);

    expect(getRequestedFileNames()).toEqual(['a-thumb.webp', 'a.webp', 'b-thumb.webp']);
  });

  it('loads a full-size photo when its page is reached', async () => {
    await renderAlbum(album);

    swipeToPage(1);

    expect(getRequestedFileNames()).toContain('b.webp');
    expect(getRequestedFileNames()).not.toContain('c.webp');
  });

  it('defers a photo that is its own thumbnail', async () => {
    const url = 'https://example.com/large.jpg';

    await renderAlbum(
      buildPhotoAlbum([buildPhoto('a'), buildPhoto('b', {url, thumbnail_url: url})]),
    );

    expect(getRequestedFileNames()).toEqual(['a-thumb.webp', 'a.webp']);
  });
});

describe('tags', () => {
  it.each([
    {width: 1600, height: 1200, expectedX: 0.25, expectedY: 0.25},
    {width: 800, height: 1200, expectedX: 0.375, expectedY: 0.25},
    {width: 1600, height: 600, expectedX: 0.25, expectedY: 0.375},
  ])(
    'positions a dot on a $width × $height photo',
    async ({width, height, expectedX, expectedY}) => {
      await renderAlbum(buildPhotoAlbum([sofaPhoto]));

      loadPhoto(width, height);

      expect(await screen.findByRole('button', {name: 'Show Linen Sofa'})).toHaveStyle({
        width: 22,
        left: expectedX * FRAME_WIDTH - 11,
        top: expectedY * FRAME_HEIGHT - 11,
      });
    },
  );

  it('opens a product card from a dot', async () => {
    await renderAlbum(buildPhotoAlbum([sofaPhoto]));
    loadPhoto(1600, 1200);

    await pressButton('Show Linen Sofa');

    expect(within(screen.getByTestId('tag-card')).getByText('GHS 12,500.00')).toBeVisible();
  });

  it('closes the product card on a tap on the photo', async () => {
    await renderAlbum(buildPhotoAlbum([sofaPhoto]));
    loadPhoto(1600, 1200);
    await pressButton('Show Linen Sofa');

    await pressButton('Sunlit Living Room, photo 1 of 1');

    expect(screen.queryByTestId('tag-card')).toBeNull();
  });
});

describe('products', () => {
  it('shows the caption and products of the current photo', async () => {
    await renderAlbum(buildPhotoAlbum([sofaPhoto, vasePhoto]));
    await screen.findByText('Linen Sofa');

    await pressButton('Next photo');

    expect(await screen.findByText('Ribbed Vase')).toBeVisible();
    expect(screen.getByText('A vase on the table')).toBeVisible();
    expect(screen.queryByText('Linen Sofa')).toBeNull();
  });

  it('lists a linked product that no photo tags', async () => {
    await renderAlbum(buildPhotoAlbum([buildPhoto('a')], {product_ids: [vase.id]}));

    expect(await screen.findByText('Ribbed Vase')).toBeVisible();
  });

  it('requests products only for a photo that has tags', async () => {
    const requests = recordRequests('get', '/products');

    await renderAlbum(buildPhotoAlbum([buildPhoto('a'), vasePhoto]));
    await pressButton('Next photo');

    await screen.findByText('Ribbed Vase');
    expect(requests).toHaveLength(1);
  });

  it('loads the products on retry after a failure', async () => {
    refuseNextRequest('get', '/products', 503, 'database_unavailable');
    await renderAlbum(buildPhotoAlbum([sofaPhoto]));

    await pressButton('Try again');

    expect(await screen.findByText('Linen Sofa')).toBeVisible();
  });
});
