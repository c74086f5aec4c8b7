import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';
import {getResultKey, resultRefSchema, type ResultRef} from './resultRef';

const queueEntrySchema = resultRefSchema.extend({
  /** False only when the server is known to have no copy. Set before each write is sent. */
  mayExistOnServer: z.boolean(),
  /** A rule refused the write. The entry waits for the user's Retry or Cancel. */
  isRefused: z.boolean(),
});
type QueueEntry = z.infer<typeof queueEntrySchema>;

const queueStateSchema = z.object({entries: z.record(z.string(), queueEntrySchema)});

/**
 * The results whose server copy may differ from their `shared` flag. An entry holds no action:
 * the flag decides between publishing and withdrawing, and a deleted result is withdrawn.
 */
export class UploadQueue {
  private readonly store: PersistedStore<z.infer<typeof queueStateSchema>>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore(storage, 'sharing/queue', queueStateSchema, {entries: {}});
  }

  get(ref: ResultRef): QueueEntry | null {
    return this.store.getState().entries[getResultKey(ref)] ?? null;
  }

  list(): QueueEntry[] {
    return Object.values(this.store.getState().entries);
  }

  put(entry: QueueEntry): void {
    this.store.update({entries: {...this.store.getState().entries, [getResultKey(entry)]: entry}});
  }

  remove(ref: ResultRef): void {
    const {[getResultKey(ref)]: removedEntry, ...entries} = this.store.getState().entries;
    this.store.update({entries});
  }

  clear(): void {
    this.store.update({entries: {}});
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }
}
