import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import {readClock} from '../store/device/thunks';
import {selectEntitlement} from '../store/entitlement/selectors';
import {startStateEffect, startTimer} from './watchState';

const MINUTE_MS = 60_000;

/** Every timezone's midnight falls on a whole UTC minute. */
function computeTickDelay(expiresAt: string | null): number {
  const now = Date.now();
  const minuteDelay = MINUTE_MS - (now % MINUTE_MS);
  const expiryDelay = expiresAt === null ? 0 : Date.parse(expiresAt) - now;
  return expiryDelay > 0 ? Math.min(expiryDelay, minuteDelay) : minuteDelay;
}

/** Reads the clock on each minute and when Pro expires. */
export function startClock(store: AppStore): Unsubscribe {
  return startStateEffect(
    store,
    state => selectEntitlement(state)?.expiresAt ?? null,
    expiresAt => {
      let cancelTimer = startTimer(handleTick, computeTickDelay(expiresAt));
      function handleTick(): void {
        cancelTimer = startTimer(handleTick, computeTickDelay(expiresAt));
        store.dispatch(readClock());
      }
      return () => cancelTimer();
    },
  );
}
