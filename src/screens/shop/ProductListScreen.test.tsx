import {act, screen, waitFor} from '@testing-library/react-native';
import {http} from 'msw';
import {RefreshControl} from 'react-native';

import {getTexts, pressButton, selectChip} from '@/testing/interactions';
import {renderProductList} from '@/testing/shopActions';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';
import {buildErrorResponse, getRouteUrl} from '../../../dev/inMemoryApi/responses';
import {apiServer, disconnectNetwork} from '../../../dev/inMemoryApi/server';

const brassMirror = buildProduct({name: 'Brass Mirror', price_pesewas: 132000});
const raffiaMirror = buildProduct({name: 'Raffia Mirror', price_pesewas: 54000});

beforeEach(() => {
  catalogData.products = [brassMirror, raffiaMirror];
});

it('sorts by newest by default', async () => {
  catalogData.products = [brassMirror, {...raffiaMirror, created_at: '2027-02-01T10:00:00Z'}];

  await renderProductList();

  await waitFor(() => expect(getTexts(/ Mirror$/)).toEqual(['Raffia Mirror', 'Brass Mirror']));
  expect(screen.getByRole('radio', {name: 'Newest'})).toBeChecked();
});

it('sorts by the selected chip', async () => {
  await renderProductList();
  await screen.findByText('Brass Mirror');

  await selectChip('Lowest price');

  await waitFor(() => expect(getTexts(/ Mirror$/)).toEqual(['Raffia Mirror', 'Brass Mirror']));
});

it('shows a new price after a pull to refresh', async () => {
  await renderProductList();
  await screen.findByText('GHS 1,320.00');
  catalogData.products = [{...brassMirror, price_pesewas: 99000}];

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());

  expect(await screen.findByText('GHS 990.00')).toBeVisible();
});

it('shows the empty state for a category without products', async () => {
  catalogData.products = [];

  await renderProductList();

  expect(await screen.findByText('No products here yet')).toBeVisible();
});

// Jest computes no layout, so the end of the list is always in view.
describe('with more products than one page', () => {
  beforeEach(() => {
    catalogData.products = Array.from({length: 25}, (_, index) =>
      buildProduct({name: `Mirror ${index + 1}`}),
    );
  });

  it('appends the next page at the end of the list', async () => {
    await renderProductList();

    await screen.findByText('Mirror 25');

    expect(getTexts(/^Mirror \d+$/)).toHaveLength(25);
  });

  it('loads a failed next page on retry', async () => {
    apiServer.use(
      http.get(getRouteUrl('/products'), ({request}) =>
        request.url.includes('cursor=')
          ? buildErrorResponse(503, 'database_unavailable')
          : undefined,
      ),
    );
    await renderProductList();
    await screen.findByText('Try again');
    apiServer.resetHandlers();

    await pressButton('Try again');

    expect(await screen.findByText('Mirror 25')).toBeVisible();
  });
});

describe('offline', () => {
  it('applies a sort that was never fetched to the cached products', async () => {
    await renderProductList();
    await screen.findByText('Brass Mirror');
    disconnectNetwork();

    await selectChip('Lowest price');

    expect(await screen.findByText('Showing only the products saved on this phone.')).toBeVisible();
    expect(getTexts(/ Mirror$/)).toEqual(['Raffia Mirror', 'Brass Mirror']);
  });

  it('does not report a category without cached products as empty', async () => {
    disconnectNetwork();

    await renderProductList();

    expect(await screen.findByText(/None of these products are saved/)).toBeVisible();
  });
});
