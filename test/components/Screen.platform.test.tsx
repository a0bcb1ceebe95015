import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, StatusBar} from 'react-native';
import {renderApp} from '../support/renderApp';

const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvents(transition: 'Show' | 'Hide') {
  const event = {endCoordinates: {height: KEYBOARD_HEIGHT}};
  act(() => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    }
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
}

afterEach(() => emitKeyboardEvents('Hide'));

it('keeps an editor above the keyboard', async () => {
  await renderApp({initialRoute: 'BookEditor'});

  emitKeyboardEvents('Show');

  expect(screen.getByTestId('screen')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT,
  });
});

it('pads a screen that mounts while the keyboard is open', async () => {
  emitKeyboardEvents('Show');

  await renderApp({initialRoute: 'BookEditor'});

  expect(screen.getByTestId('screen')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT,
  });
});

it('removes the padding when the keyboard closes', async () => {
  await renderApp({initialRoute: 'BookEditor'});
  emitKeyboardEvents('Show');

  emitKeyboardEvents('Hide');

  expect(screen.getByTestId('screen')).toHaveStyle({paddingBottom: 0});
});

it('uses light status bar text on the blue header', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
