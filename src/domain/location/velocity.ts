import type {Fix, RawFix} from '../drive/sensorData';
import {calculateBearingDeg, calculateDistanceM, RADIANS_PER_DEGREE} from '../geo/coordinates';
import {sum} from '../math';
import {SECOND_MS} from '../units';
import {getAccuracyM, isSpeedChangePossible, MAX_FIX_INTERVAL_MS} from './fixQuality';

type Velocity = Pick<Fix, 'speedMps' | 'headingDeg'>;

/** The displacement between two consecutive fixes. */
interface Step {
  durationSec: number;
  speedMps: number;
  headingDeg: number;
}

const UNKNOWN: Velocity = {speedMps: null, headingDeg: null};
const AT_REST: Velocity = {speedMps: 0, headingDeg: null};

/** A slower displacement cannot be told from position noise. */
const MIN_STEP_SPEED_MPS = 1.5;
/** The mean speed of a longer step would smooth a brake away. */
const MAX_STEP_DURATION_SEC = 1.5;
const MAX_HEADING_CHANGE_DEG = 60;
const MAX_NORTH_ERROR_DEG = 30;
const RECENT_MOTION_MS = 3 * SECOND_MS;
/** Movement from rest is accepted after this many steps that lead away in one direction. */
const MIN_STEP_COUNT = 3;
const MIN_STRAIGHTNESS = 0.9;
const MIN_DISPLACEMENT_ACCURACY_RATIO = 3;

function isWithinAngle(firstDeg: number, secondDeg: number, maxAngleDeg: number): boolean {
  const cosine = Math.cos((firstDeg - secondDeg) * RADIANS_PER_DEGREE);
  return cosine >= Math.cos(maxAngleDeg * RADIANS_PER_DEGREE);
}

function measureStep(from: Fix, to: RawFix): Step {
  const durationSec = (to.timestampMs - from.timestampMs) / SECOND_MS;
  const speedMps = calculateDistanceM(from, to) / durationSec;
  return {durationSec, speedMps, headingDeg: calculateBearingDeg(from, to)};
}

/** Whether the last fixes of `path` lead away in one direction, which jitter does not. */
function isSteadyMovement(path: readonly Fix[]): boolean {
  const end = path[path.length - 1];
  const stepLengthsM = path.slice(1).map((fix, index) => calculateDistanceM(path[index], fix));
  return path.slice(0, -MIN_STEP_COUNT).some((start, index) => {
    const displacementM = calculateDistanceM(start, end);
    return (
      displacementM > MIN_DISPLACEMENT_ACCURACY_RATIO * getAccuracyM(end) &&
      displacementM > MIN_STRAIGHTNESS * sum(stepLengthsM.slice(index))
    );
  });
}

function checkReportedVelocity(fix: RawFix, step: Step, previousMps: number | null): Velocity {
  const speedMps = fix.speedMps ?? 0;
  const isSpike =
    (previousMps === null || !isSpeedChangePossible(previousMps, speedMps, step.durationSec)) &&
    !isSpeedChangePossible(step.speedMps, speedMps, step.durationSec);
  if (isSpike) {
    return UNKNOWN;
  }
  // Android reports an unknown heading as 0.
  const isHeadingUnknown =
    fix.headingDeg === null ||
    (fix.headingDeg === 0 && !isWithinAngle(0, step.headingDeg, MAX_NORTH_ERROR_DEG));
  const stepHeadingDeg = step.speedMps >= MIN_STEP_SPEED_MPS ? step.headingDeg : null;
  return {speedMps, headingDeg: isHeadingUnknown ? stepHeadingDeg : fix.headingDeg};
}

/** For a fix whose speed is unknown or 0, which is also how Android reports unknown. */
function deriveVelocity(fix: RawFix, step: Step, history: readonly Fix[]): Velocity {
  if (step.speedMps < MIN_STEP_SPEED_MPS) {
    return AT_REST;
  }
  const stepVelocity = {speedMps: step.speedMps, headingDeg: step.headingDeg};
  const reference = history
    .filter(
      past => past.speedMps !== null && fix.timestampMs - past.timestampMs <= RECENT_MOTION_MS,
    )
    .at(-1);
  if (reference?.speedMps && reference.speedMps >= MIN_STEP_SPEED_MPS) {
    const {speedMps, headingDeg} = reference;
    const continuesMotion =
      step.durationSec <= MAX_STEP_DURATION_SEC &&
      isSpeedChangePossible(speedMps, step.speedMps, step.durationSec) &&
      isWithinAngle(headingDeg ?? step.headingDeg, step.headingDeg, MAX_HEADING_CHANGE_DEG);
    return continuesMotion ? stepVelocity : UNKNOWN;
  }
  if (isSteadyMovement([...history, fix])) {
    return stepVelocity;
  }
  return fix.speedMps === 0 && history.length >= MIN_STEP_COUNT ? AT_REST : UNKNOWN;
}

/** Checks the velocity of `fix` against displacement. `history` holds the fixes before it. */
export function resolveVelocity(fix: RawFix, history: readonly Fix[]): Velocity {
  const previous = history.at(-1);
  if (previous === undefined) {
    return {speedMps: fix.speedMps, headingDeg: fix.headingDeg};
  }
  const step = measureStep(previous, fix);
  if (!fix.speedMps) {
    return deriveVelocity(fix, step, history);
  }
  const isAfterGap = fix.timestampMs - previous.timestampMs > MAX_FIX_INTERVAL_MS;
  return isAfterGap
    ? {speedMps: fix.speedMps, headingDeg: fix.headingDeg}
    : checkReportedVelocity(fix, step, previous.speedMps);
}
