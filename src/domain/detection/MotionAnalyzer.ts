import type {Fix, MotionSample} from '../drive/sensorData';
import {SECOND_MS, STANDARD_GRAVITY} from '../units';
import type {Impact, MotionListener} from './maneuver';

/** Detects brakes and accelerations from GPS speed, and impacts from the accelerometer. */
export class MotionAnalyzer {
  private previousFix: Fix | null = null;
  private lastManeuverMs = -Infinity;
  private impact: Impact | null = null;

  constructor(private readonly listener: MotionListener) {}

  addSample({timestampMs, x, y, z}: MotionSample): void {
    const peakG = Math.sqrt(x * x + y * y + z * z) / STANDARD_GRAVITY - 1;
    if (peakG >= 1.9 && timestampMs - (this.impact?.timestampMs ?? -Infinity) > SECOND_MS) {
      this.impact = {timestampMs, peakG};
      this.listener.onImpact(this.impact);
    }
  }

  addFix(fix: Fix): void {
    const previous = this.previousFix;
    this.previousFix = fix;
    if (previous === null || previous.speedMps === null || fix.speedMps === null) {
      return;
    }
    const durationS = (fix.timestampMs - previous.timestampMs) / SECOND_MS;
    const forwardG = (fix.speedMps - previous.speedMps) / durationS / STANDARD_GRAVITY;
    if (Math.abs(forwardG) >= 0.19) {
      if (fix.timestampMs - this.lastManeuverMs > 2 * SECOND_MS && forwardG < 0) {
        const {timestampMs} = previous;
        this.listener.onThresholdCrossing(timestampMs);
        this.listener.onManeuver({type: 'hardBrake', timestampMs, peakG: -forwardG});
      }
      this.lastManeuverMs = fix.timestampMs;
    }
  }

  flush(): void {
    this.previousFix = null;
  }
}
