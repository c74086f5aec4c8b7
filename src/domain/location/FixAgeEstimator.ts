import {SECOND_MS} from '../units';

const MAX_LIVE_AGE_MS = 3 * SECOND_MS;
const MAX_SKEW_CHANGE_MS = 0.5 * SECOND_MS;
const MIN_SKEWED_FIX_COUNT = 3;

/**
 * Tells live fixes from cached ones. Android stamps fixes with satellite time, so on a phone whose
 * clock is wrong every fix looks old; such fixes are live if they advance in step with that clock.
 */
export class FixAgeEstimator {
  private previousTimestampMs = -Infinity;
  private previousSkewMs = 0;
  private skewedFixCount = 0;

  /** Returns the age of a live fix, and null for a stale one. */
  estimateAgeMs(timestampMs: number, now: number): number | null {
    const skewMs = now - timestampMs;
    if (Math.abs(skewMs) <= MAX_LIVE_AGE_MS) {
      this.skewedFixCount = 0;
      return Math.max(skewMs, 0);
    }
    if (timestampMs === this.previousTimestampMs) {
      return null;
    }
    const isInStep = Math.abs(skewMs - this.previousSkewMs) <= MAX_SKEW_CHANGE_MS;
    this.skewedFixCount = isInStep ? this.skewedFixCount + 1 : 1;
    this.previousTimestampMs = timestampMs;
    this.previousSkewMs = skewMs;
    return this.skewedFixCount >= MIN_SKEWED_FIX_COUNT ? 0 : null;
  }
}
