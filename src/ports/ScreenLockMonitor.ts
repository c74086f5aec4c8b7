export type ScreenState = 'locked' | 'unlocked' | 'unknown';

export interface ScreenLockMonitor {
  /** Forgets earlier observations. Called when a drive starts. */
  reset(): void;
  /** Never rejects: a state that the platform cannot vouch for is `unknown`. */
  getScreenState(): Promise<ScreenState>;
}
