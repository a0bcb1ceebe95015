import {Platform} from 'react-native';
import {FakeBilling} from '../../dev/FakeBilling';
import {FakeLinks} from '../../dev/fakes/FakeLinks';
import {FakeNetworkMonitor} from '../../dev/fakes/FakeNetworkMonitor';
import {FakePushGateway} from '../../dev/fakes/FakePushGateway';
import {FakeReminders} from '../../dev/fakes/FakeReminders';
import {FakeTokenStore} from '../../dev/fakes/FakeTokenStore';
import type {Services} from '../../src/services/Services';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {FakeStorage} from './FakeStorage';

function createDefaultServices(apiUrl: string) {
  return {
    billing: new FakeBilling({apiUrl, storage: new FakeStorage()}),
    config: {
      apiUrl,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    crashReporter: {reportError: jest.fn()},
    DateTimePicker: FakeDateTimePicker,
    device: {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      appVersion: '1.0.0',
      getTimeZone: jest.fn(() => 'UTC'),
      uses24HourClock: jest.fn(() => true),
    },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      saveFile: jest.fn().mockResolvedValue(true),
    },
    links: new FakeLinks(),
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    reminders: new FakeReminders(),
    storage: new FakeStorage(),
    textSharing: {
      copyText: jest.fn(),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    tokenStore: new FakeTokenStore(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(
  apiUrl: string,
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {...createDefaultServices(apiUrl), ...overrides};
}
