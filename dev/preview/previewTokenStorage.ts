import type { TokenStorage } from '@/services/storage/storage';

const SESSION_KEY = 'session';

/** A browser has no keychain. */
export const previewTokenStorage: TokenStorage = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (text) => localStorage.setItem(SESSION_KEY, text),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};
