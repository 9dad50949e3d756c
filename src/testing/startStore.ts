import {waitFor} from '@testing-library/react-native';

import {createStore} from '@/store';

import {createStandInServices} from '../../dev/standInServices';

/** Creates a store from whatever state is in storage, without rendering the app. */
export async function startStore(deviceServices = createStandInServices()) {
  const {store, persistor} = createStore(deviceServices);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));

  /** Writes the state to storage, so that the next startStore or renderApp call is a restart. */
  async function closeStore() {
    await persistor.flush();
    persistor.pause();
  }
  return {store, persistor, closeStore};
}
