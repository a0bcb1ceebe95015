import type {Unsubscribe} from './Unsubscribe';

export interface PushRegistration {
  pushToken: string;
  /** APNs environment of the token. Always `production` on Android. */
  pushEnvironment: 'production' | 'sandbox';
}

export interface PushGateway {
  /** Resolves to null if this device or build cannot receive pushes. */
  registerDevice(): Promise<PushRegistration | null>;
  unregisterDevice(): Promise<void>;
  addRegistrationListener(
    listener: (registration: PushRegistration) => void,
  ): Unsubscribe;
}
