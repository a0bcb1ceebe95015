import '@shopify/flash-list/jestSetup';
import {format} from 'node:util';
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

function ignoreLogMessage(level: 'warn' | 'error', prefix: string) {
  const writeLog = console[level];
  console[level] = (...values) => {
    if (!format(...values).startsWith(prefix)) {
      writeLog(...values);
    }
  };
}

// RNEUI reads this deprecated export on import. The app never renders it.
ignoreLogMessage('warn', 'ImageBackground is deprecated');
// The tab navigator sets internal state on a 32 ms timer after each transition.
ignoreLogMessage('error', 'An update to BottomTabView inside a test');
// FlashList sets internal state in an animation frame after each layout.
ignoreLogMessage('error', 'An update to ForwardRef(FlashList) inside a test');
ignoreLogMessage('error', 'An update to ViewHolderCollection inside a test');

setUpTests();
configure({asyncUtilTimeout: 15_000});
