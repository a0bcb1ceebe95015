import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock lacks the view commands that an Android ripple sends.
Object.assign(
  jest.requireMock(
    'react-native/Libraries/Components/View/ViewNativeComponent',
  ),
  {Commands: {hotspotUpdate: jest.fn(), setPressed: jest.fn()}},
);

setUpTests();
configure({asyncUtilTimeout: 15_000});
