import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';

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

afterAll(() => apiServer.close());
