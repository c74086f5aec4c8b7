import type {MotionSample} from '../drive/sensorData';
import {SECOND_MS, STANDARD_GRAVITY} from '../units';
import type {GpsTrack} from './GpsTrack';
import type {Impact} from './maneuver';
import {distance, scale, type Vector} from './vector';

const IMPACT_G = 2.5;
/** The car must have been moving within this time before an impact. */
const RECENT_DRIVING_MS = 5 * SECOND_MS;
/** An impact is reported when it has passed, or else after this time. */
const MAX_REPORT_DELAY_MS = 200;
/** The shocks of one collision are one impact. */
const COLLISION_MS = 2 * SECOND_MS;
const FREE_FALL_G = 0.35;
/** A fall of about 10 cm. Vibration passes through 0 g more briefly. */
const MIN_FREE_FALL_MS = 140;
/** A dropped phone lands and stops bouncing within this time. */
const LANDING_MS = SECOND_MS;

/** Squared sample magnitudes in (m/s²)². Most samples lie between the two and need no more work. */
const FREE_FALL_SQUARED = (FREE_FALL_G * STANDARD_GRAVITY) ** 2;
const POSSIBLE_IMPACT_SQUARED = ((IMPACT_G - 1.1) * STANDARD_GRAVITY) ** 2;

interface ImpactListener {
  onImpact(impact: Impact): void;
  /** The phone is falling, and will be at rest by `landedAtMs`. */
  onDrop(landedAtMs: number): void;
}

/** Tells a collision from a dropped phone, whose shock follows a free fall. */
export class ImpactDetector {
  private pendingImpact: Impact | null = null;
  private lastSupportedMs = Infinity;
  private ignoreUntilMs = -Infinity;

  constructor(
    private readonly track: GpsTrack,
    private readonly listener: ImpactListener,
  ) {}

  /** `gravity` is in g, and `squaredMagnitude` is that of `sample`. */
  addSample(sample: MotionSample, squaredMagnitude: number, gravity: Vector): void {
    const {timestampMs} = sample;
    if (squaredMagnitude > FREE_FALL_SQUARED) {
      this.lastSupportedMs = timestampMs;
    } else if (timestampMs - this.lastSupportedMs >= MIN_FREE_FALL_MS) {
      this.ignoreUntilMs = timestampMs + LANDING_MS;
      this.listener.onDrop(this.ignoreUntilMs);
    }
    if (squaredMagnitude >= POSSIBLE_IMPACT_SQUARED || this.pendingImpact !== null) {
      this.addShock(timestampMs, distance(scale(sample, 1 / STANDARD_GRAVITY), gravity));
    }
  }

  flush(): void {
    const impact = this.pendingImpact;
    this.pendingImpact = null;
    this.lastSupportedMs = Infinity;
    if (impact !== null) {
      this.ignoreUntilMs = impact.timestampMs + COLLISION_MS;
      this.listener.onImpact(impact);
    }
  }

  private addShock(timestampMs: number, shockG: number): void {
    const impact = this.pendingImpact;
    if (impact !== null) {
      impact.peakG = Math.max(impact.peakG, shockG);
      if (shockG < IMPACT_G || timestampMs - impact.timestampMs >= MAX_REPORT_DELAY_MS) {
        this.flush();
      }
    } else if (
      shockG >= IMPACT_G &&
      timestampMs > this.ignoreUntilMs &&
      this.track.hasDrivenSince(timestampMs - RECENT_DRIVING_MS)
    ) {
      this.pendingImpact = {timestampMs, peakG: shockG};
    }
  }
}
