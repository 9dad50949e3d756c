import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {submitReview} from '@/testing/checkoutActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {buildProduct, catalogData, SHOWROOM} from '../../dev/inMemoryApi/catalog';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressBackButton() {
  const [, listener] = addBackListener.mock.lastCall!;
  await act(async () => (listener as () => void)());
}

it('goes from the confirmation to the cart, not to the submitted review', async () => {
  const product = buildProduct();
  catalogData.products = [product];
  const cart = [{product, qty: 1}];
  await renderApp({tab: 'CartTab', isSignedIn: true, cart, showroomId: SHOWROOM.id});
  await screen.findByText(SHOWROOM.name);
  await pressButton('Checkout');
  await submitReview();
  await screen.findByText('Pay at collection');

  await pressBackButton();

  expect(await screen.findByText('Your cart is empty')).toBeVisible();
  expect(screen.queryByText('Review order', {includeHiddenElements: true})).toBeNull();
});
