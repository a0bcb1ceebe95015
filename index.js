// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/createNativeServices';
import NativeAppConfig from './src/native/specs/NativeAppConfig';

const services = createNativeServices(NativeAppConfig.getBuildSettings());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
