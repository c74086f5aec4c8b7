import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import {dot, norm, normalize, type Vector, ZERO_VECTOR} from './vector';
import {
  type AxisEvidence,
  combineEvidence,
  NO_EVIDENCE,
  resolveForward,
  type WindowFit,
} from './vehicleFrame';

/** Evidence is in g²·s. Pulling away gently once gives about this much. */
const MIN_ALIGNED_EVIDENCE = 0.003;
/** Noise alone gives less evidence than this many times the squared mismatch of the sensors. */
const NOISE_EVIDENCE_FACTOR = 2;
/** Each second lies in about this many windows, counted by weight. */
const WINDOW_OVERLAP = 5;
/** New evidence displaces old, so a straight road forgets nothing. About five ordinary stops. */
const MEMORY_EVIDENCE = 0.5;
/** However hard the driving, the memory spans this many windows. */
const MIN_MEMORY_WINDOW_COUNT = 20;
/** A window this clear overrules the memory when it points elsewhere: the phone has spun. */
const OVERRULING_EVIDENCE = 0.01;
const OVERRULING_CORRELATION = 0.9;
const MIN_SPIN_RADIANS = 15 * RADIANS_PER_DEGREE;
/** After a slip the old axis is roughly right. It counts as one moderate manoeuvre. */
const EVIDENCE_AFTER_SLIP = 0.04;
const MAX_SLIP_COSINE = Math.cos(30 * RADIANS_PER_DEGREE);

/** The lower the window's `correlation`, the less certain its direction and the wider the angle. */
function contradicts(windowForward: Vector, correlation: number, knownForward: Vector): boolean {
  const minRadians = Math.max(MIN_SPIN_RADIANS, 2 * Math.acos(Math.min(correlation, 1)));
  return (
    norm(windowForward) >= OVERRULING_EVIDENCE &&
    correlation >= OVERRULING_CORRELATION &&
    dot(normalize(windowForward), normalize(knownForward)) < Math.cos(minRadians)
  );
}

/** Remembers which way is forward, from the manoeuvres since the phone last moved. */
export class ForwardAxisMemory {
  evidence: AxisEvidence = NO_EVIDENCE;

  private up: Vector = ZERO_VECTOR;

  isAligned(mismatchG: number): boolean {
    const minEvidence = Math.max(MIN_ALIGNED_EVIDENCE, NOISE_EVIDENCE_FACTOR * mismatchG ** 2);
    return norm(resolveForward(this.evidence, this.up)) >= minEvidence;
  }

  /** Returns the evidence with the window added. If the two sensors disagree, it counts little. */
  combineWith(fit: WindowFit, up: Vector): AxisEvidence {
    const forward = resolveForward(fit.evidence, up);
    const length = norm(forward);
    if (length === 0) {
      return this.evidence;
    }
    const correlation = length / fit.maxEvidence;
    const isOverruled = contradicts(forward, correlation, resolveForward(this.evidence, up));
    const weight = (correlation * correlation) / WINDOW_OVERLAP;
    const decay = Math.min((length * weight) / MEMORY_EVIDENCE, 1 / MIN_MEMORY_WINDOW_COUNT);
    return combineEvidence(this.evidence, isOverruled ? 0 : 1 - decay, fit.evidence, weight);
  }

  learn(fit: WindowFit): void {
    this.evidence = this.combineWith(fit, this.up);
  }

  /** Takes each estimate of gravity. The axis does not survive a tilt larger than a slip. */
  followTilt(gravity: Vector): void {
    const up = normalize(gravity);
    if (dot(up, this.up) < MAX_SLIP_COSINE) {
      this.clear();
    }
    this.up = up;
  }

  weaken(): void {
    const length = norm(resolveForward(this.evidence, this.up));
    const factor = Math.min(EVIDENCE_AFTER_SLIP / length, 1);
    this.evidence = combineEvidence(this.evidence, factor, NO_EVIDENCE, 0);
  }

  clear(): void {
    this.evidence = NO_EVIDENCE;
  }
}
