import {Platform} from 'react-native';
import {billing} from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';
import {PRODUCT_IDS} from '../../src/services/Billing';

jest.mock('../../src/native/specs/NativeBilling', () => ({
  finishTransaction: jest.fn(),
  getActiveTransactions: jest.fn(),
  getOffers: jest.fn(),
  onTransaction: jest.fn(),
  purchaseOffer: jest.fn(),
  syncTransactions: jest.fn(),
}));

const USER_ID = '0b0e7a52-6c0d-4f0e-9d53-1f6f1c1b7a10';
const MONTHLY_PLAN = {
  productId: PRODUCT_IDS.month,
  offerToken: 'monthly',
  pricingPhases: [
    {displayPrice: '3,99 €', priceMicros: 3_990_000, period: 'P1M'},
  ],
};
const YEARLY_PLAN = {
  productId: PRODUCT_IDS.year,
  offerToken: 'yearly',
  pricingPhases: [
    {displayPrice: '29,99 €', priceMicros: 29_990_000, period: 'P1Y'},
  ],
};
const PLATFORM_TRANSACTION = {
  transactionId: '1',
  productId: PRODUCT_IDS.year,
  receipt: 'receipt',
};
const EXPECTED_TRANSACTION = {
  ...PLATFORM_TRANSACTION,
  billingPlatform: Platform.select({ios: 'app_store', android: 'play_store'}),
};

function addYearlyOffer(firstPhase) {
  const offer = {
    ...YEARLY_PLAN,
    offerToken: 'introductory',
    pricingPhases: [firstPhase, ...YEARLY_PLAN.pricingPhases],
  };
  NativeBilling.getOffers.mockResolvedValue([offer, YEARLY_PLAN, MONTHLY_PLAN]);
}

beforeEach(() => {
  jest.resetAllMocks();
  NativeBilling.getOffers.mockResolvedValue([YEARLY_PLAN, MONTHLY_PLAN]);
  NativeBilling.getActiveTransactions.mockResolvedValue([]);
  NativeBilling.purchaseOffer.mockResolvedValue({
    status: 'purchased',
    transaction: PLATFORM_TRANSACTION,
  });
});

it('lists each product with its localized recurring price', async () => {
  addYearlyOffer({priceMicros: 0, period: 'P1W'});

  expect(await billing.getProducts()).toMatchObject([
    {period: 'month', displayPrice: '3,99 €', priceMicros: 3_990_000},
    {period: 'year', displayPrice: '29,99 €', priceMicros: 29_990_000},
  ]);
});

it.each([
  ['P3D', 3],
  ['P1W', 7],
  ['P4W2D', 30],
  ['P1M', 30],
])('reads a free phase of %s as %i trial days', async (period, trialDays) => {
  addYearlyOffer({priceMicros: 0, period});

  expect(await billing.getProducts()).toMatchObject([
    {trialDays: null},
    {trialDays},
  ]);
});

it('rejects when a product is missing from the billing platform', async () => {
  NativeBilling.getOffers.mockResolvedValue([MONTHLY_PLAN]);

  await expect(billing.getProducts()).rejects.toThrow(PRODUCT_IDS.year);
});

it.each([
  ['a trial rather than the base plan', 0, 'introductory'],
  [
    'the base plan rather than a discount that the paywall does not show',
    990_000,
    'yearly',
  ],
])('purchases %s', async (_description, priceMicros, expectedOfferToken) => {
  addYearlyOffer({priceMicros, period: 'P1W'});

  await billing.purchaseProduct(PRODUCT_IDS.year, USER_ID);

  expect(NativeBilling.purchaseOffer).toHaveBeenCalledWith(
    PRODUCT_IDS.year,
    expectedOfferToken,
    USER_ID,
  );
});

it('returns the transaction of a purchase', async () => {
  const result = await billing.purchaseProduct(PRODUCT_IDS.year, USER_ID);

  expect(result).toEqual({
    status: 'purchased',
    transaction: EXPECTED_TRANSACTION,
  });
});

it('leaves a purchase unfinished', async () => {
  await billing.purchaseProduct(PRODUCT_IDS.year, USER_ID);

  expect(NativeBilling.finishTransaction).not.toHaveBeenCalled();
});

it.each(['pending', 'cancelled'])('reports a %s purchase', async status => {
  NativeBilling.purchaseOffer.mockResolvedValue({status, transaction: null});

  expect(await billing.purchaseProduct(PRODUCT_IDS.year, USER_ID)).toEqual({
    status,
  });
});

it('returns the existing transaction for a product that is already owned', async () => {
  NativeBilling.purchaseOffer.mockResolvedValue({
    status: 'already_owned',
    transaction: null,
  });
  NativeBilling.getActiveTransactions.mockResolvedValue([PLATFORM_TRANSACTION]);

  const result = await billing.purchaseProduct(PRODUCT_IDS.year, USER_ID);

  expect(result).toEqual({
    status: 'purchased',
    transaction: EXPECTED_TRANSACTION,
  });
});

it('restores a transaction that appears after synchronization', async () => {
  NativeBilling.syncTransactions.mockImplementation(async () => {
    NativeBilling.getActiveTransactions.mockResolvedValue([
      PLATFORM_TRANSACTION,
    ]);
  });

  expect(await billing.restorePurchases()).toEqual([EXPECTED_TRANSACTION]);
});

it('reads the current entitlement without the synchronization prompt', async () => {
  await billing.getCurrentEntitlement();

  expect(NativeBilling.syncTransactions).not.toHaveBeenCalled();
});

it('reports a transaction that completes later', () => {
  const listener = jest.fn();
  billing.addTransactionListener(listener);
  const [emitTransaction] = NativeBilling.onTransaction.mock.lastCall;

  emitTransaction(PLATFORM_TRANSACTION);

  expect(listener).toHaveBeenCalledWith(EXPECTED_TRANSACTION);
});
