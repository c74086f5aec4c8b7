import {clamp} from '../math';
import {type AccelerationBuffer, FRAME_MS} from './AccelerationBuffer';
import {dot, type Vector} from './vector';
import type {VehicleFrame} from './vehicleFrame';

/** Vibration is stated as the standard deviation of means over this span. */
const BIN_MS = 200;
const RADIUS_MS = 3000;
/** The median absolute second difference of white noise, in standard deviations: 0.6745 × √6. */
const MEDIAN_SECOND_DIFFERENCE = 1.652;
/** The averaging span grows, up to `MAX_SPAN_MS`, until vibration leaves this error in its mean. */
const TARGET_ERROR_G = 0.025;
const MAX_SPAN_MS = 1000;
/** The margin is this many times the error beyond what every mounted phone has. */
const MARGIN_FACTOR = 1.25;
const NEGLIGIBLE_ERROR_G = 0.012;
/** Each end of a span must hold the level by itself. The ends take this share of a span's growth. */
const MIN_EDGE_MS = 100;
const EDGE_GROWTH_SHARE = 0.4;

/** How to test a threshold at the present level of vibration. */
export interface Averaging {
  spanMs: number;
  /** How much vibration may have added to the mean of the span. */
  marginG: number;
  edgeMs: number;
  /** How much vibration may have taken from the mean of an edge. */
  edgeAllowanceG: number;
}

/** The horizontal noise around `centerMs`, in g. Second differences leave manoeuvres out. */
export function measureVibration(
  buffer: AccelerationBuffer,
  {forward, left}: VehicleFrame,
  centerMs: number,
): number {
  const endMs = Math.min(centerMs + RADIUS_MS, buffer.endMs);
  const means: Vector[] = [];
  let binStartMs = Math.max(centerMs - RADIUS_MS, buffer.startMs);
  for (; binStartMs + BIN_MS <= endMs; binStartMs += BIN_MS) {
    means.push(buffer.getMean(binStartMs, binStartMs + BIN_MS));
  }
  const secondDifferences = [forward, left].flatMap(axis => {
    const values = means.map(mean => dot(mean, axis));
    return values
      .slice(2)
      .map((value, index) => Math.abs(value - 2 * values[index + 1] + values[index]));
  });
  const sorted = Float64Array.from(secondDifferences).sort();
  return (sorted[Math.floor(sorted.length / 2)] ?? 0) / MEDIAN_SECOND_DIFFERENCE;
}

function roundToFrame(durationMs: number): number {
  return Math.round(durationMs / FRAME_MS) * FRAME_MS;
}

/** A quiet phone is averaged over the threshold's own duration, a shaking one over longer. */
export function chooseAveraging(minSpanMs: number, vibrationG: number): Averaging {
  const estimateError = (durationMs: number): number => vibrationG * Math.sqrt(BIN_MS / durationMs);
  const neededMs = BIN_MS * (vibrationG / TARGET_ERROR_G) ** 2;
  const spanMs = roundToFrame(clamp(neededMs, minSpanMs, MAX_SPAN_MS));
  const edgeMs = MIN_EDGE_MS + roundToFrame((spanMs - minSpanMs) * EDGE_GROWTH_SHARE);
  return {
    spanMs,
    marginG: MARGIN_FACTOR * Math.max(estimateError(spanMs) - NEGLIGIBLE_ERROR_G, 0),
    edgeMs,
    edgeAllowanceG: estimateError(edgeMs),
  };
}
