import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import type {CoreServices, Startable} from '../CoreServices';
import {createCacheStore, type CacheStore} from './createCacheStore';
import type {FamilyLinks} from './FamilyLinks';

const inviteSchema = z.object({code: z.string(), expiresAt: z.number()});
export type Invite = z.infer<typeof inviteSchema>;

const inviteStateSchema = z.object({invite: inviteSchema.nullable()});

interface InviteOptions extends Pick<CoreServices, 'clock' | 'storage'> {
  firebase: FirebaseGateway;
  links: FamilyLinks;
}

/** Keeps the pending code, since a new one would revoke the code that the driver has sent. */
export class InviteCodes implements Startable {
  private readonly cache: CacheStore<z.infer<typeof inviteStateSchema>>;
  /** Changes only after a response, so that a retry returns the same code. */
  private requestId = createUuid();

  constructor(private readonly options: InviteOptions) {
    this.cache = createCacheStore(options.storage, 'family/invite', inviteStateSchema, {
      invite: null,
    });
  }

  start(): Unsubscribe {
    return this.options.links.onChange(({added}) => {
      if (added.some(person => person.role === 'watcher')) {
        this.clear();
      }
    });
  }

  /** The pending code, or else a new one. */
  async getOrCreate(): Promise<Invite> {
    const {clock, firebase} = this.options;
    const pendingInvite = this.cache.getState().invite;
    if (pendingInvite && clock.now() < pendingInvite.expiresAt) {
      return pendingInvite;
    }
    const invite = await firebase.callFunction('createInviteCode', {requestId: this.requestId});
    this.requestId = createUuid();
    this.cache.update({invite});
    return invite;
  }

  /** Makes `getOrCreate` request a new code. */
  clear(): void {
    this.cache.update({invite: null});
  }
}
