import {screen} from '@testing-library/react-native';

import {selectCartLines} from '@/features/cart/cartSlice';
import type {DesignRequest} from '@/services/generatedApi';
import type {AppStore} from '@/store';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {waitForIdleApi} from '@/testing/waiting';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {
  buildDesignRequest,
  buildDesignRequestItem,
  designRequestData,
} from '../../../dev/inMemoryApi/designRequests';
import {disconnectNetwork, refuseNextRequest} from '../../../dev/inMemoryApi/server';

function renderRequest(fields: Partial<DesignRequest> = {}) {
  designRequestData.requests = [buildDesignRequest(fields)];
  return renderApp({tab: 'AccountTab', route: {name: 'MyRequests'}, isSignedIn: true});
}

/** Confirms the withdrawal, then waits for its result and for the list's refetch. */
async function withdrawRequest(store: AppStore) {
  await pressButton('Withdraw request');
  await pressButton('Withdraw');
  await waitForIdleApi(store);
}

it('shows the status, what was asked and the reply', async () => {
  await renderRequest({status: 'answered', notes: 'Warm colours', reply: 'Try cane and brass.'});

  expect(await screen.findByText('Answered')).toBeVisible();
  expect(screen.getByText('Warm colours')).toBeVisible();
  expect(screen.getByText('Try cane and brass.')).toBeVisible();
});

it('lists the request named by requestId first', async () => {
  const oldestRequest = buildDesignRequest({room_type: 'Kitchen'});
  designRequestData.requests = [buildDesignRequest({room_type: 'Bedroom'}), oldestRequest];

  await renderApp({
    tab: 'AccountTab',
    route: {name: 'MyRequests', params: {requestId: oldestRequest.id}},
    isSignedIn: true,
  });

  const [firstTitle] = await screen.findAllByText(/^(Kitchen|Bedroom)$/);
  expect(firstTitle).toHaveTextContent('Kitchen');
});

describe('withdrawal', () => {
  it('closes the request after confirmation', async () => {
    const {store} = await renderRequest();

    await withdrawRequest(store);

    expect(await screen.findByText('Closed')).toBeVisible();
  });

  it('sends nothing when the confirmation is dismissed', async () => {
    await renderRequest();

    await pressButton('Withdraw request');
    await pressButton('Keep request');

    expect(designRequestData.requests).toMatchObject([{status: 'sent'}]);
  });

  it('reports a failure', async () => {
    refuseNextRequest('post', '/design-requests/:id/close', 503, 'database_unavailable');
    const {store} = await renderRequest();

    await withdrawRequest(store);

    expect(await screen.findByText('We couldn’t withdraw your request')).toBeVisible();
  });

  it('is disabled with a reason after an offline restart', async () => {
    const {closeApp} = await renderRequest();
    await screen.findByText('Sent');
    await closeApp();

    disconnectNetwork();
    await renderApp({tab: 'AccountTab', route: {name: 'MyRequests'}});

    expect(await screen.findByText('Withdrawing a request needs a connection.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Withdraw request'})).toBeDisabled();
  });
});

describe('designer picks', () => {
  const chairs = buildDesignRequestItem(buildProduct({name: 'Lounge Chair'}), 2);
  const soldOutHanging = buildDesignRequestItem(
    buildProduct({name: 'Wall Hanging', stock_qty: 0, availability: 'out_of_stock'}),
  );

  it.each([
    [120000, 'GHS 300.00 under your GHS 1,500.00 budget'],
    [150000, 'Exactly your GHS 1,500.00 budget'],
    [156000, 'GHS 60.00 over your GHS 1,500.00 budget'],
  ])('describes a total of %i pesewas as "%s"', async (totalPesewas, expectedText) => {
    await renderRequest({
      status: 'answered',
      items: [chairs],
      budget_pesewas: 150000,
      total_pesewas: totalPesewas,
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('names a skipped pick', async () => {
    await renderRequest({status: 'answered', items: [chairs, soldOutHanging]});

    await pressButton('Add all to cart');

    expect(screen.getByText('Skipped Wall Hanging: out of stock.')).toBeVisible();
  });

  it('adds only the available picks', async () => {
    const {store} = await renderRequest({status: 'answered', items: [chairs, soldOutHanging]});

    await pressButton('Add all to cart');

    expect(selectCartLines(store.getState())).toMatchObject([
      {product_id: chairs.product_id, qty: 2},
    ]);
  });

  it('disables Add all to cart when no pick is available', async () => {
    await renderRequest({status: 'answered', items: [soldOutHanging]});

    expect(await screen.findByRole('button', {name: 'Add all to cart'})).toBeDisabled();
  });
});
