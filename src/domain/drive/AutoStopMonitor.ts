import {KMH_PER_MPS, MINUTE_MS} from '../units';
import type {DriveMode} from './drive';
import type {Fix} from './sensorData';

const MIN_DRIVING_SPEED_MPS = 10 / KMH_PER_MPS;
/** Fewer consecutive fixes at driving speed are noise, which is common on foot and indoors. */
const MIN_DRIVING_FIX_COUNT = 3;
const SLOW_TIMEOUT_MS: Record<DriveMode, number> = {
  pocket: 10 * MINUTE_MS,
  dashcam: 30 * MINUTE_MS,
};
const NO_FIX_TIMEOUT_MS = 30 * MINUTE_MS;
/** A longer interval between fixes, as in a tunnel, is not known to be slow. */
const MAX_SLOW_INTERVAL_MS = MINUTE_MS;

export type AutoStopCause = 'parked' | 'noFix';

/** Decides when a drive that the driver did not stop is over. */
export class AutoStopMonitor {
  private lastFixAt: number;
  private slowDurationMs = 0;
  private drivingFixCount = 0;

  constructor(
    private readonly mode: DriveMode,
    startedAt: number,
  ) {
    this.lastFixAt = startedAt;
  }

  /** Whether the latest fix is part of the drive proper, rather than of a tail to be removed. */
  get isDriving(): boolean {
    return this.drivingFixCount >= MIN_DRIVING_FIX_COUNT;
  }

  addFix({timestampMs, speedMps}: Fix): void {
    const intervalMs = timestampMs - this.lastFixAt;
    this.lastFixAt = timestampMs;
    this.drivingFixCount = (speedMps ?? 0) >= MIN_DRIVING_SPEED_MPS ? this.drivingFixCount + 1 : 0;
    if (this.isDriving) {
      this.slowDurationMs = 0;
    } else if (this.drivingFixCount === 0 && intervalMs <= MAX_SLOW_INTERVAL_MS) {
      this.slowDurationMs += intervalMs;
    }
  }

  findStopCause(now: number): AutoStopCause | null {
    if (this.slowDurationMs >= SLOW_TIMEOUT_MS[this.mode]) {
      return 'parked';
    }
    return now - this.lastFixAt >= NO_FIX_TIMEOUT_MS ? 'noFix' : null;
  }
}
