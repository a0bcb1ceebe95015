import type {NetworkMonitor} from '../../src/services/NetworkMonitor';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {createObservableValue} from './ObservableValue';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly isOnline = createObservableValue(true);

  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline.getValue());
    return this.isOnline.addListener(listener);
  }
}
