import type {Fix} from '../drive/sensorData';
import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import {SECOND_MS, STANDARD_GRAVITY} from '../units';
import {MIN_DRIVING_SPEED_MPS} from './thresholds';

/** The car's mean acceleration between two fixes. Times include the GPS latency. */
export interface GpsInterval {
  startMs: number;
  endMs: number;
  forwardG: number;
  leftG: number;
  /** The car was driving without a known heading, so `leftG` is 0 whether it turned or not. */
  lacksHeading?: boolean;
}

interface Velocity {
  timestampMs: number;
  speedMps: number;
  headingDeg: number | null;
}

/** Over a shorter interval, the noise of two fixes exceeds the change between them. */
const MIN_INTERVAL_MS = 700;
/** A longer interval is an outage. */
const MAX_INTERVAL_MS = 3500;
/** Beyond the grip of tyres, so one of the two fixes is wrong. */
const MAX_PLAUSIBLE_G = 1.8;
const HISTORY_MS = 20 * SECOND_MS;

/** Speed times the change of heading, or null if unknown. At walking speed the heading is noise. */
function calculateLeftVelocityChange(from: Velocity, to: Velocity): number | null {
  if (Math.min(from.speedMps, to.speedMps) < MIN_DRIVING_SPEED_MPS) {
    return 0;
  }
  if (from.headingDeg === null || to.headingDeg === null) {
    return null;
  }
  const clockwiseDeg = ((to.headingDeg - from.headingDeg + 540) % 360) - 180;
  return (-clockwiseDeg * RADIANS_PER_DEGREE * (from.speedMps + to.speedMps)) / 2;
}

function createInterval(from: Velocity, to: Velocity): GpsInterval | null {
  const durationMs = to.timestampMs - from.timestampMs;
  const mpsPerG = (durationMs / SECOND_MS) * STANDARD_GRAVITY;
  const leftChangeMps = calculateLeftVelocityChange(from, to);
  const forwardG = (to.speedMps - from.speedMps) / mpsPerG;
  const leftG = (leftChangeMps ?? 0) / mpsPerG;
  if (durationMs > MAX_INTERVAL_MS || Math.hypot(forwardG, leftG) > MAX_PLAUSIBLE_G) {
    return null;
  }
  const lacksHeading = leftChangeMps === null;
  return {startMs: from.timestampMs, endMs: to.timestampMs, forwardG, leftG, lacksHeading};
}

/** The recent speed and acceleration of the car according to GPS. */
export class GpsTrack {
  /** Oldest first. */
  readonly intervals: GpsInterval[] = [];

  private lastVelocity: Velocity | null = null;
  private lastDrivingMs = -Infinity;

  addFix({timestampMs, speedMps, headingDeg}: Fix): void {
    const previous = this.lastVelocity;
    if (speedMps === null || timestampMs - (previous?.timestampMs ?? -Infinity) < MIN_INTERVAL_MS) {
      return;
    }
    this.lastVelocity = {timestampMs, speedMps, headingDeg};
    if (speedMps >= MIN_DRIVING_SPEED_MPS) {
      this.lastDrivingMs = timestampMs;
    }
    const interval = previous && createInterval(previous, this.lastVelocity);
    if (interval !== null) {
      this.intervals.push(interval);
      while (this.intervals[0].endMs < timestampMs - HISTORY_MS) {
        this.intervals.shift();
      }
    }
  }

  /** In an outage, the last known speed holds. */
  hasDrivenSince(timestampMs: number): boolean {
    return this.lastDrivingMs >= Math.min(timestampMs, this.lastVelocity?.timestampMs ?? Infinity);
  }
}
