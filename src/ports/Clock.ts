import type {Unsubscribe} from './Unsubscribe';

export interface Clock {
  /** Epoch milliseconds. Jumps when the user or the network sets the time. */
  now(): number;
  /** Milliseconds from an arbitrary origin. Never jumps; restarts with the process. */
  monotonicNow(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
