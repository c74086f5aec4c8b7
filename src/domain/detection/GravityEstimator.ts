import {clamp} from '../math';
import {addScaled, distance, scale, subtract, type Vector, ZERO_VECTOR} from './vector';

/** One estimate per second, over more than twice the length of a manoeuvre. */
const HISTORY_LENGTH = 30;
const MEDIAN_ITERATION_COUNT = 3;
/** Estimates this close to the median are averaged. */
const NOISE_G = 0.02;
/** GPS that matches the accelerometer this closely is followed without averaging. */
const TRUSTED_MISMATCH_G = 0.035;
/** With the worst GPS, gravity is the mean of about 15 s. */
const MIN_GAIN = 0.07;
/** The error as a share of the input's: what always remains, and what the first input adds. */
const LASTING_ERROR_SHARE = 0.2;
const INITIAL_ERROR_SHARE = 1.5;
/** Without GPS, ordinary driving disturbs the input by about this much. */
const UNCORRECTED_INPUT_ERROR_G = 0.06;

export interface GravityEstimate {
  /** In the device frame, in g. */
  vector: Vector;
  errorG: number;
}

/** Follows what the phone reads at steady speed: gravity, the road's slope and the sensor's bias. */
export class GravityEstimator {
  /** Null until the first input. */
  current: Vector | null = null;

  private history: Vector[] = [];

  restart(): void {
    this.current = null;
    this.history = [];
  }

  /**
   * Takes a mean from which GPS has removed the car's acceleration. Good GPS is followed at once,
   * which cancels the slope of the road; the larger `mismatchG`, the longer the average.
   */
  addCorrected(input: Vector, mismatchG: number): GravityEstimate {
    const previous = this.current ?? input;
    const minGain = Math.max(MIN_GAIN, 1 / (this.history.length + 1));
    const gain = clamp((TRUSTED_MISMATCH_G / mismatchG) ** 2, minGain, 1);
    const vector = addScaled(previous, subtract(input, previous), gain);
    this.append(vector);
    return this.accept(vector, mismatchG);
  }

  /** Takes a plain mean. Manoeuvres are outliers among these, so the estimate is their median. */
  addUncorrected(input: Vector): GravityEstimate {
    this.append(input);
    let median = this.current ?? input;
    for (let iteration = 0; iteration < MEDIAN_ITERATION_COUNT; iteration += 1) {
      median = this.improveMedian(median);
    }
    return this.accept(median, UNCORRECTED_INPUT_ERROR_G);
  }

  /** One round of Weiszfeld's algorithm for the geometric median. */
  private improveMedian(median: Vector): Vector {
    let weightedSum = ZERO_VECTOR;
    let totalWeight = 0;
    for (const vector of this.history) {
      const weight = 1 / Math.max(distance(vector, median), NOISE_G);
      weightedSum = addScaled(weightedSum, vector, weight);
      totalWeight += weight;
    }
    return scale(weightedSum, 1 / totalWeight);
  }

  private append(vector: Vector): void {
    this.history.push(vector);
    if (this.history.length > HISTORY_LENGTH) {
      this.history.shift();
    }
  }

  private accept(vector: Vector, inputErrorG: number): GravityEstimate {
    this.current = vector;
    const errorShare = LASTING_ERROR_SHARE + INITIAL_ERROR_SHARE / this.history.length;
    return {vector, errorG: inputErrorG * errorShare};
  }
}
