import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StatusBar,
} from 'react-native';
import {renderApp} from '../support/renderApp';

// The frame height of react-native-safe-area-context's mock.
const WINDOW_HEIGHT = 640;
const KEYBOARD_HEIGHT = 300;

it.each([
  ['a full-screen header', 56],
  ['the header of an inset modal', 125],
])('pads a screen under %s by the keyboard height', async (_, screenTop) => {
  await renderApp({isSignedIn: false});
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = {x: 0, y: 0, width: 320, height: WINDOW_HEIGHT - screenTop};
  await act(async () =>
    fireEvent(view, 'layout', {persist: jest.fn(), nativeEvent: {layout}}),
  );

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {
        endCoordinates: {
          screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT,
          height: KEYBOARD_HEIGHT,
        },
      },
    ),
  );

  expect(view).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
});

it('uses light status bar text on the blue header', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
