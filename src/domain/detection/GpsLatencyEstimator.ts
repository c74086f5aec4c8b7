import {MINUTE_MS, SECOND_MS} from '../units';
import type {AccelerationBuffer} from './AccelerationBuffer';
import type {GpsInterval} from './GpsTrack';
import {addScaled, norm, subtract, type Vector, ZERO_VECTOR} from './vector';

/** Phones report speed up to about 3 s late. */
const MAX_LATENCY_MS = 3500;
const TYPICAL_LATENCY_MS = 500;
const CANDIDATE_SPACING_MS = 250;
/** Each interval is compared with the mean of this span before it, which cancels gravity. */
const BASELINE_MS = 6000;
/** Each block of this length gets its own axes, so a move of the phone spoils only one. */
const BLOCK_MS = 15 * SECOND_MS;
const MEMORY_MS = 5 * MINUTE_MS;
/** Steady driving says nothing about the latency. */
const MIN_CHANGE_G = 0.03;
/** Limits the weight of a moved phone or a wrong fix. */
const MAX_CHANGE_G = 0.35;
/** In g² per millisecond from the typical latency. It decides only until the first manoeuvre. */
const PRIOR_PENALTY = 1e-6;
/** A candidate is plausible while its error, in g², is within this margin of the best. */
const PLAUSIBLE_ERROR_MARGIN = 0.02;
const MAX_KNOWN_SPREAD_MS = 500;

interface Candidate {
  latencyMs: number;
  /** The squared error, apart from the products of the current block and a common constant. */
  partialError: number;
  /** The current block's sums of the accelerometer's change times that of GPS. */
  forwardProducts: Vector;
  leftProducts: Vector;
}

function calculateError({partialError, forwardProducts, leftProducts}: Candidate): number {
  return partialError - 2 * (norm(forwardProducts) + norm(leftProducts));
}

function createCandidates(): Candidate[] {
  return Array.from({length: MAX_LATENCY_MS / CANDIDATE_SPACING_MS + 1}, (_, index) => ({
    latencyMs: index * CANDIDATE_SPACING_MS,
    partialError: 0,
    forwardProducts: ZERO_VECTOR,
    leftProducts: ZERO_VECTOR,
  }));
}

/** The mean of the unbroken run of intervals before `index`, from `earliestMs` on. */
function averagePreceding(
  intervals: readonly GpsInterval[],
  index: number,
  earliestMs: number,
): GpsInterval | null {
  const endMs = intervals[index].startMs;
  let startMs = endMs;
  let forwardSum = 0;
  let leftSum = 0;
  for (let earlierIndex = index - 1; earlierIndex >= 0; earlierIndex -= 1) {
    const earlier = intervals[earlierIndex];
    if (earlier.endMs !== startMs || earlier.startMs < earliestMs) {
      break;
    }
    startMs = earlier.startMs;
    forwardSum += earlier.forwardG * (earlier.endMs - startMs);
    leftSum += earlier.leftG * (earlier.endMs - startMs);
  }
  const durationMs = endMs - startMs;
  return durationMs === 0
    ? null
    : {startMs, endMs, forwardG: forwardSum / durationMs, leftG: leftSum / durationMs};
}

/**
 * Finds how far GPS lags behind the accelerometer: the delay with the least squared error, each
 * delay taking the axes that suit it best. It therefore needs no orientation.
 */
export class GpsLatencyEstimator {
  latencyMs = TYPICAL_LATENCY_MS;
  /** The largest latency that the data has not ruled out. */
  maxPlausibleLatencyMs = MAX_LATENCY_MS;

  private readonly candidates = createCandidates();
  private processedUntilMs = -Infinity;
  private blockEndMs = -Infinity;

  constructor(private readonly buffer: AccelerationBuffer) {}

  get isKnown(): boolean {
    return this.maxPlausibleLatencyMs - this.latencyMs <= MAX_KNOWN_SPREAD_MS;
  }

  /** Takes in the intervals that are new and whose samples have arrived. */
  update(intervals: readonly GpsInterval[]): void {
    let index = intervals.length;
    while (index > 0 && intervals[index - 1].endMs > this.processedUntilMs) {
      index -= 1;
    }
    for (; index < intervals.length && intervals[index].endMs <= this.buffer.endMs; index += 1) {
      const interval = intervals[index];
      this.processedUntilMs = interval.endMs;
      const baseline = averagePreceding(
        intervals,
        index,
        Math.max(interval.startMs - BASELINE_MS, this.buffer.startMs + MAX_LATENCY_MS),
      );
      if (interval.endMs > this.blockEndMs) {
        this.startBlock(interval.startMs);
      }
      if (baseline !== null) {
        this.addChange(baseline, interval);
      }
    }
  }

  private startBlock(startMs: number): void {
    this.blockEndMs = startMs + BLOCK_MS;
    for (const candidate of this.candidates) {
      candidate.partialError = calculateError(candidate) * (1 - BLOCK_MS / MEMORY_MS);
      candidate.forwardProducts = candidate.leftProducts = ZERO_VECTOR;
    }
  }

  private addChange(baseline: GpsInterval, {startMs, endMs, forwardG, leftG}: GpsInterval): void {
    const {buffer} = this;
    const forwardChangeG = forwardG - baseline.forwardG;
    const leftChangeG = leftG - baseline.leftG;
    const gpsChangeG = Math.hypot(forwardChangeG, leftChangeG);
    if (gpsChangeG < MIN_CHANGE_G) {
      return;
    }
    const gpsFactor = Math.min(MAX_CHANGE_G / gpsChangeG, 1);
    for (const candidate of this.candidates) {
      const {latencyMs, forwardProducts, leftProducts} = candidate;
      const change = subtract(
        buffer.getMean(startMs - latencyMs, endMs - latencyMs),
        buffer.getMean(baseline.startMs - latencyMs, startMs - latencyMs),
      );
      const changeG = norm(change);
      const measuredFactor = changeG > MAX_CHANGE_G ? MAX_CHANGE_G / changeG : 1;
      const factor = measuredFactor * gpsFactor;
      candidate.partialError += (changeG * measuredFactor) ** 2;
      candidate.forwardProducts = addScaled(forwardProducts, change, forwardChangeG * factor);
      candidate.leftProducts = addScaled(leftProducts, change, leftChangeG * factor);
    }
    this.selectLatency();
  }

  private selectLatency(): void {
    let bestError = Infinity;
    for (const candidate of this.candidates) {
      const {latencyMs} = candidate;
      const error =
        calculateError(candidate) + PRIOR_PENALTY * Math.abs(latencyMs - TYPICAL_LATENCY_MS);
      if (error < bestError) {
        bestError = error;
        this.latencyMs = latencyMs;
      }
      if (error < bestError + PLAUSIBLE_ERROR_MARGIN) {
        this.maxPlausibleLatencyMs = latencyMs;
      }
    }
  }
}
