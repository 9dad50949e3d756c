import {screen} from '@testing-library/react-native';

import {renderAccount} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {sendSocketMessage} from '@/testing/sockets';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {favouriteData} from '../../../dev/inMemoryApi/favourites';
import {buildNotification} from '../../../dev/inMemoryApi/notifications';

const vase = buildProduct({name: 'Clay Vase', price_pesewas: 20000});

beforeEach(async () => {
  favouriteData.products = [vase];
  await renderAccount();
  await pressButton('Favourites');
  await screen.findByText('GHS 200.00');
});

it('shows the empty state after the last favourite is removed', async () => {
  await pressButton('Remove Clay Vase from favourites');

  expect(await screen.findByText('No favourites yet')).toBeVisible();
});

it('shows the new price when a price drop is pushed', async () => {
  favouriteData.products = [{...vase, price_pesewas: 15000}];
  const notification = buildNotification({kind: 'price_drop', subject_type: 'product'});

  await sendSocketMessage({type: 'push', notification});

  expect(await screen.findByText('GHS 150.00')).toBeVisible();
});
