import {z} from 'zod';
import {Emitter} from '../../domain/Emitter';
import type {PushMessage} from '../../ports/PushGateway';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {Session} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {createCacheStore, type CacheStore} from './createCacheStore';
import type {FamilyFeed} from './FamilyFeed';

const announcedStateSchema = z.object({
  /** By `activationId`: the `createdAt` of the newest message that was shown. */
  announcedUntil: z.record(z.string(), z.number()),
});

interface NotificationOptions extends Pick<
  CoreServices,
  'createPushGateway' | 'notifier' | 'storage' | 't'
> {
  feed: FamilyFeed;
}

/** The driver to open, or null for the Family tab. */
type PressTarget = string | null;

/** The shade holds one notification per link, the newest. */
function getNotificationId(activationId: string): string {
  return `family/${activationId}`;
}

function warnOfFailure(error: unknown): void {
  console.warn('Could not update a family notification', error);
}

/** Turns push messages into feed items and system notifications. */
export class FamilyNotifications implements Startable {
  private readonly announced: CacheStore<z.infer<typeof announcedStateSchema>>;
  private readonly presses = new Emitter<PressTarget>();
  private heldPress: {target: PressTarget} | null = null;

  constructor(private readonly options: NotificationOptions) {
    this.announced = createCacheStore(options.storage, 'family/announced', announcedStateSchema, {
      announcedUntil: {},
    });
  }

  start(): Unsubscribe {
    const {feed, notifier} = this.options;
    return combineSubscriptions(
      notifier.onPress(data => this.handlePress(data)),
      // Reading, a withdrawal and unlinking each remove unread items.
      feed.unread.subscribe(({items}, previous) => {
        const settledIds = new Set(previous.items.map(item => item.activationId));
        items.forEach(item => settledIds.delete(item.activationId));
        settledIds.forEach(id => notifier.cancel(getNotificationId(id)).catch(warnOfFailure));
      }),
    );
  }

  listen({firestore, uid}: Session): Unsubscribe {
    const gateway = this.options.createPushGateway(firestore);
    gateway.register(uid);
    return gateway.onMessage(message => {
      this.options.feed.add(message);
      this.announce(message);
    });
  }

  /** A press from before the first subscription, such as the one that launched the app, is held. */
  onPress(listener: (driverId: PressTarget) => void): Unsubscribe {
    const {heldPress} = this;
    this.heldPress = null;
    if (heldPress) {
      listener(heldPress.target);
    }
    return this.presses.subscribe(listener);
  }

  /** The text has no score or grade, since a locked screen shows it. */
  private announce(message: PushMessage): void {
    const {feed, notifier, t} = this.options;
    const {activationId, createdAt, senderId, senderName, type} = message;
    const {announcedUntil} = this.announced.getState();
    if (createdAt <= (announcedUntil[activationId] ?? 0) || !feed.isUnread(message)) {
      return;
    }
    this.announced.update({announcedUntil: {...announcedUntil, [activationId]: createdAt}});
    notifier
      .display({
        id: getNotificationId(activationId),
        channel: {id: 'family', name: t('family.notification.channel')},
        title: t(`family.feed.${type}`, {name: senderName}),
        body: t('family.notification.body'),
        data: {familyEvent: type, senderId},
      })
      .catch(warnOfFailure);
  }

  private handlePress(data: Record<string, string>): void {
    if (!('familyEvent' in data)) {
      return;
    }
    const target = data.familyEvent === 'watcherLinked' ? null : data.senderId;
    if (this.presses.listenerCount > 0) {
      this.presses.emit(target);
    } else {
      this.heldPress = {target};
    }
  }
}
