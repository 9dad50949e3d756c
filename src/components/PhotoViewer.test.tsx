import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {advanceTime} from '@/testing/waiting';

import {buildBundle, buildProduct, catalogData} from '../../dev/inMemoryApi/catalog';

async function openViewer(imageUrls = ['/media/front.webp']) {
  const product = buildProduct({image_urls: imageUrls});
  catalogData.products = [product];
  catalogData.bundles = [buildBundle([product])];
  await renderApp({
    tab: 'CartTab',
    route: {name: 'ProductDetail', params: {productId: product.id}},
  });
  await screen.findByText('Part of these looks');
  await pressButton(/^Rattan Mirror, photo 1/);
}

const getViewer = () => screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible)!;
const isSwipeEnabled = () => within(getViewer()).getByTestId('pager').props.scrollEnabled;

async function fireGesture(testId: string, events: object[] = []) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

it('closes on the Android back button', async () => {
  await openViewer();

  fireEvent(getViewer(), 'requestClose');

  expect(getViewer()).toBeUndefined();
});

it('hides when its screen loses focus', async () => {
  await openViewer();

  fireEvent.press(screen.getByLabelText('Account'));

  expect(getViewer()).toBeUndefined();
});

it('leaves the carousel on the photo that was viewed last', async () => {
  await openViewer(['/media/front.webp', '/media/side.webp']);

  await pressButton('Next photo');
  await pressButton('Close');

  expect(screen.getByRole('button', {name: 'Rattan Mirror, photo 2 of 2'})).toBeVisible();
});

it('disables swiping after a pinch zooms in', async () => {
  await openViewer();

  await fireGesture('photo-pinch', [{scale: 1}, {scale: 1}, {scale: 2}]);

  expect(isSwipeEnabled()).toBe(false);
});

it('disables swiping after a double tap zooms in', async () => {
  await openViewer();

  await fireGesture('photo-double-tap');

  expect(isSwipeEnabled()).toBe(false);
});

it('enables swiping after a double tap zooms out', async () => {
  await openViewer();
  await fireGesture('photo-double-tap');

  await advanceTime(500);
  await fireGesture('photo-double-tap');

  expect(isSwipeEnabled()).toBe(true);
});
