import type {Transaction} from '../../services/Billing';
import type {Services} from '../../services/Services';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {combineSubscriptions, startStateEffect} from '../../sync/watchState';
import type {AppStore} from '../createAppStore';
import {selectActivationCount, selectIsOnline} from '../device/selectors';
import {selectEntitlement} from '../entitlement/selectors';
import {resubmitSubscription, submitTransactions} from './purchaseThunks';

export const REPLAY_RETRY_DELAY_MS = 30_000;

/**
 * Delivers transactions that the server has not stored, so that a paid purchase survives a crash
 * or a network failure. It replays at launch, at sign-in, on reconnect and on foreground.
 */
export function startTransactionReplay(
  store: AppStore,
  {billing}: Services,
): Unsubscribe {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function submitWithRetry(
    loadTransactions: () => Promise<Transaction[]>,
  ): Promise<void> {
    if (isStopped || !selectIsOnline(store.getState())) {
      return;
    }
    const outcome = await store.dispatch(submitTransactions(loadTransactions));
    if (outcome === 'unconfirmed' && !isStopped) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(replayTransactions, REPLAY_RETRY_DELAY_MS);
    }
  }

  function replayTransactions(): void {
    submitWithRetry(() => billing.getUnfinishedTransactions());
  }

  return combineSubscriptions([
    billing.addTransactionListener(transaction =>
      submitWithRetry(async () => [transaction]),
    ),
    startStateEffect(
      store,
      state => ({
        isOnline: selectIsOnline(state),
        activationCount: selectActivationCount(state),
      }),
      ({isOnline}) => {
        replayTransactions();
        // A cancellation creates no transaction, so the server is asked to read the subscription.
        if (isOnline && selectEntitlement(store.getState())?.plan === 'pro') {
          store.dispatch(resubmitSubscription());
        }
      },
    ),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  ]);
}
