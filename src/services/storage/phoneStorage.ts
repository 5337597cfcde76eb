import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, StorageEntry, TokenStorage } from './storage';

const SESSION_KEY = 'session';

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
  writeSession: (text) => SecureStore.setItemAsync(SESSION_KEY, text),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
