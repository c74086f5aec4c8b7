import {MINUTE_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {isConnectionError, isPermissionDenied} from './connectionErrors';

export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `action` on start, on reconnection, on return to the foreground and on `request`, and
 * retries it with backoff while it rejects. Runs never overlap, and none begins while offline.
 * `action` must resolve without a request when it has nothing to do.
 */
export class RetryingTask implements Startable {
  private isStarted = false;
  private isRunning = false;
  private isRequested = false;
  private failureCount = 0;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly core: Pick<CoreServices, 'clock' | 'connectivity' | 'lifecycle'>,
    private readonly action: () => Promise<void>,
  ) {}

  start(): Unsubscribe {
    const {connectivity, lifecycle} = this.core;
    this.isStarted = true;
    this.request();
    return combineSubscriptions(
      connectivity.subscribe(({isOnline}, previous) => {
        if (isOnline && !previous.isOnline) {
          this.failureCount = 0;
          this.request();
        }
      }),
      lifecycle.subscribe(isInForeground => isInForeground && this.request()),
      () => {
        this.isStarted = false;
        this.cancelRetry?.();
      },
    );
  }

  /** Runs `action` now, or once more after the current run. */
  request(): void {
    this.isRequested = true;
    if (this.isStarted && !this.isRunning && this.core.connectivity.getState().isOnline) {
      void this.run();
    }
  }

  private async run(): Promise<void> {
    this.cancelRetry?.();
    this.isRequested = false;
    this.isRunning = true;
    try {
      await this.action();
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.isRunning = false;
    if (this.isRequested) {
      this.request();
    }
  }

  private scheduleRetry(error: unknown): void {
    if (!this.isStarted) {
      return;
    }
    if (!isConnectionError(error) && !isPermissionDenied(error)) {
      console.warn('A background task failed and will be retried', error);
    }
    this.failureCount += 1;
    const delayMs = calculateRetryDelayMs(this.failureCount);
    this.cancelRetry = this.core.clock.setTimeout(() => this.request(), delayMs);
  }
}
