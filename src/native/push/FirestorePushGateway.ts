import {collection, limit, onSnapshot, orderBy, query, type Firestore} from 'firebase/firestore';
import {getNotificationsPath} from '../../domain/api/paths';
import {toFeedItems} from '../../domain/sharing/feedItem';
import type {PushGateway, PushMessage} from '../../ports/PushGateway';
import type {Unsubscribe} from '../../ports/Unsubscribe';

/** The most messages that are delivered after the app was closed or offline. */
const BACKLOG_LIMIT = 5;

/** Listens to the user's notification documents, so it delivers only while the app runs. */
export class FirestorePushGateway implements PushGateway {
  private uid: string | null = null;

  constructor(private readonly firestore: Firestore) {}

  register(token: string): void {
    this.uid = token;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    if (this.uid === null) {
      throw new Error('PushGateway.onMessage was called before register');
    }
    const notifications = collection(this.firestore, getNotificationsPath(this.uid));
    return onSnapshot(
      query(notifications, orderBy('createdAt', 'desc'), limit(BACKLOG_LIMIT)),
      snapshot => {
        const additions = snapshot.docChanges().filter(change => change.type === 'added');
        toFeedItems(additions.map(change => change.doc)).forEach(message => handler(message));
      },
      error => console.warn('The notification listener stopped', error),
    );
  }
}
