import {screen, userEvent} from '@testing-library/react-native';
import {RESET_CODE} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';

const EMAIL = 'reader@example.com';

function renderResetScreen() {
  return renderApp({
    email: EMAIL,
    isSignedIn: false,
    initialRoute: 'PasswordReset',
    params: {email: EMAIL},
  });
}

async function requestCode() {
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

async function confirmReset(code: string) {
  await userEvent.paste(await screen.findByLabelText('Code'), code);
  await userEvent.paste(screen.getByLabelText('New password'), 'new-password');
  await userEvent.press(screen.getByRole('button', {name: 'Save and sign in'}));
}

it('starts with the address typed on the sign-in screen', async () => {
  const {user} = await renderApp({isSignedIn: false});
  await user.paste(screen.getByLabelText('E-mail'), EMAIL);

  await user.press(screen.getByRole('button', {name: 'Forgot password?'}));
  await requestCode();

  expect(
    await screen.findByText(
      `If ${EMAIL} has an account, a code is on its way.`,
    ),
  ).toBeVisible();
});

it.each([RESET_CODE, ` ${RESET_CODE}.`])(
  'changes the password with the code %j',
  async code => {
    const {account} = await renderResetScreen();
    await requestCode();

    await confirmReset(code);

    await screen.findByRole('heading', {name: 'Add your first book'});
    expect(account.password).toBe('new-password');
  },
);

it.each([
  ['12', 'Enter the 6 digits from the e-mail.'],
  ['000000', 'That code is wrong or has expired.'],
])('refuses the code %s', async (code, expectedMessage) => {
  await renderResetScreen();
  await requestCode();

  await confirmReset(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requests another code', async () => {
  const {user, api} = await renderResetScreen();
  await requestCode();

  await user.press(
    await screen.findByRole('button', {name: 'Send a new code'}),
  );

  await screen.findByText('A new code is on its way');
  expect(
    api.requests.filter(({path}) => path === '/auth/password-reset'),
  ).toHaveLength(2);
});

it('does not ask for a code when the request fails', async () => {
  const {api} = await renderResetScreen();
  api.isReachable = false;

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "Can't reach the server",
  );
  expect(screen.queryByLabelText('Code')).toBeNull();
});
