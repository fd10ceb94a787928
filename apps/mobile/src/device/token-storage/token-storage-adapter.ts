/** Holds the session token and personal-link tokens. Names match `[\w.-]+`. */
export interface TokenStorageAdapter {
  /** Credentials travel in HttpOnly cookies, so only the server can tell which ones exist. */
  usesCookies: boolean;
  loadToken(name: string): Promise<string | null>;
  saveToken(name: string, token: string): Promise<void>;
  deleteToken(name: string): Promise<void>;
}
