import {createPushGateway} from '../../src/native/pushGateway';
import NativePush from '../../src/native/specs/NativePush';

jest.mock('../../src/native/specs/NativePush', () => ({
  onRegistration: jest.fn(),
  requestRegistration: jest.fn(),
}));

const listener = jest.fn();
let pushGateway;

function emitToken(token, isSandbox = false) {
  const [emitRegistration] = NativePush.onRegistration.mock.lastCall;
  emitRegistration({token, isSandbox});
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  NativePush.requestRegistration.mockResolvedValue(true);
  pushGateway = createPushGateway();
  pushGateway.addRegistrationListener(listener);
});

it.each([
  ['sandbox', true],
  ['production', false],
])('resolves to a %s token', async (pushEnvironment, isSandbox) => {
  const registration = pushGateway.registerDevice();

  emitToken('a1b2', isSandbox);

  expect(await registration).toEqual({pushToken: 'a1b2', pushEnvironment});
});

it('resolves to null at once in a build without FCM configuration', async () => {
  NativePush.requestRegistration.mockResolvedValue(false);

  expect(await pushGateway.registerDevice()).toBeNull();
});

it('resolves to null when no token arrives before the timeout', async () => {
  const registration = pushGateway.registerDevice();

  jest.runAllTimers();

  expect(await registration).toBeNull();
});

it('reports a token that arrives after the timeout to listeners', () => {
  pushGateway.registerDevice();
  jest.runAllTimers();

  emitToken('a1b2');

  expect(listener).toHaveBeenCalledWith({
    pushToken: 'a1b2',
    pushEnvironment: 'production',
  });
});

it('does not report a requested token to listeners', () => {
  pushGateway.registerDevice();

  emitToken('a1b2');

  expect(listener).not.toHaveBeenCalled();
});
