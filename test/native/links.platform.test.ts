import {emitNotifeeEvent} from './fakeNotifeeModule';
import {EventType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {links} from '../../src/native/links';
import NativePush from '../../src/native/specs/NativePush';
import {TODAY_URL} from '../../src/services/Links';

jest.mock('../../src/native/specs/NativePush', () => ({
  onPushTap: jest.fn(() => ({remove: jest.fn()})),
}));

const NEW_TIP_URL = 'dawnleaf://tips/new?text=Start%20small';
const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  listener.mockClear();
  unsubscribe = links.addUrlListener(listener);
});

afterEach(() => unsubscribe());

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(NEW_TIP_URL);

  expect(await links.getInitialUrl()).toBe(NEW_TIP_URL);
});

it('reports a URL opened while the app runs', () => {
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({url: NEW_TIP_URL});

  expect(listener).toHaveBeenCalledWith(NEW_TIP_URL);
});

it('reports a push tap as the Today URL', () => {
  const [emitPushTap] = NativePush.onPushTap.mock.lastCall;

  emitPushTap();

  expect(listener).toHaveBeenCalledWith(TODAY_URL);
});

it('reports a Notifee press only on iOS, because Android also delivers it as a link', () => {
  emitNotifeeEvent({type: EventType.PRESS, detail: {}});

  expect(listener.mock.calls).toEqual(
    Platform.select({ios: [[TODAY_URL]], android: []}),
  );
});

it('ignores the delivery of a reminder', () => {
  emitNotifeeEvent({type: EventType.DELIVERED, detail: {}});

  expect(listener).not.toHaveBeenCalled();
});
