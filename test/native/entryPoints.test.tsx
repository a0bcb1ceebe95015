import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import App from '../../App';
import {FakeBilling} from '../../dev/FakeBilling';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../../App', () => () => null);
jest.mock('../../src/native/specs/NativeAppConfig', () => ({
  getBuildSettings: () => ({apiUrl: 'https://api.example.com'}),
}));
jest.mock('../../src/native/createNativeServices', () => ({
  createNativeServices: config => ({config, billing: 'native billing'}),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function loadEntryServices(entryPath) {
  require(entryPath);
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  return screen.UNSAFE_getByType(App).props.services;
}

it('gives a release build native billing and the configured API', () => {
  expect(loadEntryServices('../../index')).toMatchObject({
    billing: 'native billing',
    config: {apiUrl: 'https://api.example.com'},
  });
});

it("gives a debug build FakeBilling and the API on Metro's host", () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://10.0.2.2:8081/dev/device/index.bundle',
  });

  expect(loadEntryServices('../../dev/device')).toMatchObject({
    billing: expect.any(FakeBilling),
    config: {apiUrl: 'http://10.0.2.2:8000'},
  });
});
