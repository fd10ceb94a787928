import type { TokenStorageAdapter } from './token-storage-adapter';

/** The server sets and clears the cookies. No token is stored where a script could read it. */
export const deviceTokenStorage: TokenStorageAdapter = {
  usesCookies: true,
  loadToken: async () => null,
  saveToken: async () => {},
  deleteToken: async () => {},
};
