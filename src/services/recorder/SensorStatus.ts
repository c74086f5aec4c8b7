import type {MotionCoverage} from '../../domain/drive/MotionCoverage';
import type {Fix} from '../../domain/drive/sensorData';
import {isPreciseFix} from '../../domain/location/fixQuality';
import {SECOND_MS} from '../../domain/units';
import type {GpsQuality, MotionAccess} from './recorderState';

const FIRST_SAMPLE_TIMEOUT_MS = 5 * SECOND_MS;
const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** What the drive screen tells the driver about the two sensors. */
export class SensorStatus {
  private lastFix: Fix | null = null;
  private hasMotionError = false;

  constructor(
    private readonly coverage: MotionCoverage,
    private readonly startedAt: number,
  ) {}

  addFix(fix: Fix): void {
    this.lastFix = fix;
  }

  reportMotionError(): void {
    this.hasMotionError = true;
  }

  getGpsQuality(now: number): GpsQuality {
    if (this.lastFix === null) {
      return 'searching';
    }
    if (now - this.lastFix.timestampMs > FIX_TIMEOUT_MS) {
      return 'lost';
    }
    return isPreciseFix(this.lastFix) ? 'good' : 'weak';
  }

  getMotionAccess(now: number): MotionAccess {
    if (this.hasMotionError) {
      return 'unavailable';
    }
    if (!this.coverage.hasSamples && now - this.startedAt < FIRST_SAMPLE_TIMEOUT_MS) {
      return 'pending';
    }
    return this.coverage.isGapOpen(now) ? 'unavailable' : 'available';
  }
}
