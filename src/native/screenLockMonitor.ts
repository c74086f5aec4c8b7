import {Platform} from 'react-native';
import type {AppLifecycle} from '../ports/AppLifecycle';
import type {Clock} from '../ports/Clock';
import type {ScreenLockMonitor, ScreenState} from '../ports/ScreenLockMonitor';
import NativeScreenLock from './specs/NativeScreenLock';

/** iOS keeps protected data available for about 10 s after the phone is locked. */
const IOS_LOCK_DELAY_MS = 15_000;

async function readScreenState(): Promise<ScreenState> {
  const state = await NativeScreenLock?.getScreenState().catch(() => null);
  return state === 'locked' || state === 'unlocked' ? state : 'unknown';
}

/** iOS has no lock state, only the availability of protected data, which lags and can be constant. */
function createIosMonitor(clock: Clock, lifecycle: AppLifecycle): ScreenLockMonitor {
  // A phone without a passcode never reports `locked`.
  let hasReportedLocked = false;
  let leftForegroundAtMs = -Infinity;
  lifecycle.subscribe(isInForeground => {
    leftForegroundAtMs = isInForeground ? -Infinity : clock.monotonicNow();
  });

  return {
    reset() {
      hasReportedLocked = false;
    },
    async getScreenState() {
      const state = await readScreenState();
      hasReportedLocked ||= state === 'locked';
      const mayBeLocking = clock.monotonicNow() - leftForegroundAtMs < IOS_LOCK_DELAY_MS;
      return state === 'unlocked' && (!hasReportedLocked || mayBeLocking) ? 'unknown' : state;
    },
  };
}

export function createScreenLockMonitor(clock: Clock, lifecycle: AppLifecycle): ScreenLockMonitor {
  return Platform.OS === 'ios'
    ? createIosMonitor(clock, lifecycle)
    : {reset() {}, getScreenState: readScreenState};
}
