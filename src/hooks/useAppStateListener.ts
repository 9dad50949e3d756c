import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

/** Calls `listener` on each AppState change while the component is mounted. */
export function useAppStateListener(listener: (appState: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
