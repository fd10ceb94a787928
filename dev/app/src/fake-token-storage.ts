import type { TokenStorageAdapter } from '@potluck/mobile/src/device/token-storage/token-storage-adapter';

export class FakeTokenStorage implements TokenStorageAdapter {
  readonly usesCookies = false;
  readonly tokens: Map<string, string>;

  constructor(tokensByName: Record<string, string> = {}) {
    this.tokens = new Map(Object.entries(tokensByName));
  }

  async loadToken(name: string) {
    return this.tokens.get(name) ?? null;
  }

  async saveToken(name: string, token: string) {
    this.tokens.set(name, token);
  }

  async deleteToken(name: string) {
    this.tokens.delete(name);
  }
}
