import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {returnToForeground} from '@/testing/appState';
import {renderApp} from '@/testing/renderApp';

it('writes the catalogue cache while in the background', async () => {
  await renderApp();
  await screen.findByText('Rattan Mirror');

  await returnToForeground();

  expect(await AsyncStorage.getItem('persist:catalogCache')).toContain('Rattan Mirror');
});
