import type {Clock} from '../../src/ports/Clock';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

interface Timer {
  dueAt: number;
  intervalMs: number | null;
  callback: () => void;
}

/** A clock that moves only through `advance`. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private originEpochMs: number = Date.now()) {}

  now(): number {
    return this.originEpochMs + this.elapsedMs;
  }

  monotonicNow(): number {
    return this.elapsedMs;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.addTimer({
      dueAt: this.elapsedMs + Math.max(delayMs, 0),
      intervalMs: null,
      callback,
    });
  }

  setInterval(callback: () => void, intervalMs: number): Unsubscribe {
    return this.addTimer({dueAt: this.elapsedMs + intervalMs, intervalMs, callback});
  }

  /** Moves time forward and runs the timers that fall due, in order. */
  advance(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.elapsedMs = timer.dueAt;
      if (timer.intervalMs === null) {
        this.timers.delete(timer);
      } else {
        timer.dueAt += timer.intervalMs;
      }
      timer.callback();
    }
    this.elapsedMs = endMs;
  }

  /** Shifts the wall clock alone, as a manual or network time change does. */
  shiftWallClock(offsetMs: number): void {
    this.originEpochMs += offsetMs;
  }

  private addTimer(timer: Timer): Unsubscribe {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findDueTimer(endMs: number): Timer | null {
    let earliest: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueAt <= endMs && (earliest === null || timer.dueAt < earliest.dueAt)) {
        earliest = timer;
      }
    }
    return earliest;
  }
}
