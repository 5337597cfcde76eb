import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, StorageEntry, TokenStorage } from './storage';

const SESSION_KEY = 'session';
/** iOS's default refuses access while the phone is locked, and restores the token to other devices. */
const SESSION_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// AsyncStorage throws when a batch write is empty.
export const phoneStorage: KeyValueStorage = {
  getKeys: async () => [...(await AsyncStorage.getAllKeys())],
  async getEntries(keys) {
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.filter((pair): pair is StorageEntry => typeof pair[1] === 'string');
  },
  async setEntries(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeEntries(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

export const phoneTokenStorage: TokenStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY),
  writeSession: (text) => SecureStore.setItemAsync(SESSION_KEY, text, SESSION_OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
