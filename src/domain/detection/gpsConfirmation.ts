import {SECOND_MS} from '../units';
import type {Observation} from './observations';
import type {AlignedStep} from './step';
import {dot, type Vector} from './vector';

/** A manoeuvre may show in GPS this much earlier or later: phones smooth their speed. */
const LEAD_MS = 500;
const TRAIL_MS = 1000;
/** GPS may miss this much change in velocity, in g·s, plus a share of the whole change. */
const VELOCITY_TOLERANCE = 0.15;
const MIN_TOL = 0.03;
const TOL_K = 1.5;
const VELOCITY_TOLERANCE_SHARE = 0.1;
/** GPS must show this share of the smallest change in velocity that makes an event. */
const MIN_GPS_SHARE = 0.5;
/** Noise makes the gravity before and after a manoeuvre differ by this much. */
const DRIFT_TOLERANCE_G = 0.04;

export interface Candidate {
  axis: Vector;
  startMs: number;
  spanMs: number;
  thresholdG: number;
}

/** Changes in velocity along one axis, in g·s. */
interface VelocityChange {
  durationS: number;
  gps: number;
  /** What the accelerometer measured beyond GPS. */
  excess: number;
}

function sumVelocityChange(
  {frame}: AlignedStep,
  axis: Vector,
  observations: readonly Observation[],
): VelocityChange {
  const forwardShare = dot(axis, frame.forward);
  const leftShare = dot(axis, frame.left);
  const change = {durationS: 0, gps: 0, excess: 0};
  for (const {startMs, endMs, forwardG, leftG, measured} of observations) {
    const durationS = (endMs - startMs) / SECOND_MS;
    const gpsG = forwardG * forwardShare + leftG * leftShare;
    change.durationS += durationS;
    change.gps += gpsG * durationS;
    change.excess += (dot(measured, axis) - gpsG) * durationS;
  }
  return change;
}

/**
 * How much of a candidate's level GPS fails to confirm, in g. It compares changes in velocity,
 * because the peak of a short manoeuvre does not show in fixes that are a second apart.
 */
export function measureUnconfirmedLevel(step: AlignedStep, candidate: Candidate): number {
  const {axis, startMs, spanMs, thresholdG} = candidate;
  const {observations} = step;
  const fromMs = startMs - LEAD_MS;
  const untilMs = startMs + spanMs + TRAIL_MS;
  const during = observations.filter(item => item.endMs > fromMs && item.startMs < untilMs);
  if (during.length === 0) {
    return 0;
  }
  const sum = (items: readonly Observation[]): VelocityChange =>
    sumVelocityChange(step, axis, items);

  const spanS = spanMs / SECOND_MS;
  const largestGpsChange = Math.max(
    ...during.map((_, index) =>
      Math.max(sum(during.slice(index, index + 2)).gps, sum([during[index]]).gps),
    ),
  );
  if (largestGpsChange < MIN_GPS_SHARE * thresholdG * spanS) {
    return Infinity;
  }

  const inside = sum(during);
  const before = sum(observations.filter(item => item.endMs <= fromMs));
  const after = sum(observations.filter(item => item.startMs >= untilMs));
  const outsideS = before.durationS + after.durationS;
  const baselineG = outsideS === 0 ? 0 : (before.excess + after.excess) / outsideS;
  const tolerance =
    Math.min(VELOCITY_TOLERANCE, Math.max(MIN_TOL, TOL_K * step.mismatchG)) +
    VELOCITY_TOLERANCE_SHARE * Math.abs(inside.gps);
  const unseenG = (inside.excess - baselineG * inside.durationS - tolerance) / spanS;

  const centerMs = startMs + spanMs / 2;
  const earlier = sum(observations.filter(item => item.startMs + item.endMs < 2 * centerMs));
  const later = sum(observations.filter(item => item.startMs + item.endMs >= 2 * centerMs));
  const driftG =
    Math.max(earlier.excess / (earlier.durationS + 1), later.excess / (later.durationS + 1)) -
    DRIFT_TOLERANCE_G;
  return Math.max(unseenG, driftG, 0);
}
