import type {FeedItem} from '../domain/sharing/feedItem';
import type {Unsubscribe} from './Unsubscribe';

/** One notification that the server wrote for this user. */
export type PushMessage = FeedItem;

export interface PushGateway {
  /** Names the recipient; call it before `onMessage`. Without a push vendor it is the user ID. */
  register(token: string): void;
  /**
   * Delivers the latest messages, newest first, and then each new one. A message can repeat.
   * When push is unavailable, nothing is delivered.
   */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
