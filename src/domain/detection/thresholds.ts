import type {ManeuverType} from './maneuver';

export interface Threshold {
  levelG: number;
  durationMs: number;
}

export type ManeuverThresholds = Record<ManeuverType, Threshold>;

export const MANEUVER_THRESHOLDS: ManeuverThresholds = {
  hardBrake: {levelG: 0.35, durationMs: 500},
  hardAccel: {levelG: 0.3, durationMs: 500},
  sharpTurn: {levelG: 0.4, durationMs: 300},
};

/** Faster than a brisk walk. */
export const MIN_DRIVING_SPEED_MPS = 2;

export function isManeuverType(type: string): type is ManeuverType {
  return type in MANEUVER_THRESHOLDS;
}
