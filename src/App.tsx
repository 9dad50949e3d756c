import '@/i18n';

import {
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Persistor} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';

import {ToastHost} from '@/components/ToastHost';
import {type DeviceServices, DeviceServicesContext} from '@/device/DeviceServices';
import {useBackgroundFlush} from '@/hooks/useBackgroundFlush';
import {useConnectivityMonitor} from '@/hooks/useConnectivityMonitor';
import {useDeviceNotifications} from '@/hooks/useDeviceNotifications';
import {useFavouritesSubscription} from '@/hooks/useFavouritesSubscription';
import {useForegroundRefetch} from '@/hooks/useForegroundRefetch';
import {useLiveUpdates} from '@/hooks/useLiveUpdates';
import {RootStack} from '@/navigation/RootStack';
import {useNavigationTheme} from '@/navigation/useNavigationTheme';
import type {AppStore} from '@/store';

export type AppProps = {
  deviceServices: DeviceServices;
  store: AppStore;
  persistor: Persistor;
  linking?: LinkingOptions<ReactNavigation.RootParamList>;
  initialNavigationState?: InitialState;
};

/** Runs the subscriptions that last as long as the app. */
function AppSubscriptions() {
  useConnectivityMonitor();
  useForegroundRefetch();
  useBackgroundFlush();
  useFavouritesSubscription();
  useLiveUpdates();
  useDeviceNotifications();
  return null;
}

export function App({deviceServices, store, persistor, linking, initialNavigationState}: AppProps) {
  const theme = useNavigationTheme();
  return (
    <DeviceServicesContext value={deviceServices}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle="light-content" />
              <NavigationContainer
                theme={theme}
                linking={linking}
                initialState={initialNavigationState}>
                <RootStack />
                <AppSubscriptions />
              </NavigationContainer>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </Provider>
    </DeviceServicesContext>
  );
}
