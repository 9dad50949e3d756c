import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Product} from '@/services/generatedApi';

import {catalogData, SHOWROOM} from '../../dev/inMemoryApi/catalog';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';

/** Opens Review order for a customer. The catalogue holds only the products in `cart`. */
export function renderReview(cart: {product: Product; qty: number}[]) {
  catalogData.products = cart.map(({product}) => product);
  return renderApp({route: {name: 'ReviewOrder'}, isSignedIn: true, cart, showroomId: SHOWROOM.id});
}

/** Ticks the confirmation checkbox once the showroom has loaded. */
export async function confirmDetails(): Promise<void> {
  await screen.findByText(SHOWROOM.name);
  await act(async () => fireEvent.press(screen.getByRole('checkbox')));
}

/** Confirms and submits Review order, which must be open. */
export async function submitReview(): Promise<void> {
  await confirmDetails();
  await pressButton('Submit order');
}
