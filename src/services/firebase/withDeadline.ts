import type {Clock} from '../../ports/Clock';
import {ConnectionError} from './connectionErrors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects after `REQUEST_TIMEOUT_MS`. The request is not cancelled and can still take effect. */
export function withDeadline<Result>(clock: Clock, request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(
      () => reject(new ConnectionError('timeout')),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(cancelTimer);
  });
}
