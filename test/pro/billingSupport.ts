import {PRODUCT_IDS} from '../../src/services/Billing';
import {
  createEntitlement,
  createErrorResponse,
  type FakeAccount,
  type FakeApi,
} from '../support/api/FakeApi';
import type {FakeServices} from '../support/createFakeServices';

export interface SeedContext {
  api: FakeApi;
  account: FakeAccount;
  services: FakeServices;
}

export function acceptReceipts({api}: {api: FakeApi}) {
  api.addHandler('POST', '/entitlement/verify', ({account}) => {
    account.entitlement = createEntitlement('pro');
    return {status: 200, body: account.entitlement};
  });
}

export function rejectReceipts(
  {api}: {api: FakeApi},
  status = 503,
  code = 'billing_platform_unavailable',
) {
  api.addHandler('POST', '/entitlement/verify', () =>
    createErrorResponse(status, code),
  );
}

export function countVerifications(api: FakeApi) {
  return api.requests.filter(({path}) => path === '/entitlement/verify').length;
}

export async function addUnfinishedPurchase({account, services}: SeedContext) {
  await services.billing.purchaseProduct(PRODUCT_IDS.month, account.profile.id);
}

/** Adds a purchase that only a restore delivers. */
export async function addFinishedPurchase(context: SeedContext) {
  const {billing} = context.services;
  await addUnfinishedPurchase(context);
  const [{transactionId}] = await billing.getUnfinishedTransactions();
  await billing.finishTransaction(transactionId);
}
