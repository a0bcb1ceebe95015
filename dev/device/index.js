// The entry point of debug builds on a device: FakeBilling, with every other service native.
import 'react-native-get-random-values';
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createNativeServices} from '../../src/native/createNativeServices';
import {FakeBilling} from '../FakeBilling';

// The dev API runs on the computer that serves this bundle.
const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:8000`;

const nativeServices = createNativeServices({
  apiUrl,
  privacyUrl: 'https://example.com/privacy',
  sentryDsn: '',
  termsUrl: 'https://example.com/terms',
});
const services = {
  ...nativeServices,
  billing: new FakeBilling({apiUrl, storage: nativeServices.storage}),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
