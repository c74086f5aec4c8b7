import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';
import {hasRecord} from '../storage/records';
import {getResultKey, resultRefSchema, type ResultRef} from './resultRef';

const STORAGE_KEY = 'sharing/queue';

const queueEntrySchema = resultRefSchema.extend({
  /** False only when the server is known to have no copy. Set before each write is sent. */
  mayExistOnServer: z.boolean(),
  /** A rule refused the write. The entry waits for the user's Retry or Cancel. */
  isRefused: z.boolean(),
});
type QueueEntry = z.infer<typeof queueEntrySchema>;

const queueStateSchema = z.object({
  entries: z.record(z.string(), queueEntrySchema),
  /** The stored queue was unreadable, and its entries have not been derived from the server yet. */
  isIncomplete: z.boolean(),
});

/**
 * The results whose server copy may differ from their `shared` flag. An entry holds no action:
 * the flag decides between publishing and withdrawing, and a deleted result is withdrawn.
 */
export class UploadQueue {
  private readonly store: PersistedStore<z.infer<typeof queueStateSchema>>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore(storage, STORAGE_KEY, queueStateSchema, {
      entries: {},
      isIncomplete: hasRecord(storage, STORAGE_KEY),
    });
  }

  get isIncomplete(): boolean {
    return this.store.getState().isIncomplete;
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

  /** Replaces the lost entries of an incomplete queue. */
  complete(refs: readonly ResultRef[]): void {
    const entries = refs.map(ref => [
      getResultKey(ref),
      {...ref, mayExistOnServer: true, isRefused: false},
    ]);
    this.store.update({
      entries: {...this.store.getState().entries, ...Object.fromEntries(entries)},
      isIncomplete: false,
    });
  }

  clear(): void {
    this.store.update({entries: {}, isIncomplete: false});
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }
}
