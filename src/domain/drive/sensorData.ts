import type {LatLng} from '../geo/coordinates';

/** Device-frame acceleration in m/s², including gravity: +9.8 along the axis that points up. */
export interface MotionSample {
  /** Epoch milliseconds. */
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

/** A position as the platform reports it. Null means unknown; Android reports unknown as 0. */
export interface RawFix extends LatLng {
  /** Epoch milliseconds. */
  timestampMs: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** A `RawFix` that passed validation. Speed and heading are checked against displacement. */
export type Fix = RawFix;
