import {screen} from '@testing-library/react-native';

import type {Product, ProductPage} from '@/services/generatedApi';

import {buildProductPage, catalogData} from '../../dev/inMemoryApi/catalog';
import {stubResponse} from '../../dev/inMemoryApi/server';
import {fillFields} from './interactions';
import {renderApp} from './renderApp';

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
  stubResponse('get', '/products', buildProductPage(fields));
}

export function typeSearchText(text: string): Promise<void> {
  return fillFields({'Search the shop': text});
}
