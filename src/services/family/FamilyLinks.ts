import {collection, deleteDoc, doc, onSnapshot, query, where} from 'firebase/firestore';
import {z} from 'zod';
import type {CallableResponse} from '../../domain/api/callables';
import {FAMILY_LINKS_PATH, getFamilyLinkPath} from '../../domain/api/paths';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway, Session} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import type {ReadonlyStore} from '../storage/persistedStore';
import {createCacheStore, type CacheStore} from './createCacheStore';
import {linkedPersonSchema, toLinkedPerson, type LinkedPerson} from './linkedPerson';

const linksStateSchema = z.object({
  /** The people whom this user watches, oldest link first. */
  drivers: z.array(linkedPersonSchema),
  /** The people who watch this user, oldest link first. */
  watchers: z.array(linkedPersonSchema),
});
type LinksState = z.infer<typeof linksStateSchema>;

const LIST_QUERIES = {
  drivers: {ownField: 'watcherId', role: 'driver'},
  watchers: {ownField: 'driverId', role: 'watcher'},
} as const;

interface LinkChanges {
  added: LinkedPerson[];
  removed: LinkedPerson[];
}

function listPeople({drivers, watchers}: LinksState): LinkedPerson[] {
  return [...drivers, ...watchers];
}

function subtractLinks(state: LinksState, otherState: LinksState): LinkedPerson[] {
  const otherIds = listPeople(otherState).map(person => person.activationId);
  return listPeople(state).filter(person => !otherIds.includes(person.activationId));
}

/** The user's active links in both directions. */
export class FamilyLinks {
  readonly store: ReadonlyStore<LinksState>;

  private readonly cache: CacheStore<LinksState>;

  constructor(
    storage: KeyValueStorage,
    private readonly firebase: FirebaseGateway,
  ) {
    this.cache = createCacheStore(storage, 'family/links', linksStateSchema, {
      drivers: [],
      watchers: [],
    });
    this.store = this.cache;
  }

  list(): LinkedPerson[] {
    return listPeople(this.cache.getState());
  }

  find(activationId: string): LinkedPerson | null {
    return this.list().find(person => person.activationId === activationId) ?? null;
  }

  /** Reports links that begin or end, and no change of name. */
  onChange(listener: (changes: LinkChanges) => void): Unsubscribe {
    return this.cache.subscribe((state, previousState) => {
      const added = subtractLinks(state, previousState);
      const removed = subtractLinks(previousState, state);
      if (added.length + removed.length > 0) {
        listener({added, removed});
      }
    });
  }

  listen(session: Session, onError: (error: unknown) => void): Unsubscribe {
    return combineSubscriptions(
      this.listenToList('drivers', session, onError),
      this.listenToList('watchers', session, onError),
    );
  }

  redeemInviteCode(code: string): Promise<CallableResponse<'redeemInviteCode'>> {
    return this.firebase.callFunction('redeemInviteCode', {code});
  }

  /** Resolves once the server has ended the link. */
  unlink({id, role}: LinkedPerson): Promise<void> {
    return this.firebase.runRequest(({firestore, uid}) => {
      const path = role === 'driver' ? getFamilyLinkPath(id, uid) : getFamilyLinkPath(uid, id);
      return deleteDoc(doc(firestore, path));
    });
  }

  clear(): void {
    this.cache.update({drivers: [], watchers: []});
  }

  private listenToList(
    listName: keyof LinksState,
    {firestore, uid}: Session,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const {ownField, role} = LIST_QUERIES[listName];
    return onSnapshot(
      query(collection(firestore, FAMILY_LINKS_PATH), where(ownField, '==', uid)),
      {includeMetadataChanges: true},
      snapshot => {
        // A cached snapshot means offline, not unlinked.
        if (!snapshot.metadata.fromCache) {
          const people = snapshot.docs.map(link => toLinkedPerson(link.data(), role));
          people.sort((a, b) => a.activatedAt.seconds - b.activatedAt.seconds);
          this.cache.update({[listName]: people});
        }
      },
      onError,
    );
  }
}
