import {screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

async function answerConfirmation(buttonName: 'Delete for good' | 'Cancel') {
  await userEvent.press(
    screen.getByRole('button', {name: 'Delete my account'}),
  );
  await userEvent.press(screen.getByRole('button', {name: buttonName}));
}

it('says that the store subscription is not cancelled', async () => {
  await renderApp({initialRoute: 'DeleteAccount'});

  expect(screen.getByText('This doesn’t cancel a subscription.')).toBeVisible();
});

it('offers an export first', async () => {
  const {user, navigation} = await renderApp({
    initialRoute: 'DeleteAccount',
    seed: ({account}) => account.addBook(),
  });

  await user.press(
    screen.getByRole('button', {name: 'Export my library first'}),
  );

  expect(navigation.getCurrentRoute()?.name).toBe('Export');
});

it('deletes the account after confirmation', async () => {
  const {api, account} = await renderApp({initialRoute: 'DeleteAccount'});

  await answerConfirmation('Delete for good');

  await screen.findByRole('button', {name: 'Sign in'});
  expect(api.accounts.has(account)).toBe(false);
});

it('keeps the account when the confirmation is cancelled', async () => {
  const {api, account} = await renderApp({initialRoute: 'DeleteAccount'});

  await answerConfirmation('Cancel');

  expect(api.accounts.has(account)).toBe(true);
});

it('stays signed in when the request fails', async () => {
  const {api, services} = await renderApp({initialRoute: 'DeleteAccount'});
  api.isReachable = false;

  await answerConfirmation('Delete for good');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "Can't reach the server",
  );
  expect(services.tokenStore.tokens.getValue()).not.toBeNull();
});

it('disables deletion while offline', async () => {
  await renderApp({initialRoute: 'DeleteAccount', isOnline: false});

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});
