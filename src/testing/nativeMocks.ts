// Each mock is the one that its library ships for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// msw's WebSocket support needs two globals that React Native's Jest environment lacks.
globalThis.addEventListener ??= () => {};
globalThis.WebSocket ??= class {} as unknown as typeof WebSocket;
