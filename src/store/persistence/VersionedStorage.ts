import {AppError} from '../../api/errors';
import type {KeyValueStorage} from '../../services/KeyValueStorage';

/** A change to the shape of a stored value needs a new version and a migration in `parseValue`. */
const FORMAT_VERSION = 1;

function parseValue(text: string | null): unknown {
  try {
    const envelope = JSON.parse(text ?? 'null');
    return envelope?.version === FORMAT_VERSION ? envelope.data : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Stores JSON values with a format version. Operations run in call order and
 * reject with the code `storage_failed`.
 */
export class VersionedStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.runInOrder(() => this.storage.getAllKeys());
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Returns one value for each key: undefined if it is missing or unreadable. */
  async readValues<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    const texts = await this.runInOrder(() => this.storage.getMany(keys));
    return keys.map(key => parseValue(texts[key]) as Value | undefined);
  }

  /** Writes all of `values` or none. */
  writeValues(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(([key, data]) => [
      key,
      JSON.stringify({version: FORMAT_VERSION, data}),
    ]);
    return this.runInOrder(() =>
      this.storage.setMany(Object.fromEntries(entries)),
    );
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.runInOrder(() => this.storage.removeMany(keys));
  }

  private runInOrder<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result.catch(cause => {
      throw new AppError('storage_failed', {cause});
    });
  }
}
