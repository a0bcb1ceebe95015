import {act, screen, userEvent} from '@testing-library/react-native';
import {syncNow} from '../../src/store/sync/thunks';
import {createErrorResponse} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';

async function submitCredentials(
  action: 'Sign in' | 'Create account',
  email: string,
  password: string,
) {
  await userEvent.press(screen.getByRole('tab', {name: action}));
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', {name: action}));
}

describe('sign-in', () => {
  it('opens Today for an account with a complete profile', async () => {
    const {account} = await renderApp({isSignedIn: false});

    await submitCredentials(
      'Sign in',
      ` ${account.profile.email} `,
      account.password,
    );

    expect(
      await screen.findByRole('heading', {name: 'Add your first book'}),
    ).toBeVisible();
  });

  it('shows an error for a wrong password', async () => {
    const {account} = await renderApp({isSignedIn: false});

    await submitCredentials('Sign in', account.profile.email, 'wrong');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That e-mail and password don’t match.',
    );
  });

  it('shows the attempt limit', async () => {
    const {api, account} = await renderApp({isSignedIn: false});
    api.addHandler('POST', '/auth/signin', () =>
      createErrorResponse(429, 'too_many_attempts'),
    );

    await submitCredentials('Sign in', account.profile.email, account.password);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Too many attempts/,
    );
  });

  it('signs in on Retry after the server was unreachable', async () => {
    const {user, api, account} = await renderApp({isSignedIn: false});
    api.isReachable = false;
    await submitCredentials('Sign in', account.profile.email, account.password);
    await screen.findByText("Can't reach the server");
    api.isReachable = true;

    await user.press(screen.getByRole('button', {name: 'Retry'}));

    expect(
      await screen.findByRole('heading', {name: 'Add your first book'}),
    ).toBeVisible();
  });

  it('fills in the e-mail address of an expired session', async () => {
    const {api, account, store} = await renderApp();
    api.accessTokens.clear();
    api.refreshTokens.clear();

    await act(() => store.dispatch(syncNow()));

    expect(await screen.findByText(/Please sign in again/)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      account.profile.email,
    );
  });

  it('unmasks the password on request', async () => {
    const {user} = await renderApp({isSignedIn: false});

    await user.press(screen.getByRole('button', {name: 'Show password'}));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('sign-up', () => {
  it('opens onboarding', async () => {
    await renderApp({isSignedIn: false});

    await submitCredentials(
      'Create account',
      'new@example.com',
      'long-password',
    );

    expect(await screen.findByText('A little about you')).toBeVisible();
  });

  it('shows an error for an address that has an account', async () => {
    const {account} = await renderApp({isSignedIn: false});

    await submitCredentials(
      'Create account',
      account.profile.email,
      'long-password',
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /already an account/,
    );
  });

  it.each([
    ['', 'long-password', 'Enter your e-mail address.'],
    ['reader', 'long-password', 'Enter an address like name@example.com.'],
    ['new@example.com', 'short', 'Use at least 8 characters.'],
    ['new@example.com', 'x'.repeat(129), 'Use at most 128 characters.'],
  ])(
    'refuses invalid credentials without a request (case %#)',
    async (email, password, expectedMessage) => {
      const {api} = await renderApp({isSignedIn: false});

      await submitCredentials('Create account', email, password);

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
      expect(api.requests).toEqual([]);
    },
  );

  it('links to the privacy policy', async () => {
    const {user, services} = await renderApp({isSignedIn: false});
    await user.press(screen.getByRole('tab', {name: 'Create account'}));

    await user.press(screen.getByRole('link', {name: 'Privacy Policy'}));

    expect(services.links.openedUrl.getValue()).toBe(
      services.config.privacyUrl,
    );
  });
});
