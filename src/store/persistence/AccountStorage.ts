import type {AuthSession} from '../../api/AuthSession';
import {AppError} from '../../api/errors';
import type {VersionedStorage} from './VersionedStorage';

export function getAccountPrefix(userId: string): string {
  return `accounts/${userId}/`;
}

/**
 * The signed-in account's part of the storage. An operation that outlives the
 * session rejects with the code `cancelled`.
 */
export class AccountStorage {
  constructor(
    private readonly storage: VersionedStorage,
    private readonly authSession: AuthSession,
  ) {}

  listKeys(keyPrefix: string): Promise<string[]> {
    return this.runForAccount(async prefix => {
      const keys = await this.storage.listKeys(prefix + keyPrefix);
      return keys.map(key => key.slice(prefix.length));
    });
  }

  readValues<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    return this.runForAccount(prefix =>
      this.storage.readValues<Value>(keys.map(key => prefix + key)),
    );
  }

  /** Returns the readable values whose keys start with `keyPrefix`. */
  async readCollection<Value>(keyPrefix: string): Promise<Value[]> {
    const values = await this.readValues<Value>(await this.listKeys(keyPrefix));
    return values.filter(value => value !== undefined);
  }

  writeValues(values: Record<string, unknown>): Promise<void> {
    return this.runForAccount(prefix => {
      const entries = Object.entries(values).map(([key, value]) => [
        prefix + key,
        value,
      ]);
      return this.storage.writeValues(Object.fromEntries(entries));
    });
  }

  removeKeys(keys: string[]): Promise<void> {
    return this.runForAccount(prefix =>
      this.storage.removeKeys(keys.map(key => prefix + key)),
    );
  }

  private async runForAccount<Result>(
    operation: (prefix: string) => Promise<Result>,
  ): Promise<Result> {
    const {account} = this.authSession;
    if (account === null) {
      throw new AppError('cancelled');
    }
    const result = await operation(getAccountPrefix(account.userId));
    if (account !== this.authSession.account) {
      throw new AppError('cancelled');
    }
    return result;
  }
}
