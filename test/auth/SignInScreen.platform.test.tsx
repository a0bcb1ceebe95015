import {act, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, ScrollView} from 'react-native';
import {renderApp} from '../support/renderApp';

async function showKeyboard() {
  const eventName =
    Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = {screenX: 0, screenY: 340, width: 320, height: 300};
  await act(async () => DeviceEventEmitter.emit(eventName, {endCoordinates}));
}

it('moves the submit button out of the scrolling content while the keyboard is visible', async () => {
  await renderApp({isSignedIn: false});

  await showKeyboard();

  const content = within(screen.UNSAFE_getByType(ScrollView));
  expect(content.queryByRole('button', {name: 'Sign in'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

it('submits with the return key of the password field', async () => {
  const {user, account} = await renderApp({isSignedIn: false});
  await user.paste(screen.getByLabelText('E-mail'), account.profile.email);

  await user.type(screen.getByLabelText('Password'), account.password, {
    submitEditing: true,
  });

  expect(
    await screen.findByRole('heading', {name: 'Add your first book'}),
  ).toBeVisible();
});

it.each([
  ['Sign in', 'current-password'],
  ['Create account', 'new-password'],
])(
  'requests autofill on the %s tab as %s',
  async (tabName, expectedAutoComplete) => {
    const {user} = await renderApp({isSignedIn: false});

    await user.press(screen.getByRole('tab', {name: tabName}));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'autoComplete',
      expectedAutoComplete,
    );
  },
);
