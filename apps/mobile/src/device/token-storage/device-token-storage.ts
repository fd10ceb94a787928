import * as SecureStore from 'expo-secure-store';
import type { TokenStorageAdapter } from './token-storage-adapter';

// iOS may launch the app while the phone is locked. A backup must not carry a token elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorageAdapter = {
  usesCookies: false,
  loadToken: (name) => SecureStore.getItemAsync(name, OPTIONS),
  saveToken: (name, token) => SecureStore.setItemAsync(name, token, OPTIONS),
  deleteToken: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
