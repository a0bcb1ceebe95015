import {v4 as createUuid} from 'uuid';
import type {KeyValueStorage} from '../../../src/services/KeyValueStorage';
import {createAppStore} from '../../../src/store/createAppStore';
import type {AppStore} from '../../../src/store/createAppStore';
import type {AppDispatch, RootState} from '../../../src/store/types';
import {startApp} from '../../../src/sync/startApp';
import type {FakeApi} from '../../support/api/FakeApi';
import {serversByHost} from '../../support/api/network';
import type {FakeRequest, FakeResponse} from '../../support/api/types';
import {createFakeServices} from '../../support/createFakeServices';
import type {FakeServices} from '../../support/createFakeServices';

const {setImmediate} = jest.requireActual('timers');

/** Resolves once nothing is left to run but timers and suspended requests. */
export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** The real store and sync code, without screens, on storage that survives restarts. */
export class FakeDevice {
  readonly services: FakeServices;
  /** Replace it to delay or fail this device's requests. */
  sendRequest: (request: FakeRequest) => Promise<FakeResponse | null>;
  /** Stops the app at once: no later write, request or response takes effect. */
  killApp = () => {};
  private store!: AppStore;

  constructor(private readonly api: FakeApi) {
    this.services = createFakeServices(api.url);
    this.services.reminders.permission.setValue('granted');
    this.sendRequest = request => api.handleRequest(request);
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  selectState<Value, Args extends unknown[]>(
    selector: (state: RootState, ...args: Args) => Value,
    ...args: Args
  ): Value {
    return selector(this.store.getState(), ...args);
  }

  async setOnline(isOnline: boolean) {
    this.services.networkMonitor.isOnline.setValue(isOnline);
    await waitUntilIdle();
  }

  /** Kills the app if it runs, and starts it. */
  async launchApp() {
    this.killApp();
    let isKilled = false;
    async function runUnlessKilled<Result>(
      operation: () => Promise<Result>,
    ): Promise<Result> {
      const result = isKilled ? undefined : await operation();
      return isKilled ? new Promise(() => {}) : result!;
    }

    const host = `${createUuid()}.test`;
    serversByHost.set(host, {
      handleRequest: request =>
        runUnlessKilled(() => this.sendRequest(request)),
      handleConnection: socket => this.api.handleConnection(socket),
    });
    const storage: KeyValueStorage = {
      getAllKeys: () =>
        runUnlessKilled(() => this.services.storage.getAllKeys()),
      getMany: keys =>
        runUnlessKilled(() => this.services.storage.getMany(keys)),
      setMany: entries =>
        runUnlessKilled(() => this.services.storage.setMany(entries)),
      removeMany: keys =>
        runUnlessKilled(() => this.services.storage.removeMany(keys)),
    };
    const services = {
      ...this.services,
      storage,
      config: {...this.services.config, apiUrl: `https://${host}`},
    };

    this.store = createAppStore(services);
    const stopApp = startApp(this.store, services);
    this.killApp = () => {
      isKilled = true;
      stopApp();
      serversByHost.delete(host);
    };
    await waitUntilIdle();
  }
}
