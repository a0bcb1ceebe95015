import {shallowEqual} from 'react-redux';
import type {Unsubscribe} from '../services/Unsubscribe';
import type {AppStore} from '../store/createAppStore';
import type {RootState} from '../store/types';

/** Calls `listener` whenever the result of `select` changes, by shallow comparison. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = select(store.getState());
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    const previousValue = value;
    value = select(store.getState());
    // Redux still calls a listener that was removed during the same dispatch.
    if (isSubscribed && !shallowEqual(value, previousValue)) {
      listener(value, previousValue);
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Like `useEffect`: runs `effect` now, and again after its cleanup whenever the selected value changes. */
export function startStateEffect<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let cleanUp: Unsubscribe | void;
  const runEffect = (value: Value): void => {
    cleanUp?.();
    cleanUp = effect(value);
  };
  const unsubscribe = watchState(store, select, runEffect);
  runEffect(select(store.getState()));
  return combineSubscriptions([unsubscribe, () => cleanUp?.()]);
}

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export function startTimer(callback: () => void, delayMs: number): Unsubscribe {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
