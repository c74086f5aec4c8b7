import type {Observation} from './observations';
import {addScaled, distance, dot, scale, subtract, type Vector, ZERO_VECTOR} from './vector';
import {
  averageObservations,
  estimateGravity,
  type Measurement,
  type VehicleFrame,
} from './vehicleFrame';

/** A tilt of 12°. The slope of a road does not change so much within seconds. */
export const MIN_MOVE_G = 0.21;
/** One interval holds too much GPS noise to show a move. */
export const MIN_SIDE_COUNT = 2;
/** Errors of axis and latency grow with the manoeuvre. */
const MANEUVER_ERROR_SHARE = 0.3;
const MISMATCH_ERROR_SHARE = 0.5;

/**
 * A horizontal acceleration lengthens the measured vector by Pythagoras' theorem: its squared
 * length gains the whole squared shift. A tilt gains nothing. These shares separate the two; with
 * GPS, the test only has to rule out its errors.
 */
const MAX_GAIN_SHARE_WITHOUT_GPS = 0.4;
const MAX_GAIN_SHARE_WITH_GPS = 0.7;

function calculateSquaredGravity({measured, forwardG, leftG}: Measurement): number {
  return dot(measured, measured) - forwardG * forwardG - leftG * leftG;
}

/** Tells a tilt from a manoeuvre without GPS. */
export function isTilt(gravity: Vector, measured: Vector): boolean {
  const shiftG = distance(gravity, measured);
  const gain = dot(measured, measured) - dot(gravity, gravity);
  return shiftG >= MIN_MOVE_G && gain < MAX_GAIN_SHARE_WITHOUT_GPS * shiftG * shiftG;
}

/** A wrong fix, or a manoeuvre that GPS reports late, also seems to shift gravity by `shiftG`. */
function isTiltWithGps(before: Measurement, after: Measurement, shiftG: number): boolean {
  const gain = calculateSquaredGravity(after) - calculateSquaredGravity(before);
  return (
    distance(before.measured, after.measured) >= Math.max(MIN_MOVE_G, shiftG / 2) &&
    Math.abs(gain) < MAX_GAIN_SHARE_WITH_GPS * shiftG * shiftG
  );
}

interface GpsQuality {
  mismatchG: number;
  /** Until it is, GPS may be seconds out of step and cannot explain a change. */
  isLatencyKnown: boolean;
}

/** When the phone moved in the car: where gravity differs most before and after, if it differs. */
export function findMoveTime(
  frame: VehicleFrame,
  observations: readonly Observation[],
  {mismatchG, isLatencyKnown}: GpsQuality,
): number | null {
  const count = observations.length;
  const runningSums = [ZERO_VECTOR];
  let peakSquaredG = 0;
  observations.forEach((observation, index) => {
    runningSums.push(addScaled(runningSums[index], estimateGravity(frame, observation), 1));
    peakSquaredG = Math.max(peakSquaredG, observation.forwardG ** 2 + observation.leftG ** 2);
  });
  const minShiftG =
    MIN_MOVE_G + MANEUVER_ERROR_SHARE * Math.sqrt(peakSquaredG) + MISMATCH_ERROR_SHARE * mismatchG;

  let moveMs: number | null = null;
  let bestScore = 0;
  for (let split = MIN_SIDE_COUNT; split <= count - MIN_SIDE_COUNT; split += 1) {
    const shiftG = distance(
      scale(runningSums[split], 1 / split),
      scale(subtract(runningSums[count], runningSums[split]), 1 / (count - split)),
    );
    const score = shiftG * shiftG * split * (count - split);
    if (shiftG < minShiftG || score <= bestScore) {
      continue;
    }
    const before = averageObservations(observations.slice(0, split));
    const after = averageObservations(observations.slice(split));
    if (
      isTiltWithGps(before, after, shiftG) &&
      (isLatencyKnown || isTilt(before.measured, after.measured))
    ) {
      bestScore = score;
      moveMs = observations[split].startMs;
    }
  }
  return moveMs;
}
