import {clamp} from '../math';
import {type AccelerationBuffer, FRAME_MS} from './AccelerationBuffer';
import {dot, type Vector} from './vector';
import type {VehicleFrame} from './vehicleFrame';

const VIBRATION_BIN_MS = 200;
const VIBRATION_RADIUS_MS = 3000;
/** The median absolute second difference of white noise, in standard deviations: 0.6745 × √6. */
const MEDIAN_SECOND_DIFFERENCE = 1.652;
/** The averaging span grows until vibration leaves this much error in its mean. */
const TARGET_ERROR_G = 0.025;
const MAX_SPAN_MS = 1000;
/** An error this small needs no margin. */
const NEGLIGIBLE_ERROR_G = 0.012;
const MK = 1.5;
/** The share of the span at each end that must hold the level by itself. */
const EDGE_SHARE = 0.2;
const MIN_EDGE_MS = 100;
/** The ends may be this much lower than the level, since frames and filters blur them. */
const EDGE_TOLERANCE = 0.96;
const EDGE_K = 1.5;

/** The standard deviation of the horizontal noise in 0.2 s means, in g. It ignores manoeuvres. */
export function measureVibration(
  buffer: AccelerationBuffer,
  {forward, left}: VehicleFrame,
  centerMs: number,
): number {
  const endMs = Math.min(centerMs + VIBRATION_RADIUS_MS, buffer.endMs);
  const means: Vector[] = [];
  let binStartMs = Math.max(centerMs - VIBRATION_RADIUS_MS, buffer.startMs);
  for (; binStartMs + VIBRATION_BIN_MS <= endMs; binStartMs += VIBRATION_BIN_MS) {
    means.push(buffer.getMean(binStartMs, binStartMs + VIBRATION_BIN_MS));
  }
  const secondDifferences = [forward, left].flatMap(axis => {
    const values = means.map(mean => dot(mean, axis));
    return values.slice(2).map((value, i) => Math.abs(value - 2 * values[i + 1] + values[i]));
  });
  const median = Float64Array.from(secondDifferences).sort()[secondDifferences.length >> 1];
  return (median ?? 0) / MEDIAN_SECOND_DIFFERENCE;
}

export interface Averaging {
  spanMs: number;
  /** How much vibration may have added to a mean over `spanMs`. */
  marginG: number;
}

function roundToFrame(durationMs: number): number {
  return Math.round(durationMs / FRAME_MS) * FRAME_MS;
}

/** A quiet phone is averaged over the threshold's own duration, a shaking one over longer. */
export function chooseAveraging(minSpanMs: number, vibrationG: number): Averaging {
  const neededMs = VIBRATION_BIN_MS * (vibrationG / TARGET_ERROR_G) ** 2;
  const spanMs = roundToFrame(clamp(neededMs, minSpanMs, MAX_SPAN_MS));
  const errorG = vibrationG * Math.sqrt(VIBRATION_BIN_MS / spanMs);
  return {spanMs, marginG: MK * Math.max(errorG - NEGLIGIBLE_ERROR_G, 0)};
}

/** The acceleration along one horizontal direction of the car, in g. */
export class DirectionalSignal {
  constructor(
    private readonly buffer: AccelerationBuffer,
    readonly axis: Vector,
  ) {}

  getMean(startMs: number, spanMs: number): number {
    return dot(this.buffer.getMean(startMs, startMs + spanMs), this.axis);
  }

  /** The level that holds throughout the span. A brief, strong jolt raises only the mean. */
  getSustainedLevel(startMs: number, spanMs: number, vibrationG: number): number {
    const edgeMs = Math.max(roundToFrame(spanMs * EDGE_SHARE), MIN_EDGE_MS);
    const allowanceG = EDGE_K * vibrationG * Math.sqrt(VIBRATION_BIN_MS / edgeMs);
    return Math.min(
      this.getMean(startMs, spanMs),
      this.getMean(startMs, edgeMs) / EDGE_TOLERANCE + allowanceG,
      this.getMean(startMs + spanMs - edgeMs, edgeMs) / EDGE_TOLERANCE + allowanceG,
    );
  }
}
