import {SECOND_MS} from '../units';
import type {AccelerationBuffer} from './AccelerationBuffer';
import type {GpsInterval} from './GpsTrack';
import type {Vector} from './vector';

/** A GPS interval, moved onto the accelerometer's clock, with what the accelerometer measured. */
export interface Observation extends GpsInterval {
  /** The mean in the device frame, in g, including gravity. */
  measured: Vector;
  /** The duration in seconds, tapered to 0 at `WINDOW_RADIUS_MS` from the window's centre. */
  weight: number;
}

/** Long enough to average out GPS noise, short enough to follow the slope of the road. */
const WINDOW_RADIUS_MS = 6 * SECOND_MS;

export function collectObservations(
  buffer: AccelerationBuffer,
  intervals: readonly GpsInterval[],
  centerMs: number,
  latencyMs: number,
): Observation[] {
  const observations: Observation[] = [];
  for (const interval of intervals) {
    const startMs = interval.startMs - latencyMs;
    const endMs = interval.endMs - latencyMs;
    const taper = 1 - Math.abs((startMs + endMs) / 2 - centerMs) / WINDOW_RADIUS_MS;
    if (taper > 0 && buffer.contains(startMs, endMs)) {
      observations.push({
        startMs,
        endMs,
        forwardG: interval.forwardG,
        leftG: interval.leftG,
        measured: buffer.getMean(startMs, endMs),
        weight: (taper * (endMs - startMs)) / SECOND_MS,
      });
    }
  }
  return observations;
}
