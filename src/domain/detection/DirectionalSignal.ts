import {type AccelerationBuffer, FRAME_MS} from './AccelerationBuffer';
import {dot, type Vector} from './vector';
import type {Averaging} from './vibration';

/**
 * The acceleration along one horizontal direction of the car, in g. Each method takes the start of
 * one averaging span. `axis` is at right angles to gravity, so gravity drops out.
 */
export class DirectionalSignal {
  constructor(
    private readonly buffer: AccelerationBuffer,
    readonly axis: Vector,
    readonly averaging: Averaging,
  ) {}

  /** The start of the last span whose samples have arrived. */
  get lastStartMs(): number {
    return this.buffer.endMs - this.averaging.spanMs;
  }

  getMean(startMs: number, spanMs = this.averaging.spanMs): number {
    return dot(this.buffer.getMean(startMs, startMs + spanMs), this.axis);
  }

  /** The level that holds throughout the span. A brief, strong jolt raises only the mean. */
  getSustainedLevel(startMs: number): number {
    const {spanMs, marginG, edgeMs, edgeAllowanceG} = this.averaging;
    const edgeG = Math.min(
      this.getMean(startMs, edgeMs),
      this.getMean(startMs + spanMs - edgeMs, edgeMs),
    );
    return Math.min(this.getMean(startMs), edgeG + edgeAllowanceG) - marginG;
  }

  /** The highest mean from `fromMs` until the signal falls below `floorG` or the samples end. */
  findPeak(fromMs: number, floorG: number): number {
    let peakG = floorG;
    for (let startMs = fromMs; startMs <= this.lastStartMs; startMs += FRAME_MS) {
      const meanG = this.getMean(startMs);
      if (meanG < floorG) {
        break;
      }
      peakG = Math.max(peakG, meanG);
    }
    return peakG;
  }
}
