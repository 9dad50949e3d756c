import '@testing-library/react-native/dont-cleanup-after-each';
import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';

import {resetSeededData} from '../../dev/inMemoryApi/seededData';
import {apiServer} from '../../dev/inMemoryApi/server';
import {trackAppStateListeners} from './appState';

configure({asyncUtilTimeout: 10_000});

beforeAll(() => apiServer.listen({onUnhandledRequest: 'error'}));

beforeEach(async () => {
  // The previous test's store may still have a storage write scheduled.
  jest.clearAllTimers();
  apiServer.resetHandlers();
  resetSeededData();
  trackAppStateListeners();
  await AsyncStorage.clear();
});

// The automatic cleanup yields first, which lets a timer update the app outside act().
afterEach(() => cleanupAsync());

afterAll(() => apiServer.close());
