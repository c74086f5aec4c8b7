import type {Observation} from './observations';
import {addScaled, distance, dot, scale, subtract, type Vector, ZERO_VECTOR} from './vector';
import {averageObservations, estimateGravity, type VehicleFrame} from './vehicleFrame';

/** A tilt of 12°. The slope of a road does not change so much within seconds. */
export const MIN_MOVE_G = 0.21;
/** One interval holds too much GPS noise to show a move. */
export const MIN_SIDE_COUNT = 2;
/** Errors of axis and latency grow with the manoeuvre. */
const MANEUVER_ERROR_SHARE = 0.3;
const MISMATCH_ERROR_SHARE = 0.5;

/** The accelerometer's own change at `split`. A wrong fix does not show in it. */
function measureShift(observations: readonly Observation[], split: number): number {
  return distance(
    averageObservations(observations.slice(0, split)).measured,
    averageObservations(observations.slice(split)).measured,
  );
}

/** When the phone moved in the car: where gravity differs most before and after, if it differs. */
export function findMoveTime(
  frame: VehicleFrame,
  observations: readonly Observation[],
  mismatchG: number,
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
    if (
      shiftG >= minShiftG &&
      score > bestScore &&
      measureShift(observations, split) >= Math.max(MIN_MOVE_G, shiftG / 2)
    ) {
      bestScore = score;
      moveMs = observations[split].startMs;
    }
  }
  return moveMs;
}

/** A manoeuvre gains all of the squared shift in squared length, and a tilt gains none. */
const MAX_TILT_GAIN_SHARE = 0.4;

/**
 * Tells a tilt from a manoeuvre without GPS. A horizontal acceleration lengthens the measured
 * vector by Pythagoras' theorem, and a tilt leaves its length unchanged.
 */
export function isTilt(gravity: Vector, measured: Vector): boolean {
  const shiftG = distance(gravity, measured);
  const squaredLengthGain = dot(measured, measured) - dot(gravity, gravity);
  return shiftG >= MIN_MOVE_G && squaredLengthGain < MAX_TILT_GAIN_SHARE * shiftG * shiftG;
}
