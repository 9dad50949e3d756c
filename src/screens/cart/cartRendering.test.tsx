import {screen} from '@testing-library/react-native';

import * as QuantityStepperModule from '@/components/QuantityStepper';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {waitForIdleApi} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';

const renderStepper = jest.spyOn(QuantityStepperModule, 'QuantityStepper');

async function renderCart(lineCount: number) {
  catalogData.products = Array.from({length: lineCount}, (_value, index) =>
    buildProduct({name: `Vase ${index}`}),
  );
  const cart = catalogData.products.map(product => ({product, qty: 1}));
  const {store} = await renderApp({tab: 'CartTab', cart});
  await waitForIdleApi(store);
}

it('mounts only the first lines of a full cart', async () => {
  await renderCart(100);

  expect(screen.getAllByText(/^Vase \d+$/)).toHaveLength(10);
});

it('re-renders only the line whose stepper was tapped', async () => {
  await renderCart(3);
  renderStepper.mockClear();

  await pressButton('Increase quantity of Vase 1');

  expect(renderStepper.mock.calls.map(([props]) => props.productName)).toEqual(['Vase 1']);
});
