import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../../src/services/KeyValueStorage';

/** Uses IndexedDB because a large library exceeds the 5 MB quota of localStorage. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');

  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}
