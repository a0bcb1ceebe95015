import type {
  PushGateway,
  PushRegistration,
} from '../../src/services/PushGateway';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {createObservableValue} from './ObservableValue';

export class FakePushGateway implements PushGateway {
  /** Null acts as a device that cannot receive pushes. */
  readonly pushToken = createObservableValue<string | null>('fake-push-token');
  isRegistered = false;

  async registerDevice(): Promise<PushRegistration | null> {
    const pushToken = this.pushToken.getValue();
    this.isRegistered = pushToken !== null;
    return pushToken === null ? null : {pushToken, pushEnvironment: 'sandbox'};
  }

  async unregisterDevice(): Promise<void> {
    this.isRegistered = false;
  }

  addRegistrationListener(
    listener: (registration: PushRegistration) => void,
  ): Unsubscribe {
    return this.pushToken.addListener(pushToken => {
      if (pushToken !== null) {
        listener({pushToken, pushEnvironment: 'sandbox'});
      }
    });
  }
}
