import './theme/global.css';

import {registerRootComponent} from 'expo';

import {App, type AppProps} from './App';
import {createStore} from './store';

/** Starts the app with the device services and linking options that an entry point supplies. */
export function registerApp(options: Pick<AppProps, 'deviceServices' | 'linking'>): void {
  const {store, persistor} = createStore(options.deviceServices);
  registerRootComponent(() => <App {...options} store={store} persistor={persistor} />);
}
