import {act, render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {TextField} from '@/components/TextField';
import {showToast} from '@/features/toast/toastSlice';
import {renderApp} from '@/testing/renderApp';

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
