import {screen} from '@testing-library/react-native';
import {Linking, Share} from 'react-native';

import {buildPassMessage} from '@/features/orders/buildPassMessage';
import type {Order} from '@/services/generatedApi';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {SHOWROOM} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, orderData} from '../../../dev/inMemoryApi/orders';
import {disconnectNetwork} from '../../../dev/inMemoryApi/server';

const readyOrder = buildOrder({
  status: 'ready_for_collection',
  collection_code: '042915',
  collect_by: '2027-01-15',
  collector_name: 'Kofi Mensah',
  subtotal_pesewas: 125000,
});

async function renderPass(order: Order) {
  orderData.orders = [order];
  const app = await renderApp({
    tab: 'AccountTab',
    route: {name: 'CollectionPass', params: {orderId: order.id}},
    isSignedIn: true,
  });
  await screen.findByText(order.number, {exact: false});
  return app;
}

it('labels the code digit by digit', async () => {
  await renderPass(readyOrder);

  expect(screen.getByLabelText('Collection code: 0, 4, 2, 9, 1, 5')).toHaveTextContent(/042915/);
});

it.each([
  'Ready for collection',
  'GHS 1,250.00',
  '15 Jan 2027',
  'Kofi Mensah',
  SHOWROOM.address_line,
  SHOWROOM.hours,
])('shows "%s" for a ready order', async expectedText => {
  await renderPass(readyOrder);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('says that a confirmed order is not ready yet', async () => {
  await renderPass(buildOrder({status: 'confirmed'}));

  expect(screen.getByText('Confirmed, not ready yet')).toBeVisible();
});

it('says offline that the stored status may have changed', async () => {
  const order = buildOrder({status: 'confirmed'});
  const {closeApp} = await renderPass(order);
  await closeApp();
  disconnectNetwork();

  await renderPass(order);

  expect(await screen.findByText(/^This may have changed/)).toBeVisible();
});

it('warns about an overdue order', async () => {
  await renderPass({...readyOrder, is_overdue: true});

  expect(screen.getByText(/the showroom may cancel it/)).toBeVisible();
});

it.each(['collected', 'cancelled'] as const)('shows no code for a %s order', async status => {
  await renderPass(buildOrder({status}));

  expect(screen.getByText(/is no longer valid/)).toBeVisible();
  expect(screen.queryByLabelText(/Collection code/)).toBeNull();
});

describe('Call', () => {
  it.each([
    ['030 212 3456', 'tel:0302123456'],
    ['+233 (0)30-212-3456', 'tel:+233302123456'],
    ['(0)30 212 3456', 'tel:0302123456'],
  ])('dials %s as %s', async (phone, expectedUrl) => {
    await renderPass({...readyOrder, showroom: {...SHOWROOM, phone}});

    await pressButton(`Call ${phone}`);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('is absent when the showroom has no phone', async () => {
    await renderPass({...readyOrder, showroom: {...SHOWROOM, phone: null}});

    expect(screen.queryByRole('button', {name: /^Call/})).toBeNull();
  });

  it('reports a device without a dialler', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No Activity found'));
    await renderPass({...readyOrder, showroom: {...SHOWROOM, phone: '030 212 3456'}});

    await pressButton(/^Call/);

    expect(await screen.findByText('This device can’t make calls')).toBeVisible();
  });
});

describe('Send to collector', () => {
  it('shares the pass as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({action: 'sharedAction'});
    await renderPass(readyOrder);

    await pressButton('Send to collector');

    expect(share.mock.lastCall?.[0].message).toBe(buildPassMessage(readyOrder));
  });

  it('reports a failure of the share sheet', async () => {
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('E_UNABLE_TO_OPEN_DIALOG'));
    await renderPass(readyOrder);

    await pressButton('Send to collector');

    expect(await screen.findByText('We couldn’t open sharing')).toBeVisible();
  });
});
