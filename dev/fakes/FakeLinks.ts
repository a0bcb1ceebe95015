import type {Links} from '../../src/services/Links';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {createObservableValue} from './ObservableValue';

export class FakeLinks implements Links {
  /** The last URL that the app asked the system to open. */
  readonly openedUrl = createObservableValue<string | null>(null);
  private readonly incomingUrl = createObservableValue('');

  constructor(private readonly initialUrl: string | null = null) {}

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  addUrlListener(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrl.addListener(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrl.setValue(url);
  }

  /** Delivers `url` to the running app, as a link or a notification tap does. */
  emitUrl(url: string): void {
    this.incomingUrl.setValue(url);
  }
}
