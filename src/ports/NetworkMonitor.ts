import type {Unsubscribe} from './Unsubscribe';

export interface NetworkMonitor {
  /** Reports the current state, asynchronously, and then each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
