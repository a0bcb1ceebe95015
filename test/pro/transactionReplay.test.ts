import {PRODUCT_IDS} from '../../src/services/Billing';
import {selectIsPro} from '../../src/store/entitlement/selectors';
import {purchaseSubscription} from '../../src/store/pro/purchaseThunks';
import {REPLAY_RETRY_DELAY_MS} from '../../src/store/pro/startTransactionReplay';
import {signIn, signOut} from '../../src/store/session/thunks';
import {
  advanceTime,
  createSyncedDevice,
  setAppState,
  waitUntilIdle,
} from '../sync/support/fixtures';
import {
  acceptReceipts,
  addFinishedPurchase,
  addUnfinishedPurchase,
  countVerifications,
  rejectReceipts,
} from './billingSupport';

async function createContext() {
  const context = await createSyncedDevice();
  acceptReceipts(context);
  return {...context, services: context.device.services};
}

describe('finishing a transaction', () => {
  it('happens once the server has stored it', async () => {
    const {device, services} = await createContext();

    const outcome = await device.dispatch(
      purchaseSubscription(PRODUCT_IDS.year),
    );

    expect(outcome).toBe('unlocked');
    expect(await services.billing.getUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    [503, 'billing_platform_unavailable'],
    [409, 'purchase_owned_by_other_account'],
    [422, 'invalid_receipt'],
  ])('does not happen after the response %d %s', async (status, code) => {
    const {api, device, services} = await createContext();
    rejectReceipts({api}, status, code);

    await device.dispatch(purchaseSubscription(PRODUCT_IDS.year));

    expect(await services.billing.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('can fail without withholding Pro', async () => {
    const {device, services} = await createContext();
    jest
      .spyOn(services.billing, 'finishTransaction')
      .mockRejectedValue(new Error('Disconnected'));

    await device.dispatch(purchaseSubscription(PRODUCT_IDS.year));

    expect(device.selectState(selectIsPro)).toBe(true);
  });
});

describe('an unfinished transaction', () => {
  it('is delivered at launch', async () => {
    const {device, ...context} = await createContext();
    await addUnfinishedPurchase(context);

    await device.launchApp();

    expect(device.selectState(selectIsPro)).toBe(true);
  });

  it('is delivered at sign-in', async () => {
    const {device, ...context} = await createContext();
    await device.dispatch(signOut());
    await addUnfinishedPurchase(context);

    await device.dispatch(signIn(context.credentials));
    await waitUntilIdle();

    expect(device.selectState(selectIsPro)).toBe(true);
  });

  it('is delivered on reconnect', async () => {
    const {device, ...context} = await createContext();
    await device.setOnline(false);
    await addUnfinishedPurchase(context);

    await device.setOnline(true);

    expect(device.selectState(selectIsPro)).toBe(true);
  });

  it('is delivered on foreground', async () => {
    const {device, ...context} = await createContext();
    await setAppState('background');
    await addUnfinishedPurchase(context);

    await setAppState('active');

    expect(device.selectState(selectIsPro)).toBe(true);
  });

  it('is sent again after an outage', async () => {
    const {device, ...context} = await createContext();
    rejectReceipts(context);
    await addUnfinishedPurchase(context);
    await device.launchApp();
    acceptReceipts(context);

    await advanceTime(REPLAY_RETRY_DELAY_MS);

    expect(device.selectState(selectIsPro)).toBe(true);
  });

  it('is not sent again after a refusal', async () => {
    const {device, ...context} = await createContext();
    rejectReceipts(context, 409, 'purchase_owned_by_other_account');
    await addUnfinishedPurchase(context);
    await device.launchApp();

    await advanceTime(REPLAY_RETRY_DELAY_MS);

    expect(countVerifications(context.api)).toBe(1);
  });
});

describe('a finished transaction', () => {
  it('is verified again when a subscriber returns to the app', async () => {
    const {api, device} = await createContext();
    await device.dispatch(purchaseSubscription(PRODUCT_IDS.year));
    await setAppState('background');

    await setAppState('active');

    expect(countVerifications(api)).toBe(2);
  });

  it('is not claimed for a free user without a restore', async () => {
    const {device, ...context} = await createContext();
    await addFinishedPurchase(context);

    await device.launchApp();

    expect(countVerifications(context.api)).toBe(0);
  });
});
