import type {Fix, RawFix} from '../drive/sensorData';
import {SECOND_MS} from '../units';
import {
  isPreciseFix,
  isReachable,
  MAX_FIX_INTERVAL_MS,
  MIN_TRACK_FIX_COUNT,
  removeVelocity,
} from './fixQuality';
import {resolveVelocity} from './velocity';

const MIN_FIX_INTERVAL_MS = 0.2 * SECOND_MS;
const TRACK_LENGTH = 8;

/** The latest fixes that agree with each other. */
class Track {
  /** The number of fixes since the last gap. */
  supportCount = 0;

  private readonly fixes: Fix[] = [];

  getIntervalMs(fix: RawFix): number {
    return fix.timestampMs - (this.fixes.at(-1)?.timestampMs ?? -Infinity);
  }

  canReach(fix: RawFix): boolean {
    const last = this.fixes.at(-1);
    return last === undefined || isReachable(last, fix);
  }

  append(rawFix: RawFix): Fix {
    const isAfterGap = this.getIntervalMs(rawFix) > MAX_FIX_INTERVAL_MS;
    this.supportCount = isAfterGap ? 1 : this.supportCount + 1;
    const fix = {...rawFix, ...resolveVelocity(rawFix, this.fixes)};
    this.fixes.push(fix);
    if (this.fixes.length > TRACK_LENGTH) {
      this.fixes.shift();
    }
    return fix;
  }
}

/**
 * Rejects duplicates, late fixes and jumps, and checks velocity against displacement.
 *
 * The track itself can be wrong, for example after a bad first fix. Rejected jumps therefore form
 * a candidate track, which replaces it once it has more support.
 */
export class FixValidator {
  private track = new Track();
  private candidate: Track | null = null;

  /** `fix` is sanitized and on a clock that never jumps. Returns null when it is rejected. */
  validate(fix: RawFix): Fix | null {
    const intervalMs = this.track.getIntervalMs(fix);
    if (!isPreciseFix(fix)) {
      return intervalMs > MAX_FIX_INTERVAL_MS ? removeVelocity(fix) : null;
    }
    if (intervalMs < MIN_FIX_INTERVAL_MS) {
      return null;
    }
    if (this.track.canReach(fix)) {
      this.candidate = null;
      return this.track.append(fix);
    }
    return this.addJump(fix);
  }

  private addJump(rawFix: RawFix): Fix | null {
    const candidate = this.candidate?.canReach(rawFix) ? this.candidate : new Track();
    if (candidate.getIntervalMs(rawFix) < MIN_FIX_INTERVAL_MS) {
      return null;
    }
    const fix = candidate.append(rawFix);
    if (candidate.supportCount < Math.min(this.track.supportCount + 1, MIN_TRACK_FIX_COUNT)) {
      this.candidate = candidate;
      return null;
    }
    this.track = candidate;
    this.candidate = null;
    return fix;
  }
}
