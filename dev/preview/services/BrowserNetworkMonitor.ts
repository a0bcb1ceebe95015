import {FakeNetworkMonitor} from '../../fakes/FakeNetworkMonitor';
import {createObservableValue} from '../../fakes/ObservableValue';
import {AIRPLANE_MODE_COOKIE, CLOSE_SOCKETS_PATH} from '../apiProxy.mts';

/** Offline while the browser is offline or airplane mode is on. */
export class BrowserNetworkMonitor extends FakeNetworkMonitor {
  readonly isAirplaneModeOn = createObservableValue(
    document.cookie.includes(AIRPLANE_MODE_COOKIE),
  );

  constructor() {
    super();
    window.addEventListener('online', () => this.updateConnectivity());
    window.addEventListener('offline', () => this.updateConnectivity());
    this.updateConnectivity();
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    document.cookie = `${AIRPLANE_MODE_COOKIE}; path=/${
      isOn ? '' : '; max-age=0'
    }`;
    this.isAirplaneModeOn.setValue(isOn);
    this.updateConnectivity();
    if (isOn) {
      await fetch(CLOSE_SOCKETS_PATH, {method: 'POST'});
    }
  }

  private updateConnectivity(): void {
    this.isOnline.setValue(
      navigator.onLine && !this.isAirplaneModeOn.getValue(),
    );
  }
}
