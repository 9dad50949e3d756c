import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Makes React Native's AppState mock keep its listeners. */
export function trackAppStateListeners(): void {
  jest.mocked(AppState.addEventListener).mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
}

/** Moves the app to the background and back. */
export async function returnToForeground(): Promise<void> {
  for (const appState of ['background', 'active'] as const) {
    await act(async () => listeners.forEach(listener => listener(appState)));
  }
}
