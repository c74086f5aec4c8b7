import {collection, limit, orderBy, query} from 'firebase/firestore';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {getNotificationsPath} from '../../domain/api/paths';
import {feedItemSchema, toFeedItems, type FeedItem} from '../../domain/sharing/feedItem';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import type {ReadonlyStore} from '../storage/persistedStore';
import {createCacheStore, type CacheStore} from './createCacheStore';
import type {FamilyLinks} from './FamilyLinks';
import {fetchDocuments} from './fetchDocuments';
import {RefreshTask, type RefreshCore} from './RefreshTask';

const FEED_LENGTH = 30;

const feedStateSchema = z.object({
  /** Newest first, and only from active links. */
  items: z.array(feedItemSchema),
  /** By `activationId`: the `createdAt` of the newest item that the user has seen. */
  readUntil: z.record(z.string(), z.number()),
});
type FeedState = z.infer<typeof feedStateSchema>;

interface UnreadState {
  items: FeedItem[];
  count: number;
}

interface FeedOptions extends RefreshCore, Pick<CoreServices, 'storage'> {
  firebase: FirebaseGateway;
  links: FamilyLinks;
}

/** The latest notifications. It needs neither push nor the notification permission. */
export class FamilyFeed implements Startable {
  readonly store: ReadonlyStore<FeedState>;
  readonly unread: ReadonlyStore<UnreadState>;
  readonly refresh: RefreshTask;

  private readonly cache: CacheStore<FeedState>;
  private readonly unreadState: StoreApi<UnreadState>;

  constructor(private readonly options: FeedOptions) {
    this.cache = createCacheStore(options.storage, 'family/feed', feedStateSchema, {
      items: [],
      readUntil: {},
    });
    this.unreadState = createStore(() => this.selectUnread());
    this.store = this.cache;
    this.unread = this.unreadState;
    this.refresh = new RefreshTask(options, () => this.download());
  }

  start(): Unsubscribe {
    const removeUnlinkedItems = (): void => this.save(this.cache.getState());
    removeUnlinkedItems();
    return combineSubscriptions(
      this.refresh.start(),
      this.options.links.onChange(() => {
        removeUnlinkedItems();
        this.refresh.request();
      }),
    );
  }

  isUnread({activationId, createdAt}: FeedItem): boolean {
    return createdAt > (this.cache.getState().readUntil[activationId] ?? 0);
  }

  /** Adds a pushed item without a read. It replaces an item with the same ID. */
  add(item: FeedItem): void {
    const {items, readUntil} = this.cache.getState();
    this.save({items: [item, ...items.filter(({id}) => id !== item.id)], readUntil});
  }

  markRead(seenItems: readonly FeedItem[]): void {
    const {items, readUntil} = this.cache.getState();
    const newReadUntil = {...readUntil};
    for (const {activationId, createdAt} of seenItems) {
      newReadUntil[activationId] = Math.max(newReadUntil[activationId] ?? 0, createdAt);
    }
    this.save({items, readUntil: newReadUntil});
  }

  private async download(): Promise<void> {
    const {firebase, links} = this.options;
    if (links.list().length === 0) {
      return;
    }
    const documents = await firebase.runRequest(({firestore, uid}) => {
      const notifications = collection(firestore, getNotificationsPath(uid));
      return fetchDocuments(query(notifications, orderBy('createdAt', 'desc'), limit(FEED_LENGTH)));
    });
    this.save({...this.cache.getState(), items: toFeedItems(documents)});
  }

  private save({items, readUntil}: FeedState): void {
    const isLinked = (activationId: string): boolean =>
      this.options.links.find(activationId) !== null;
    this.cache.update({
      items: items
        .filter(item => isLinked(item.activationId))
        .sort((a, b) => b.createdAt - a.createdAt)
        .slice(0, FEED_LENGTH),
      readUntil: Object.fromEntries(Object.entries(readUntil).filter(([id]) => isLinked(id))),
    });
    this.unreadState.setState(this.selectUnread());
  }

  private selectUnread(): UnreadState {
    const items = this.cache.getState().items.filter(item => this.isUnread(item));
    return {items, count: items.length};
  }
}
