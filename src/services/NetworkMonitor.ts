import type {Unsubscribe} from './Unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state once it is known, then on each change. */
  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
