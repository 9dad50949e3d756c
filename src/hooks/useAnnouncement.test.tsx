import {act, render, renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {QuantityStepper} from '@/components/QuantityStepper';
import {TextField} from '@/components/TextField';
import {showToast} from '@/features/toast/toastSlice';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {useChangeAnnouncement} from './useAnnouncement';

it('announces a field error', () => {
  render(<TextField label="Budget" error="Minimum GHS 100" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Minimum GHS 100');
});

it("announces a toast's title and message", async () => {
  const {store} = await renderApp({tab: 'CartTab'});

  await act(async () =>
    store.dispatch(showToast({tone: 'success', title: 'Added', message: 'Shea Candle'})),
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added. Shea Candle');
});

it("announces a stepper's new quantity", async () => {
  render(<QuantityStepper productName="Vase" qty={2} maxQty={5} onChange={jest.fn()} />);

  await pressButton('Increase quantity of Vase');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3');
});

it('skips the initial message in useChangeAnnouncement', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const {rerender} = renderHook(useChangeAnnouncement, {initialProps: 'Too wide'});

  rerender('Fits');

  expect(announce.mock.calls).toEqual([['Fits']]);
});
