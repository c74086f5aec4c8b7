import {calculateDistanceM} from '../geo/coordinates';
import {isReachable, MAX_FIX_INTERVAL_MS} from '../location/fixQuality';
import {clamp} from '../math';
import {SECOND_MS} from '../units';
import type {Fix} from './sensorData';

/** A parked phone reports speeds up to this. */
const MIN_MOVING_SPEED_MPS = 1;
const MAX_INTEGRATION_INTERVAL_MS = 10 * SECOND_MS;
/** A parked phone's position drifts up to this far during a gap. */
const MAX_DRIFT_M = 50;
/** The most by which the road through a gap is assumed to exceed the straight line. */
const MAX_DETOUR_RATIO = 1.15;

function integrateSpeedM(from: Fix, to: Fix): number {
  const fromMps = from.speedMps ?? to.speedMps ?? 0;
  const meanMps = (fromMps + (to.speedMps ?? fromMps)) / 2;
  const durationSec = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return meanMps < MIN_MOVING_SPEED_MPS ? 0 : meanMps * durationSec;
}

/** Speed is far less noisy than position, so position is used only where speed is missing. */
function measureDistanceM(from: Fix, to: Fix): number {
  const integratedM = integrateSpeedM(from, to);
  const isShortInterval = to.timestampMs - from.timestampMs <= MAX_INTEGRATION_INTERVAL_MS;
  if (!isReachable(from, to)) {
    return isShortInterval ? integratedM : 0;
  }
  if (isShortInterval && from.speedMps !== null) {
    return integratedM;
  }
  const straightM = calculateDistanceM(from, to);
  const isDrift = integratedM === 0 && straightM < MAX_DRIFT_M;
  return isDrift ? 0 : clamp(integratedM, straightM, straightM * MAX_DETOUR_RATIO);
}

function followsFrom(from: Fix, to: Fix): boolean {
  if (to.timestampMs - from.timestampMs <= MAX_FIX_INTERVAL_MS) {
    return isReachable(from, to);
  }
  const detourRatio = integrateSpeedM(from, to) / calculateDistanceM(from, to);
  return detourRatio <= MAX_DETOUR_RATIO && detourRatio >= 1 / MAX_DETOUR_RATIO;
}

/**
 * Measures distance from precise fixes. A fix that nothing corroborates, such as the first one,
 * counts only when the next fix agrees with it.
 */
export class Odometer {
  private last: Fix | null = null;
  private unconfirmed: Fix | null = null;

  /** `onAdvance` gets each confirmed fix with the distance from the one before it. */
  constructor(private readonly onAdvance: (fix: Fix, distanceM: number) => void) {}

  addFix(fix: Fix): void {
    if (this.unconfirmed !== null && isReachable(this.unconfirmed, fix)) {
      this.advance(this.unconfirmed);
    }
    this.unconfirmed = null;
    if (this.last !== null && followsFrom(this.last, fix)) {
      this.advance(fix);
    } else {
      this.unconfirmed = fix;
    }
  }

  private advance(fix: Fix): void {
    const {last} = this;
    const distanceM = last === null ? 0 : measureDistanceM(last, fix);
    // Without any speed, displacement accumulates until it exceeds drift.
    if (last?.speedMps === null && fix.speedMps === null && distanceM === 0) {
      return;
    }
    this.last = fix;
    this.onAdvance(fix, distanceM);
  }
}
