import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';

const accountStateSchema = z.object({
  /** `moved`: this phone has lost access to the account. Its local data is untouched. */
  phase: z.enum(['signedOut', 'needsProfile', 'ready', 'moved', 'deleting']),
  /** The current or the last account. Null before the first sign-in. */
  uid: z.string().nullable(),
  /**
   * A new value each time this phone joins an account that already has data: after a transfer, or
   * a reinstall that kept the device secret. Null for an account created here. A service restores
   * from the server when this differs from the value that it last restored.
   */
  restoreId: z.string().nullable(),
  /** Why the phase is `moved`. */
  accessLossReason: z.enum(['accountMoved', 'accountDeleted']).nullable(),
});

export type AccountState = z.infer<typeof accountStateSchema>;

/** The account while the phase is `ready`. */
export interface ReadyAccount {
  uid: string;
  restoreId: string | null;
}

export function createAccountStateStore(storage: KeyValueStorage): PersistedStore<AccountState> {
  return createPersistedStore<AccountState>(storage, 'account', accountStateSchema, {
    phase: 'signedOut',
    uid: null,
    restoreId: null,
    accessLossReason: null,
  });
}
