export type ManeuverType = 'hardBrake' | 'hardAccel' | 'sharpTurn';

export interface Maneuver {
  type: ManeuverType;
  /** When the manoeuvre began, on the samples' clock. */
  timestampMs: number;
  peakG: number;
}

export interface Impact {
  timestampMs: number;
  /** Peak acceleration beyond gravity. */
  peakG: number;
}

export interface MotionListener {
  /** A threshold was crossed. `onManeuver` may follow, about 4 s plus the GPS latency later. */
  onThresholdCrossing(timestampMs: number): void;
  onManeuver(maneuver: Maneuver): void;
  onImpact(impact: Impact): void;
}
