import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { StorageAdapter } from './storage-adapter';

const store = createStore('potluck', 'storage');
const changeChannel = new BroadcastChannel('potluck-storage');

async function publishAfterWrite(key: string, write: Promise<void>): Promise<void> {
  await write;
  changeChannel.postMessage(key);
}

export const deviceStorage: StorageAdapter = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => publishAfterWrite(key, set(key, value, store)),
  updateItem: (key, computeValue) =>
    publishAfterWrite(
      key,
      update<string>(key, (storedValue) => computeValue(storedValue ?? null), store),
    ),
  removeItem: (key) => publishAfterWrite(key, del(key, store)),
  listKeys: () => keys<string>(store),
  subscribeToExternalChanges(listener) {
    const handleMessage = (event: MessageEvent<string>) => listener(event.data);
    changeChannel.addEventListener('message', handleMessage);
    return () => changeChannel.removeEventListener('message', handleMessage);
  },
};
