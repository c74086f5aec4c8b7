import {calculateDistanceM} from '../geo/coordinates';
import {isReachable, isSpeedChangePossible, MAX_FIX_INTERVAL_MS} from '../location/fixQuality';
import {clamp} from '../math';
import {SECOND_MS} from '../units';
import type {Fix} from './sensorData';

/** A parked phone reports speeds up to this. */
const MIN_MOVING_SPEED_MPS = 1;
const MAX_INTEGRATION_INTERVAL_SEC = 10;
/** A parked phone's position drifts up to this far during a gap. */
const MAX_DRIFT_M = 50;
/** The most by which the road through a gap is assumed to exceed the straight line. */
const MAX_DETOUR_RATIO = 1.15;

function getDurationSec(from: Fix, to: Fix): number {
  return (to.timestampMs - from.timestampMs) / SECOND_MS;
}

function integrateSpeedM(from: Fix, to: Fix): number {
  const fromMps = from.speedMps ?? to.speedMps ?? 0;
  const meanMps = (fromMps + (to.speedMps ?? fromMps)) / 2;
  return meanMps < MIN_MOVING_SPEED_MPS ? 0 : meanMps * getDurationSec(from, to);
}

/** Speed is far less noisy than position, so position is used only where speed is not known. */
function measureDistanceM(from: Fix, to: Fix): number {
  const durationSec = getDurationSec(from, to);
  const integratedM = integrateSpeedM(from, to);
  const isSpeedKnown =
    durationSec <= MAX_INTEGRATION_INTERVAL_SEC &&
    from.speedMps !== null &&
    isSpeedChangePossible(from.speedMps, to.speedMps ?? from.speedMps, durationSec);
  const straightM = calculateDistanceM(from, to);
  if (isSpeedKnown) {
    return to.speedMps === null ? Math.min(integratedM, straightM) : integratedM;
  }
  if (!isReachable(from, to)) {
    return 0;
  }
  const isDrift = integratedM === 0 && straightM < MAX_DRIFT_M;
  return isDrift ? 0 : clamp(integratedM, straightM, straightM * MAX_DETOUR_RATIO);
}

function isContinuous(from: Fix, to: Fix): boolean {
  return to.timestampMs - from.timestampMs <= MAX_FIX_INTERVAL_MS && isReachable(from, to);
}

/**
 * Measures distance from precise fixes. The first fix, and a fix after a gap or a jump, counts
 * only when a later fix agrees with it.
 */
export class Odometer {
  private last: Fix | null = null;
  /** Newest first. */
  private unconfirmed: Fix[] = [];

  /** `onAdvance` gets each confirmed fix with the distance from the one before it. */
  constructor(private readonly onAdvance: (fix: Fix, distanceM: number) => void) {}

  addFix(fix: Fix): void {
    const confirmed = this.unconfirmed.find(earlier => isReachable(earlier, fix));
    if (confirmed !== undefined) {
      this.advance(confirmed);
    }
    if (this.last !== null && isContinuous(this.last, fix)) {
      this.advance(fix);
    } else {
      this.unconfirmed.unshift(fix);
    }
  }

  /** At the end of a drive, counts an unconfirmed fix that the speeds around it account for. */
  flush(): void {
    const {last} = this;
    const unconfirmed = this.unconfirmed.at(0);
    if (last === null || unconfirmed === undefined) {
      return;
    }
    const maxDistanceM = integrateSpeedM(last, unconfirmed) * MAX_DETOUR_RATIO;
    if (calculateDistanceM(last, unconfirmed) <= maxDistanceM) {
      this.advance(unconfirmed);
    }
  }

  private advance(fix: Fix): void {
    const {last} = this;
    this.unconfirmed = [];
    const distanceM = last === null ? 0 : measureDistanceM(last, fix);
    // Without any speed, displacement accumulates until it exceeds drift.
    if (last?.speedMps === null && fix.speedMps === null && distanceM === 0) {
      return;
    }
    this.last = fix;
    this.onAdvance(fix, distanceM);
  }
}
