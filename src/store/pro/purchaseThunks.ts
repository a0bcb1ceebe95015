import {toAppError} from '../../api/errors';
import {verifyEntitlement} from '../../api/generated';
import type {PurchaseResult, Transaction} from '../../services/Billing';
import {storeEntitlement} from '../entitlement/thunks';
import {selectUserId} from '../session/selectors';
import type {AppThunk} from '../types';

/** After `unconfirmed`, the same transaction can succeed in a later attempt. */
type VerificationOutcome =
  | 'unlocked'
  | 'inactive'
  | 'unconfirmed'
  | 'refused'
  | 'otherAccount';

type RestoreOutcome =
  | Exclude<VerificationOutcome, 'inactive'>
  | 'nothingToRestore'
  | 'unavailable';

export type BillingOutcome =
  | RestoreOutcome
  | 'cancelled'
  | 'pending'
  | 'failed';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, VerificationOutcome>> = {
  invalid_receipt: 'refused',
  purchase_owned_by_other_account: 'otherAccount',
};

const OUTCOMES_BY_PRIORITY = [
  'unconfirmed',
  'unlocked',
  'otherAccount',
  'refused',
] as const;

/** Sends `transaction` to the server, and finishes it only after the server has stored it. */
const submitTransaction =
  ({
    transactionId,
    billingPlatform,
    receipt,
  }: Transaction): AppThunk<Promise<VerificationOutcome>> =>
  async (dispatch, getState, {services, client}) => {
    const userId = selectUserId(getState());
    try {
      const {data: entitlement} = await verifyEntitlement({
        client,
        body: {billingPlatform, receipt},
      });
      // A transaction that fails to finish is replayed, so the purchase still counts.
      await services.billing
        .finishTransaction(transactionId)
        .catch(() => undefined);
      if (selectUserId(getState()) === userId) {
        await dispatch(storeEntitlement(entitlement));
      }
      return entitlement.plan === 'pro' ? 'unlocked' : 'inactive';
    } catch (error) {
      return OUTCOMES_BY_ERROR_CODE[toAppError(error).code] ?? 'unconfirmed';
    }
  };

export const purchaseSubscription =
  (productId: string): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState, {services}) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return 'failed';
    }
    // The Play Store would sell the other product to a user whose payment is not yet delivered.
    const replayOutcome = await dispatch(
      submitTransactions(() => services.billing.getUnfinishedTransactions()),
    );
    if (replayOutcome === 'unlocked' || replayOutcome === 'unconfirmed') {
      return replayOutcome;
    }
    let result: PurchaseResult;
    try {
      result = await services.billing.purchaseProduct(productId, userId);
    } catch {
      return 'failed';
    }
    if (result.status !== 'purchased') {
      return result.status;
    }
    const outcome = await dispatch(submitTransaction(result.transaction));
    return outcome === 'inactive' ? 'failed' : outcome;
  };

export const restoreSubscription =
  (): AppThunk<Promise<RestoreOutcome>> =>
  (dispatch, _getState, {services}) =>
    dispatch(submitTransactions(() => services.billing.restorePurchases()));

/** Retries an `unconfirmed` purchase or restore without the billing platform's prompt. */
export const resubmitSubscription =
  (): AppThunk<Promise<RestoreOutcome>> =>
  (dispatch, _getState, {services}) =>
    dispatch(
      submitTransactions(async () => {
        const transaction = await services.billing.getCurrentEntitlement();
        return transaction ? [transaction] : [];
      }),
    );

/** Submits each loaded transaction, and returns the outcome that matters most to the user. */
export const submitTransactions =
  (
    loadTransactions: () => Promise<Transaction[]>,
  ): AppThunk<Promise<RestoreOutcome>> =>
  async dispatch => {
    let transactions: Transaction[];
    try {
      transactions = await loadTransactions();
    } catch {
      return 'unavailable';
    }
    const outcomes = new Set<VerificationOutcome>();
    for (const transaction of transactions) {
      outcomes.add(await dispatch(submitTransaction(transaction)));
    }
    return (
      OUTCOMES_BY_PRIORITY.find(outcome => outcomes.has(outcome)) ??
      'nothingToRestore'
    );
  };
