import Clipboard from '@react-native-clipboard/clipboard';
import {Platform, Share} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getTimeZone, uses24HourClock} from 'react-native-localize';
import type {AppConfig} from '../services/AppConfig';
import type {Services} from '../services/Services';
import {billing} from './billing';
import {createCrashReporter} from './crashReporter';
import {DateTimeDialog} from './DateTimeDialog';
import {DateTimeSheet} from './DateTimeSheet';
import {files} from './files';
import {links} from './links';
import {createNetworkMonitor} from './networkMonitor';
import {createPushGateway} from './pushGateway';
import {createReminders} from './reminders';
import {createStorage} from './storage';
import {createTokenStore} from './tokenStore';

interface BuildSettings extends AppConfig {
  sentryDsn: string;
}

/** Registers process-wide handlers, so an entry point calls it once, while it loads. */
export function createNativeServices(settings: BuildSettings): Services {
  const crashReporter = createCrashReporter(settings.sentryDsn);
  const apiUrl = settings.apiUrl.replace(/\/$/, '');
  const storage = createStorage();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    billing,
    config: {
      apiUrl,
      privacyUrl: settings.privacyUrl,
      termsUrl: settings.termsUrl,
    },
    crashReporter,
    DateTimePicker: platform === 'ios' ? DateTimeSheet : DateTimeDialog,
    device: {platform, appVersion: getVersion(), getTimeZone, uses24HourClock},
    files,
    links,
    networkMonitor: createNetworkMonitor(apiUrl),
    pushGateway: createPushGateway(),
    reminders: createReminders(storage),
    storage,
    textSharing: {
      copyText: text => Clipboard.setString(text),
      async shareText(text) {
        await Share.share({message: text});
      },
    },
    tokenStore: createTokenStore(storage),
  };
}
