import type {Fix, RawFix} from '../drive/sensorData';
import {calculateDistanceM} from '../geo/coordinates';
import {SECOND_MS} from '../units';

/** A longer interval between fixes is a gap in the track. */
export const MAX_FIX_INTERVAL_MS = 5 * SECOND_MS;
/** This many fixes that agree with each other are trusted, whatever came before them. */
export const MIN_TRACK_FIX_COUNT = 5;

const MAX_PRECISE_ACCURACY_M = 50;
const ASSUMED_ACCURACY_M = 5;
const MAX_SPEED_MPS = 80;
/** Both in m/s². */
const MAX_PEAK_ACCELERATION = 12;
const MAX_SUSTAINED_ACCELERATION = 5;
/** Phones misplace a fix by this much beyond the accuracy that they report. */
const POSITION_TOLERANCE_M = 40;

export function getAccuracyM(fix: Fix): number {
  return Math.max(fix.accuracyM ?? 0, ASSUMED_ACCURACY_M);
}

/** Whether `fix` is accurate enough for speed and distance. A coarse fix gives only a position. */
export function isPreciseFix(fix: Fix): boolean {
  return getAccuracyM(fix) <= MAX_PRECISE_ACCURACY_M;
}

function keepInRange(value: number | null, maximum: number): number | null {
  return value !== null && value >= 0 && value <= maximum ? value : null;
}

/** Returns null for a fix without a usable position. Impossible speeds and headings become null. */
export function sanitizeFix(fix: RawFix): RawFix | null {
  const {lat, lng, timestampMs, accuracyM} = fix;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // Receivers report (0, 0), and iOS a negative accuracy, for an invalid position.
  const isInvalid = (lat === 0 && lng === 0) || (accuracyM !== null && !(accuracyM >= 0));
  if (!isOnEarth || isInvalid || !Number.isFinite(timestampMs)) {
    return null;
  }
  return {
    ...fix,
    speedMps: keepInRange(fix.speedMps, MAX_SPEED_MPS),
    headingDeg: keepInRange(fix.headingDeg, 360),
  };
}

export function removeVelocity(fix: Fix): Fix {
  return {...fix, speedMps: null, headingDeg: null};
}

export function isSpeedChangePossible(
  fromMps: number,
  toMps: number,
  durationSec: number,
): boolean {
  return Math.abs(toMps - fromMps) <= MAX_PEAK_ACCELERATION * Math.max(durationSec, 1);
}

/** Whether a vehicle can get from `from` to `to` in the time between them. */
export function isReachable(from: Fix, to: Fix): boolean {
  const durationSec = (to.timestampMs - from.timestampMs) / SECOND_MS;
  // A speed of 0 can mean unknown, so it sets no bound.
  const knownSpeedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0) || MAX_SPEED_MPS;
  const speedBoundMps = knownSpeedMps + MAX_SUSTAINED_ACCELERATION * durationSec;
  const toleranceM = POSITION_TOLERANCE_M + getAccuracyM(from) + getAccuracyM(to);
  const rangeM = Math.min(speedBoundMps, MAX_SPEED_MPS) * durationSec + toleranceM;
  return calculateDistanceM(from, to) <= rangeM;
}
