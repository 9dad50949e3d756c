import AsyncStorage from '@react-native-async-storage/async-storage';

import {nativeSecureStorage} from './nativeSecureStorage';

const mockKeychain = new Map<string, string>();

// Follows the library's iOS module, RNEncryptedStorage.m.
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async (key: string) => mockKeychain.get(key),
  setItem: async (key: string, value: string) => mockKeychain.set(key, value),
  async removeItem(key: string) {
    if (!mockKeychain.delete(key)) {
      throw new Error('errSecItemNotFound');
    }
  },
}));

beforeEach(() => mockKeychain.clear());

it('returns a stored value', async () => {
  await nativeSecureStorage.setItem('session', 'token-1');

  expect(await nativeSecureStorage.getItem('session')).toBe('token-1');
});

it('returns null for a removed key', async () => {
  await nativeSecureStorage.setItem('session', 'token-1');

  await nativeSecureStorage.removeItem('session');

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});

it('accepts the removal of a missing key', async () => {
  await expect(nativeSecureStorage.removeItem('session')).resolves.toBeUndefined();
});

it('discards a keychain item that an earlier installation stored', async () => {
  await nativeSecureStorage.setItem('session', 'token-1');

  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
