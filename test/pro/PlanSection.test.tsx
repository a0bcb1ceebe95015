import {screen, waitFor} from '@testing-library/react-native';
import type {Entitlement} from '../../src/api/models';
import {createEntitlement} from '../support/api/FakeApi';
import {renderApp} from '../support/renderApp';
import {acceptReceipts, addFinishedPurchase} from './billingSupport';

function renderProSettings(fields: Partial<Entitlement> = {}) {
  return renderApp({
    plan: 'pro',
    initialRoute: 'Settings',
    seed: ({account}) => {
      account.entitlement = createEntitlement('pro', {
        expiresAt: new Date(2099, 2, 15, 12).toISOString(),
        ...fields,
      });
    },
  });
}

it('opens the paywall from Upgrade', async () => {
  const {user} = await renderApp({initialRoute: 'Settings'});

  await user.press(screen.getByRole('button', {name: 'Upgrade'}));

  expect(await screen.findByRole('radio', {name: /Yearly/})).toBeVisible();
});

it.each([
  ['Free trial ends 15 March 2099', {inTrial: true}],
  ['Renews 15 March 2099', {willRenew: true}],
  ['Ends 15 March 2099', {willRenew: false}],
])('shows "%s"', async (expectedText, fields) => {
  await renderProSettings(fields);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('asks for AI consent after a restore', async () => {
  const app = await renderApp({initialRoute: 'Settings', seed: acceptReceipts});
  await addFinishedPurchase(app);

  await app.user.press(screen.getByRole('button', {name: 'Restore purchases'}));

  expect(await screen.findByText('What is sent')).toBeVisible();
});

it('reports that there is nothing to restore', async () => {
  const {user} = await renderApp({initialRoute: 'Settings'});

  await user.press(screen.getByRole('button', {name: 'Restore purchases'}));

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

it('disables restore while offline', async () => {
  await renderApp({initialRoute: 'Settings', isOnline: false});

  expect(
    screen.getByRole('button', {name: /Restore purchases/}),
  ).toBeDisabled();
});

it('withdraws AI consent on the server', async () => {
  const {user, account} = await renderProSettings();

  await user.press(screen.getByRole('switch', {name: 'AI features'}));

  await waitFor(() => expect(account.profile.hasAiConsent).toBe(false));
});

it('shows the disclosure before granting AI consent', async () => {
  const {user, account} = await renderApp({
    plan: 'pro',
    profile: {hasAiConsent: false},
    initialRoute: 'Settings',
  });

  await user.press(screen.getByRole('switch', {name: 'AI features'}));

  expect(await screen.findByText('What is never sent')).toBeVisible();
  expect(account.profile.hasAiConsent).toBe(false);
});
