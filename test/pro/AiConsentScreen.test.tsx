import {screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

function renderConsent({isOnline = true} = {}) {
  return renderApp({
    plan: 'pro',
    profile: {hasAiConsent: false},
    initialRoute: 'AiConsent',
    isOnline,
  });
}

it('stores the consent on the server and closes', async () => {
  const {user, account, navigation} = await renderConsent();

  await user.press(screen.getByRole('button', {name: 'Allow'}));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Today'));
  expect(account.profile.hasAiConsent).toBe(true);
});

it('closes without consent on Not now', async () => {
  const {user, account, navigation} = await renderConsent();

  await user.press(screen.getByRole('button', {name: 'Not now'}));

  expect(navigation.getCurrentRoute()?.name).toBe('Today');
  expect(account.profile.hasAiConsent).toBe(false);
});

it('shows an error when the consent cannot be stored', async () => {
  const {user, api} = await renderConsent();
  api.isReachable = false;

  await user.press(screen.getByRole('button', {name: 'Allow'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "Can't reach the server",
  );
});

it('disables Allow while offline', async () => {
  await renderConsent({isOnline: false});

  expect(screen.getByRole('button', {name: 'Allow'})).toBeDisabled();
});
