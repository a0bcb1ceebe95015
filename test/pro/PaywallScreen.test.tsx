import {act, screen, waitFor} from '@testing-library/react-native';
import {PRODUCT_IDS} from '../../src/services/Billing';
import {renderApp} from '../support/renderApp';
import {
  acceptReceipts,
  addFinishedPurchase,
  addUnfinishedPurchase,
  rejectReceipts,
  type SeedContext,
} from './billingSupport';

const TRIAL_LABEL = 'Start 7-day free trial';

function renderPaywall(
  seed: (context: SeedContext) => unknown = acceptReceipts,
) {
  return renderApp({initialRoute: 'Paywall', seed});
}

function findButton(name: string) {
  return screen.findByRole('button', {name});
}

describe('products', () => {
  it('preselects the yearly plan with its price and saving', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', {checked: true})).toHaveTextContent(
      /Yearly.*Save 37%.*\$29\.99 a year/,
    );
  });

  it('states the price after the trial of the selected plan', async () => {
    const {user} = await renderPaywall();

    await user.press(await screen.findByRole('radio', {name: /Monthly/}));

    expect(
      screen.getByText('Then $3.99 a month. Renews until you cancel.'),
    ).toBeVisible();
  });

  it('offers no trial to a user who is not eligible', async () => {
    await renderPaywall(addFinishedPurchase);

    expect(
      await screen.findByText('$29.99 a year. Renews until you cancel.'),
    ).toBeVisible();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  it('disables the purchase while products load', async () => {
    await renderPaywall(({services}) => {
      jest
        .spyOn(services.billing, 'getProducts')
        .mockReturnValue(new Promise(() => {}));
    });

    expect(
      screen.getByRole('progressbar', {name: 'Loading plans'}),
    ).toBeVisible();
    expect(await findButton('Subscribe')).toBeDisabled();
  });

  it('reloads products after the billing platform was unavailable', async () => {
    const {user, services} = await renderPaywall(context => {
      context.services.billing.isAvailable = false;
    });
    await screen.findByText(/The store is unavailable/);
    services.billing.isAvailable = true;

    await user.press(await findButton('Retry'));

    expect(await findButton(TRIAL_LABEL)).toBeEnabled();
  });

  it('disables purchase and restore while offline', async () => {
    await renderApp({initialRoute: 'Paywall', isOnline: false});

    expect(await findButton(TRIAL_LABEL)).toBeDisabled();
    expect(await findButton('Restore')).toBeDisabled();
    expect(screen.getByText(/Connect to subscribe or restore/)).toBeVisible();
  });

  it.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy', 'https://example.com/privacy'],
  ])('opens the %s page', async (name, expectedUrl) => {
    const {user, services} = await renderPaywall();

    await user.press(screen.getByRole('link', {name}));

    expect(services.links.openedUrl.getValue()).toBe(expectedUrl);
  });
});

describe('purchase', () => {
  it('binds the selected product to the user', async () => {
    const {user, services, account} = await renderPaywall();
    const purchaseProduct = jest.spyOn(services.billing, 'purchaseProduct');

    await user.press(await screen.findByRole('radio', {name: /Monthly/}));
    await user.press(await findButton(TRIAL_LABEL));

    expect(purchaseProduct).toHaveBeenCalledWith(
      PRODUCT_IDS.month,
      account.profile.id,
    );
  });

  it('asks for AI consent afterwards', async () => {
    const {user} = await renderPaywall();

    await user.press(await findButton(TRIAL_LABEL));

    expect(await screen.findByText('What is sent')).toBeVisible();
  });

  it('closes without asking a user who has consented before', async () => {
    const {user, navigation} = await renderApp({
      initialRoute: 'Paywall',
      profile: {hasAiConsent: true},
      seed: acceptReceipts,
    });

    await user.press(await findButton(TRIAL_LABEL));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Today'),
    );
  });

  it('shows no message after a cancellation', async () => {
    const {user, services} = await renderPaywall();
    services.billing.purchaseOutcome = 'cancelled';

    await user.press(await findButton(TRIAL_LABEL));

    expect(await findButton(TRIAL_LABEL)).not.toBeBusy();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure', async () => {
    const {user, services} = await renderPaywall();
    services.billing.purchaseOutcome = 'failed';

    await user.press(await findButton(TRIAL_LABEL));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /The purchase didn’t go through/,
    );
  });

  it('unlocks Pro when a pending purchase is approved', async () => {
    const {user, services} = await renderPaywall();
    services.billing.purchaseOutcome = 'pending';
    await user.press(await findButton(TRIAL_LABEL));
    await screen.findByText(/Waiting for approval/);

    await act(() => services.billing.approvePendingPurchases());

    expect(await screen.findByText('What is sent')).toBeVisible();
  });

  it('retries a failed verification without a second purchase', async () => {
    const {user, api, services} = await renderPaywall(context =>
      rejectReceipts(context),
    );
    const purchaseProduct = jest.spyOn(services.billing, 'purchaseProduct');
    await user.press(await findButton(TRIAL_LABEL));
    const retryButton = await findButton('Finish unlocking Pro');
    acceptReceipts({api});

    await user.press(retryButton);

    expect(await screen.findByText('What is sent')).toBeVisible();
    expect(purchaseProduct).toHaveBeenCalledTimes(1);
  });

  it('delivers an unfinished transaction in place of a second purchase', async () => {
    const app = await renderPaywall();
    const purchaseButton = await findButton(TRIAL_LABEL);
    await addUnfinishedPurchase(app);
    const purchaseProduct = jest.spyOn(app.services.billing, 'purchaseProduct');

    await app.user.press(purchaseButton);

    expect(await screen.findByText('What is sent')).toBeVisible();
    expect(purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('asks for AI consent afterwards', async () => {
    const app = await renderPaywall();
    await addFinishedPurchase(app);

    await app.user.press(await findButton('Restore'));

    expect(await screen.findByText('What is sent')).toBeVisible();
  });

  it('reports that there is nothing to restore', async () => {
    const {user} = await renderPaywall();

    await user.press(await findButton('Restore'));

    expect(await screen.findByText(/Nothing to restore/)).toBeVisible();
  });

  it.each([
    [409, 'purchase_owned_by_other_account', /belongs to another account/],
    [422, 'invalid_receipt', /couldn’t verify this purchase/],
  ])('explains the response %d %s', async (status, code, expectedText) => {
    const app = await renderPaywall(context =>
      rejectReceipts(context, status, code),
    );
    await addFinishedPurchase(app);

    await app.user.press(await findButton('Restore'));

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});
