import type {ComponentType} from 'react';
import type {AppConfig} from './AppConfig';
import type {Billing} from './Billing';
import type {CrashReporter} from './CrashReporter';
import type {DateTimePickerProps} from './DateTimePicker';
import type {Device} from './Device';
import type {Files} from './Files';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Links} from './Links';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PushGateway} from './PushGateway';
import type {Reminders} from './Reminders';
import type {TextSharing} from './TextSharing';
import type {TokenStore} from './TokenStore';

/** Everything that depends on the device. An entry point builds it and passes it to `App`. */
export interface Services {
  billing: Billing;
  config: AppConfig;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: Device;
  files: Files;
  links: Links;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  reminders: Reminders;
  storage: KeyValueStorage;
  textSharing: TextSharing;
  tokenStore: TokenStore;
}
