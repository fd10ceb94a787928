/** Durable key-value storage. In a browser, all tabs of the origin share it. */
export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Reads, transforms and writes `key` in one transaction. */
  updateItem(key: string, computeValue: (storedValue: string | null) => string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  /** Reports each key that another browser tab changes. Returns the unsubscribe function. */
  subscribeToExternalChanges(listener: (key: string) => void): () => void;
}
