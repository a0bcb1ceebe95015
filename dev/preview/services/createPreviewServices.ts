import {version} from '../../../package.json';
import type {Services} from '../../../src/services/Services';
import {FakeBilling} from '../../FakeBilling';
import {FakeLinks} from '../../fakes/FakeLinks';
import {FakePushGateway} from '../../fakes/FakePushGateway';
import {FakeReminders} from '../../fakes/FakeReminders';
import {FakeTokenStore} from '../../fakes/FakeTokenStore';
import {API_PATH} from '../apiProxy.mts';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserFiles} from './browserFiles';
import {BrowserNetworkMonitor} from './BrowserNetworkMonitor';
import {createIndexedDbStorage} from './indexedDbStorage';
import {persistValue} from './persistValue';

function createReminders(): FakeReminders {
  const reminders = new FakeReminders();
  persistValue('notificationPermission', reminders.permission);
  persistValue('scheduledReminder', reminders.scheduledReminder);
  // On a device the permission changes outside the app, which then returns to the foreground.
  reminders.permission.addListener(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  return reminders;
}

function createPushGateway(): FakePushGateway {
  const pushGateway = new FakePushGateway();
  pushGateway.pushToken.setValue(crypto.randomUUID().replaceAll('-', ''));
  persistValue('pushToken', pushGateway.pushToken);
  return pushGateway;
}

function createTokenStore(): FakeTokenStore {
  const tokenStore = new FakeTokenStore();
  persistValue('tokens', tokenStore.tokens);
  return tokenStore;
}

export function createPreviewServices(initialUrl: string | null) {
  const apiUrl = window.location.origin + API_PATH;

  return {
    billing: new FakeBilling({
      apiUrl,
      storage: createIndexedDbStorage('billing-platform'),
    }),
    config: {
      apiUrl,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    crashReporter: {reportError: error => window.reportError(error)},
    DateTimePicker: BrowserDateTimePicker,
    device: {
      platform: 'ios',
      appVersion: version,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => true,
    },
    files: browserFiles,
    links: new FakeLinks(initialUrl),
    networkMonitor: new BrowserNetworkMonitor(),
    pushGateway: createPushGateway(),
    reminders: createReminders(),
    storage: createIndexedDbStorage('app'),
    textSharing: {
      copyText: text => navigator.clipboard.writeText(text),
      // Desktop browsers have no share sheet.
      shareText: text => navigator.clipboard.writeText(text),
    },
    tokenStore: createTokenStore(),
  } satisfies Services;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** Set by app.html for the dev panel and the end-to-end tests. */
    previewServices: PreviewServices;
  }
}
