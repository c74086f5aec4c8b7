import {SECOND_MS} from '../units';
import type {Observation} from './observations';
import type {VehicleFrame} from './vehicleFrame';

/** The drive is analysed in steps of this length, each with its own vehicle frame. */
export const STEP_MS = SECOND_MS;

/** One step of the drive, ready for the thresholds. */
export interface AlignedStep {
  startMs: number;
  frame: VehicleFrame;
  gravityErrorG: number;
  /** The window around the step. Empty in a GPS outage. */
  observations: readonly Observation[];
  /** How much GPS and the accelerometer have lately differed over one interval. */
  mismatchG: number;
}
