import type {MotionSample} from '../drive/sensorData';
import {MINUTE_MS, STANDARD_GRAVITY} from '../units';
import type {Vector} from './vector';

export const FRAME_MS = 50;

/** Long enough to return to a manoeuvre in a tunnel once the forward axis is known. */
export const BUFFER_DURATION_MS = 5 * MINUTE_MS;
const FRAME_CAPACITY = BUFFER_DURATION_MS / FRAME_MS;
const AXIS_COUNT = 3;

/**
 * The recent past of an unbroken run of samples. It stores their running integral at fixed frames,
 * so the mean over any span costs one subtraction at any sampling rate.
 */
export class AccelerationBuffer {
  /** The time of the oldest frame. */
  startMs = 0;
  /** The time of the newest frame. */
  endMs = 0;

  private readonly integrals = new Float64Array(FRAME_CAPACITY * AXIS_COUNT);
  private originMs = 0;
  private lastSampleMs = 0;
  private frameCount = 0;
  private integralX = 0;
  private integralY = 0;
  private integralZ = 0;

  restart(timestampMs: number): void {
    this.originMs = this.startMs = this.endMs = this.lastSampleMs = timestampMs;
    this.integralX = this.integralY = this.integralZ = 0;
    this.integrals.fill(0, 0, AXIS_COUNT);
    this.frameCount = 1;
  }

  /** A sample stands for the time since the previous one. */
  add({timestampMs, x, y, z}: MotionSample): void {
    const elapsedMs = timestampMs - this.lastSampleMs;
    this.lastSampleMs = timestampMs;
    this.integralX += x * elapsedMs;
    this.integralY += y * elapsedMs;
    this.integralZ += z * elapsedMs;
    while (timestampMs >= this.endMs + FRAME_MS) {
      this.endMs += FRAME_MS;
      const overshootMs = timestampMs - this.endMs;
      const offset = (this.frameCount % FRAME_CAPACITY) * AXIS_COUNT;
      this.integrals[offset] = this.integralX - x * overshootMs;
      this.integrals[offset + 1] = this.integralY - y * overshootMs;
      this.integrals[offset + 2] = this.integralZ - z * overshootMs;
      this.frameCount += 1;
      if (this.frameCount > FRAME_CAPACITY) {
        this.startMs += FRAME_MS;
      }
    }
  }

  contains(startMs: number, endMs: number): boolean {
    return startMs >= this.startMs && endMs <= this.endMs;
  }

  /** The mean in g. The buffer must contain the span, which must be at least one frame long. */
  getMean(startMs: number, endMs: number): Vector {
    const {integrals, originMs} = this;
    const startFrame = Math.round((startMs - originMs) / FRAME_MS);
    const endFrame = Math.round((endMs - originMs) / FRAME_MS);
    const start = (startFrame % FRAME_CAPACITY) * AXIS_COUNT;
    const end = (endFrame % FRAME_CAPACITY) * AXIS_COUNT;
    const divisor = (endFrame - startFrame) * FRAME_MS * STANDARD_GRAVITY;
    return {
      x: (integrals[end] - integrals[start]) / divisor,
      y: (integrals[end + 1] - integrals[start + 1]) / divisor,
      z: (integrals[end + 2] - integrals[start + 2]) / divisor,
    };
  }
}
