import {useState} from 'react';

import {useAppStateListener} from './useAppStateListener';

/** Counts returns to the foreground. As a dependency, it reruns an effect at each one. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);

  useAppStateListener(appState => {
    if (appState === 'active') {
      setForegroundCount(count => count + 1);
    }
  });

  return foregroundCount;
}
