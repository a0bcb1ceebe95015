import type {PushGateway, PushRegistration} from '../services/PushGateway';
import NativePush, {type PlatformRegistration} from './specs/NativePush';

// Without a network, APNs reports neither a token nor a failure.
const REGISTRATION_TIMEOUT_MS = 10_000;

export function createPushGateway(): PushGateway {
  const listeners = new Set<(registration: PushRegistration) => void>();
  const pendingRequests = new Set<
    (registration: PushRegistration | null) => void
  >();

  NativePush.onRegistration(platformRegistration => {
    // A listener may call registerDevice, so it must not receive that call's own token.
    const recipients = pendingRequests.size > 0 ? pendingRequests : listeners;
    recipients.forEach(recipient =>
      recipient(toRegistration(platformRegistration)),
    );
  });

  return {
    registerDevice: () =>
      new Promise(resolve => {
        const timeout = setTimeout(
          () => settleRequest(null),
          REGISTRATION_TIMEOUT_MS,
        );
        function settleRequest(registration: PushRegistration | null): void {
          clearTimeout(timeout);
          pendingRequests.delete(settleRequest);
          resolve(registration);
        }

        pendingRequests.add(settleRequest);
        NativePush.requestRegistration().then(isAvailable => {
          if (!isAvailable) {
            settleRequest(null);
          }
        });
      }),

    unregisterDevice: () => NativePush.unregisterDevice(),

    addRegistrationListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function toRegistration({
  token,
  isSandbox,
}: PlatformRegistration): PushRegistration {
  return {
    pushToken: token,
    pushEnvironment: isSandbox ? 'sandbox' : 'production',
  };
}
