import type {Clock} from '../../ports/Clock';

/** Epoch time that agrees with the wall clock when the drive starts, and ignores its later jumps. */
export class DriveClock {
  readonly startedAt: number;

  private readonly monotonicOffsetMs: number;

  constructor(private readonly clock: Clock) {
    this.startedAt = Math.round(clock.now());
    this.monotonicOffsetMs = this.startedAt - clock.monotonicNow();
  }

  now(): number {
    return this.clock.monotonicNow() + this.monotonicOffsetMs;
  }

  fromWallTime(wallTimeMs: number): number {
    return wallTimeMs + (this.now() - this.clock.now());
  }

  toWallTime(driveTimeMs: number): number {
    return Math.round(driveTimeMs - (this.now() - this.clock.now()));
  }
}
