import {z} from 'zod';
import {type Profile, profileSchema} from '../../domain/account/profile';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {createPersistedStore, type ReadonlyStore} from '../storage/persistedStore';

export const PHONE_FIELD_NAMES = ['insurerPhone', 'agentPhone', 'roadServicePhone'] as const;
export type PhoneFieldName = (typeof PHONE_FIELD_NAMES)[number];

const profileStateSchema = profileSchema.extend({
  /** False while the server lacks the latest edit. */
  isSynced: z.boolean(),
});
type ProfileState = z.infer<typeof profileStateSchema>;

export interface ProfileStore extends ReadonlyStore<ProfileState> {
  /** Saves on the phone at once; the server follows. Throws for invalid values or a full disk. */
  update(changes: Partial<Profile>): void;
  /** Stores the profile that the server is known to hold. */
  setSynced(profile: Profile): void;
}

export function createProfileStore(storage: KeyValueStorage): ProfileStore {
  const store = createPersistedStore<ProfileState>(storage, 'profile', profileStateSchema, {
    displayName: '',
    insurerPhone: null,
    agentPhone: null,
    roadServicePhone: null,
    shareByDefault: false,
    spotAlerts: true,
    isSynced: true,
  });
  return {
    ...store,
    update(changes) {
      store.update({...profileSchema.parse({...store.getState(), ...changes}), isSynced: false});
    },
    setSynced(profile) {
      store.update({...profile, isSynced: true});
    },
  };
}
