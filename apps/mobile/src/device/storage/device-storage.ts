import { Storage } from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';
import type { StorageAdapter } from './storage-adapter';

// An update opens a second SQLite connection, which fails when another write overlaps it.
const runSerially = pLimit(1);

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
