import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/KeyValueStorage';

// AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12.
const MAX_KEYS_PER_CALL = 999;

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('dawnleaf');

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },

    setMany: entries => database.setMany(entries),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}
