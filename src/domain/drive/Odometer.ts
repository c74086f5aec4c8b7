import {calculateDistanceM} from '../geo/coordinates';
import {
  isReachable,
  isSpeedChangePossible,
  MAX_FIX_INTERVAL_MS,
  MIN_TRACK_FIX_COUNT,
} from '../location/fixQuality';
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
const MAX_CONFIRMATION_DELAY_SEC = 15;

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
  const straightM = calculateDistanceM(from, to);
  const isSpeedKnown =
    durationSec <= MAX_INTEGRATION_INTERVAL_SEC &&
    integratedM <= straightM + MAX_DRIFT_M &&
    from.speedMps !== null &&
    isSpeedChangePossible(from.speedMps, to.speedMps ?? from.speedMps, durationSec);
  if (isSpeedKnown) {
    return to.speedMps === null ? Math.min(integratedM, straightM) : integratedM;
  }
  if (!isReachable(from, to)) {
    return 0;
  }
  const isDrift = integratedM === 0 && straightM < MAX_DRIFT_M;
  return isDrift ? 0 : clamp(integratedM, straightM, straightM * MAX_DETOUR_RATIO);
}

/** The distance driven while the first positions were wrong, assuming a start from rest. */
function estimateLeadInM(firstFix: Fix, firstConfirmedFix: Fix): number {
  return getDurationSec(firstFix, firstConfirmedFix) <= MAX_CONFIRMATION_DELAY_SEC
    ? integrateSpeedM({...firstFix, speedMps: 0}, firstConfirmedFix)
    : 0;
}

function isContinuous(from: Fix, to: Fix): boolean {
  return to.timestampMs - from.timestampMs <= MAX_FIX_INTERVAL_MS && isReachable(from, to);
}

/** Sparse fixes cannot wait for `MIN_TRACK_FIX_COUNT`, or the distance would lag far behind. */
function hasEnoughSupport(track: readonly Fix[]): boolean {
  const durationSec = getDurationSec(track[0], track[track.length - 1]);
  return track.length >= MIN_TRACK_FIX_COUNT || durationSec > MAX_CONFIRMATION_DELAY_SEC;
}

/**
 * Measures distance from precise fixes. The first fixes, and those after a gap or a jump, count
 * only when enough of them agree, because a receiver can repeat one wrong position.
 */
export class Odometer {
  private last: Fix | null = null;
  /** Sequences of fixes that agree with each other, the most recently extended first. */
  private unconfirmedTracks: Fix[][] = [];
  private firstFix: Fix | null = null;

  /** `onAdvance` gets each confirmed fix with the distance from the one before it. */
  constructor(private readonly onAdvance: (fix: Fix, distanceM: number) => void) {}

  addFix(fix: Fix): void {
    this.firstFix ??= fix;
    if (this.last !== null && isContinuous(this.last, fix)) {
      this.advance(fix);
      return;
    }
    const track =
      this.unconfirmedTracks.find(fixes => isReachable(fixes[fixes.length - 1], fix)) ?? [];
    track.push(fix);
    this.unconfirmedTracks = [track, ...this.unconfirmedTracks.filter(fixes => fixes !== track)];
    if (hasEnoughSupport(track)) {
      track.forEach(trackFix => this.advance(trackFix));
    }
  }

  /** At the end of a drive, counts the unconfirmed fixes that a second fix or the speeds support. */
  flush(): void {
    const {last} = this;
    const track = this.unconfirmedTracks.at(0) ?? [];
    const isSupportedBySpeed = (fix: Fix): boolean =>
      last !== null &&
      calculateDistanceM(last, fix) <= integrateSpeedM(last, fix) * MAX_DETOUR_RATIO;
    if (track.length > 1 || track.some(isSupportedBySpeed)) {
      track.forEach(fix => this.advance(fix));
    }
  }

  private advance(fix: Fix): void {
    const {last} = this;
    const distanceM =
      last === null ? estimateLeadInM(this.firstFix ?? fix, fix) : measureDistanceM(last, fix);
    this.unconfirmedTracks = [];
    // Without any speed, displacement accumulates until it exceeds drift.
    if (last?.speedMps === null && fix.speedMps === null && distanceM === 0) {
      return;
    }
    this.last = fix;
    this.onAdvance(fix, distanceM);
  }
}
