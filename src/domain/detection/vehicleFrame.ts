import type {Observation} from './observations';
import {
  addScaled,
  combine,
  cross,
  distance,
  dot,
  normalize,
  projectOntoPlane,
  scale,
  subtract,
  type Vector,
  ZERO_VECTOR,
} from './vector';

/** The car's axes as unit vectors in the device frame, and what the phone reads at steady speed. */
export interface VehicleFrame {
  forward: Vector;
  left: Vector;
  gravity: Vector;
}

/**
 * The covariance of the accelerometer with GPS's forward and left acceleration, in g²·s. Each
 * vector points along its axis and grows with the manoeuvres that show it.
 */
export interface AxisEvidence {
  forward: Vector;
  left: Vector;
}

export const NO_EVIDENCE: AxisEvidence = {forward: ZERO_VECTOR, left: ZERO_VECTOR};

/** Returns `a × factorA + b × factorB`. */
export function combineEvidence(
  a: AxisEvidence,
  factorA: number,
  b: AxisEvidence,
  factorB: number,
): AxisEvidence {
  return {
    forward: combine(a.forward, factorA, b.forward, factorB),
    left: combine(a.left, factorA, b.left, factorB),
  };
}

/** left × up = forward, so turns show the forward axis as well as changes of speed do. */
export function resolveForward({forward, left}: AxisEvidence, up: Vector): Vector {
  return addScaled(projectOntoPlane(forward, up), cross(left, up), 1);
}

export function createFrame(gravity: Vector, evidence: AxisEvidence): VehicleFrame {
  const up = normalize(gravity);
  const forward = normalize(resolveForward(evidence, up));
  return {forward, left: cross(up, forward), gravity};
}

export type Measurement = Pick<Observation, 'measured' | 'forwardG' | 'leftG'>;

/** What remains of a measurement without the acceleration that GPS saw. */
export function estimateGravity(frame: VehicleFrame, measurement: Measurement): Vector {
  const {measured, forwardG, leftG} = measurement;
  return addScaled(addScaled(measured, frame.forward, -forwardG), frame.left, -leftG);
}

export function averageObservations(observations: readonly Observation[]): Measurement {
  let totalWeight = 0;
  let measuredSum = ZERO_VECTOR;
  let forwardSum = 0;
  let leftSum = 0;
  for (const {measured, forwardG, leftG, weight} of observations) {
    totalWeight += weight;
    measuredSum = addScaled(measuredSum, measured, weight);
    forwardSum += forwardG * weight;
    leftSum += leftG * weight;
  }
  return {
    measured: scale(measuredSum, 1 / totalWeight),
    forwardG: forwardSum / totalWeight,
    leftG: leftSum / totalWeight,
  };
}

/** How the accelerometer and GPS vary together over one window. */
export interface WindowFit {
  mean: Measurement;
  evidence: AxisEvidence;
  /** The length that the evidence would have if the two agreed exactly. */
  maxEvidence: number;
}

export function fitWindow(observations: readonly Observation[]): WindowFit {
  const mean = averageObservations(observations);
  let forward = ZERO_VECTOR;
  let left = ZERO_VECTOR;
  let measuredVariance = 0;
  let gpsVariance = 0;
  for (const {measured, forwardG, leftG, weight} of observations) {
    const deviation = subtract(measured, mean.measured);
    const forwardDeviation = forwardG - mean.forwardG;
    const leftDeviation = leftG - mean.leftG;
    forward = addScaled(forward, deviation, forwardDeviation * weight);
    left = addScaled(left, deviation, leftDeviation * weight);
    measuredVariance += dot(deviation, deviation) * weight;
    gpsVariance += (forwardDeviation * forwardDeviation + leftDeviation * leftDeviation) * weight;
  }
  return {mean, evidence: {forward, left}, maxEvidence: Math.sqrt(measuredVariance * gpsVariance)};
}

/** Gravity and the axes depend on each other; this many rounds settle both up to about 1 g. */
const FRAME_ITERATION_COUNT = 2;

/** The frame in which the accelerometer's mean equals that of GPS. That also cancels a slope. */
export function solveFrame(mean: Measurement, evidence: AxisEvidence): VehicleFrame {
  let frame = createFrame(mean.measured, evidence);
  for (let iteration = 0; iteration < FRAME_ITERATION_COUNT; iteration += 1) {
    frame = createFrame(estimateGravity(frame, mean), evidence);
  }
  return frame;
}

/** The RMS difference between the two sensors over the intervals of a window, in g. */
export function measureMismatch(frame: VehicleFrame, observations: readonly Observation[]): number {
  let squaredSum = 0;
  let totalWeight = 0;
  for (const observation of observations) {
    const mismatchG = distance(estimateGravity(frame, observation), frame.gravity);
    squaredSum += mismatchG * mismatchG * observation.weight;
    totalWeight += observation.weight;
  }
  return Math.sqrt(squaredSum / totalWeight);
}
