import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

import type {SecureStorage} from './SecureStorage';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so an item without its marker
// in AsyncStorage belongs to an earlier installation.
function getMarkerKey(key: string): string {
  return `secureStorageMarker:${key}`;
}

async function getItem(key: string): Promise<string | null> {
  if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
    await removeItem(key);
    return null;
  }
  return readEncryptedItem(key);
}

async function setItem(key: string, value: string): Promise<void> {
  await EncryptedStorage.setItem(key, value);
  await AsyncStorage.setItem(getMarkerKey(key), 'true');
}

async function removeItem(key: string): Promise<void> {
  // iOS rejects the removal of a missing key.
  if ((await readEncryptedItem(key)) !== null) {
    await EncryptedStorage.removeItem(key);
  }
}

async function readEncryptedItem(key: string): Promise<string | null> {
  // iOS resolves with undefined for a missing key.
  return (await EncryptedStorage.getItem(key)) ?? null;
}

export const nativeSecureStorage: SecureStorage = {getItem, setItem, removeItem};
