import { Storage } from 'expo-sqlite/kv-store';
import type { StorageAdapter } from './storage-adapter';

let lastOperation: Promise<unknown> = Promise.resolve();

/** An update opens a second SQLite connection, which fails when another write overlaps it. */
function runSerially<Result>(runOperation: () => Promise<Result>): Promise<Result> {
  const operation = lastOperation.then(runOperation, runOperation);
  lastOperation = operation;
  return operation;
}

// The query cache is one entry, and Android's AsyncStorage holds only about 2 MB per entry.
export const deviceStorage: StorageAdapter = {
  getItem: (key) => runSerially(() => Storage.getItem(key)),
  setItem: (key, value) => runSerially(() => Storage.setItem(key, value)),
  updateItem: (key, computeValue) => runSerially(() => Storage.setItem(key, computeValue)),
  removeItem: (key) => runSerially(() => Storage.removeItem(key)),
  listKeys: () => runSerially(() => Storage.getAllKeys()),
  // A phone runs one instance of the app.
  subscribeToExternalChanges: () => () => {},
};
