import {SECOND_MS} from '../units';

/** A longer interval between accelerometer samples is a gap. */
const MAX_SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

/** Keeps account of the time for which a drive has no accelerometer samples. */
export class MotionCoverage {
  hasSamples = false;

  private lastSampleAt: number;
  private closedGapsMs = 0;
  private readonly closedGaps: {startedAt: number; endedAt: number}[] = [];

  constructor(startedAt: number) {
    this.lastSampleAt = startedAt;
  }

  /** Returns false, and ignores the sample, when `at` is not after the previous sample. */
  addSample(at: number): boolean {
    const intervalMs = at - this.lastSampleAt;
    if (intervalMs <= 0) {
      return false;
    }
    if (intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      this.closedGapsMs += intervalMs;
      this.closedGaps.push({startedAt: this.lastSampleAt, endedAt: at});
    }
    this.lastSampleAt = at;
    this.hasSamples = true;
    return true;
  }

  /** The total length of the gaps up to `now`. */
  getMissingMs(now: number): number {
    return this.closedGapsMs + (this.isGapOpen(now) ? now - this.lastSampleAt : 0);
  }

  isGapOpen(now: number): boolean {
    return now - this.lastSampleAt > MAX_SAMPLE_INTERVAL_MS;
  }

  isCovered(at: number, now: number): boolean {
    const isInOpenGap = at > this.lastSampleAt && this.isGapOpen(now);
    const isInClosedGap = this.closedGaps.some(gap => at > gap.startedAt && at < gap.endedAt);
    return this.hasSamples && !isInOpenGap && !isInClosedGap;
  }
}
