import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from '../../src/native/storage';
import {FakeStorage} from '../support/FakeStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({length: 2500}, (_, index) => `queue/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

class FakeAndroidDatabase extends FakeStorage {
  getMany(keys) {
    return super.getMany(validateKeyCount(keys));
  }

  removeMany(keys) {
    return super.removeMany(validateKeyCount(keys));
  }
}

function validateKeyCount(keys) {
  if (keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error(`too many SQL variables: ${keys.length}`);
  }
  return keys;
}

async function createFilledStorage() {
  createAsyncStorage.mockReturnValue(new FakeAndroidDatabase());
  const storage = createStorage();
  await storage.setMany(ENTRIES);
  return storage;
}

it('reads more keys than one SQL statement can bind', async () => {
  const storage = await createFilledStorage();

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

it('removes more keys than one SQL statement can bind', async () => {
  const storage = await createFilledStorage();

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
});
