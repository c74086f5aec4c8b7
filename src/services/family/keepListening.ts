import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway, Session} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import {RetryingTask} from '../firebase/RetryingTask';
import type {RefreshCore} from './RefreshTask';

/**
 * Opens Firestore listeners once there is a session. The SDK reconnects them after an outage but
 * ends them on an error, so they are then opened again, with backoff.
 */
export function keepListening(
  core: RefreshCore,
  firebase: FirebaseGateway,
  listen: (session: Session, onError: (error: unknown) => void) => Unsubscribe,
): Unsubscribe {
  let stopListeners: Unsubscribe | null = null;
  const closeListeners = (): void => stopListeners?.();
  const task = new RetryingTask(core, async () => {
    const session = await firebase.getSession();
    const error = await new Promise(resolve => {
      stopListeners = listen(session, resolve);
    });
    closeListeners();
    firebase.reportError(error);
    throw error;
  });
  return combineSubscriptions(task.start(), closeListeners);
}
