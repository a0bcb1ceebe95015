import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }
}
