import {act, fireEvent, screen} from '@testing-library/react-native';
import {http, HttpResponse} from 'msw';

import type {Space} from '@/features/spaces/spacesSlice';
import type {Product, ProductPage} from '@/services/generatedApi';

import {buildProductPage, catalogData} from '../../dev/inMemoryApi/catalog';
import {getRouteUrl} from '../../dev/inMemoryApi/responses';
import {apiServer} from '../../dev/inMemoryApi/server';
import {pressButton, renderApp} from './renderApp';

export const HALL_CORNER: Space = {
  id: 'hall-corner',
  name: 'Hall corner',
  width_cm: 90,
  depth_cm: 45,
  height_cm: 200,
};

export function renderProductList() {
  return renderApp({
    tab: 'ShopTab',
    route: {name: 'ProductList', params: {title: 'Mirrors', categorySlug: 'mirrors'}},
  });
}

export function renderSearch() {
  return renderApp({tab: 'ShopTab', route: {name: 'Search'}});
}

export async function renderProductDetail(product: Product) {
  catalogData.products = [product];
  const app = await renderApp({
    tab: 'ShopTab',
    route: {name: 'ProductDetail', params: {productId: product.id}},
  });
  await screen.findByRole('button', {name: 'Add to cart'});
  return app;
}

export function stubProductPage(fields: Partial<ProductPage>): void {
  apiServer.use(
    http.get(getRouteUrl('/products'), () => HttpResponse.json(buildProductPage(fields))),
  );
}

/** Types into the fields that the keys of `textsByLabel` name. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export function typeSearchText(text: string): Promise<void> {
  return fillFields({'Search the shop': text});
}

export async function selectChip(name: string): Promise<void> {
  const chip = await screen.findByRole('radio', {name});
  await act(async () => fireEvent.press(chip));
}

export async function addSpace(textsByLabel: Record<string, string>): Promise<void> {
  await pressButton('Add a space');
  await fillFields(textsByLabel);
  await pressButton('Save space');
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(element => element.props.children);
}
