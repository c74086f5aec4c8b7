import {z} from 'zod';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {AccountServices} from '../account/createAccountServices';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {RetryingTask} from '../firebase/RetryingTask';
import {createPersistedStore, type PersistedStore} from '../storage/persistedStore';
import {hasRecord} from '../storage/records';
import {LocalResults} from './LocalResults';
import {listMismatchedResults, restoreSharedResults} from './reconciliation';
import {getResultKey, type ResultRef} from './resultRef';
import {ResultUpload} from './ResultUpload';
import {UploadQueue} from './UploadQueue';

export type ShareStatus = 'private' | 'waiting' | 'shared' | 'refused' | 'withdrawing';

type SharingOptions = Pick<AccountServices, 'firebase' | 'profile'> &
  Pick<
    CoreServices,
    'aptitudeResults' | 'clock' | 'connectivity' | 'drives' | 'lifecycle' | 'storage'
  >;

const RESTORE_KEY = 'sharing/restore';
const restoreStateSchema = z.object({isPending: z.boolean()});

/** The Share toggle of drives and aptitude results. A method that saves throws when that fails. */
export class SharingService implements Startable {
  private readonly queue: UploadQueue;
  private readonly results: LocalResults;
  private readonly restoreState: PersistedStore<z.infer<typeof restoreStateSchema>>;
  /** Null while the service is stopped. */
  private uploads: Map<string, {upload: ResultUpload; stop: Unsubscribe}> | null = null;

  constructor(private readonly options: SharingOptions) {
    const {storage} = options;
    this.queue = new UploadQueue(storage);
    this.results = new LocalResults(options);
    this.restoreState = createPersistedStore(storage, RESTORE_KEY, restoreStateSchema, {
      // An unreadable record may have been pending, and a restore is safe to repeat.
      isPending: hasRecord(storage, RESTORE_KEY),
    });
  }

  start(): Unsubscribe {
    this.uploads = new Map();
    for (const {mayExistOnServer, isRefused, ...ref} of this.queue.list()) {
      // The last process may have sent a write that has not reached the server yet.
      this.scheduleUpload(ref, {isDelayed: mayExistOnServer});
    }
    return combineSubscriptions(
      new RetryingTask(this.options, () => this.reconcileIfPending()).start(),
      this.options.lifecycle.subscribe(isInForeground => {
        if (!isInForeground) {
          this.uploads?.forEach(({upload}) => upload.runNow());
        }
      }),
      () => {
        this.uploads?.forEach(({stop}) => stop());
        this.uploads = null;
      },
    );
  }

  getStatus(ref: ResultRef): ShareStatus {
    const entry = this.queue.get(ref);
    if (!this.results.isShared(ref)) {
      return entry?.mayExistOnServer ? 'withdrawing' : 'private';
    }
    if (entry === null) {
      return 'shared';
    }
    return entry.isRefused ? 'refused' : 'waiting';
  }

  /** Calls `listener` whenever a status may have changed. */
  subscribe(listener: () => void): Unsubscribe {
    return combineSubscriptions(this.queue.subscribe(listener), this.results.subscribe(listener));
  }

  /** Applies the `shareByDefault` setting to a result that has just been saved. */
  enqueueNewResult(ref: ResultRef): void {
    if (this.options.profile.getState().shareByDefault) {
      this.share(ref);
    }
  }

  /** Publishes after `PUBLISH_DELAY_MS`, or sooner when the user leaves the app. */
  share(ref: ResultRef): void {
    this.saveChoice(ref, true);
    this.scheduleUpload(ref, {isDelayed: this.options.lifecycle.isInForeground()});
  }

  /** Also call it before deleting a result: the withdrawal outlives the result. */
  withdraw(ref: ResultRef): void {
    if (!this.results.isShared(ref)) {
      return;
    }
    this.saveChoice(ref, false);
    if (!this.queue.get(ref)?.mayExistOnServer) {
      this.queue.remove(ref);
    }
    this.scheduleUpload(ref, {isDelayed: false});
  }

  /** Sends a refused result again. */
  retry(ref: ResultRef): void {
    this.saveChoice(ref, true);
    this.scheduleUpload(ref, {isDelayed: false});
  }

  /** Ends the delay of a waiting result, because the user has left its screen. */
  skipDelay(ref: ResultRef): void {
    this.uploads?.get(getResultKey(ref))?.upload.runNow();
  }

  /** Keeps what was meant for the former account's watchers from reaching the new one's. */
  clearAccountData(): void {
    this.queue.clear();
    this.results.listShared().forEach(ref => this.results.setShared(ref, false));
  }

  /** Makes the next `start` download the account's shared results. */
  scheduleRestore(): void {
    this.restoreState.update({isPending: true});
  }

  /** The entry goes first: if the flag's write is lost, the entry only confirms the old flag. */
  private saveChoice(ref: ResultRef, isShared: boolean): void {
    const mayExistOnServer = this.queue.get(ref)?.mayExistOnServer ?? this.results.isShared(ref);
    this.queue.put({...ref, mayExistOnServer, isRefused: false});
    this.results.setShared(ref, isShared);
  }

  private scheduleUpload(ref: ResultRef, {isDelayed}: {isDelayed: boolean}): void {
    if (this.uploads === null) {
      return;
    }
    const key = getResultKey(ref);
    const upload =
      this.uploads.get(key)?.upload ??
      new ResultUpload({...this.options, queue: this.queue, results: this.results}, ref);
    if (isDelayed) {
      upload.runAfterDelay();
    } else {
      upload.runNow();
    }
    if (!this.uploads.has(key)) {
      this.uploads.set(key, {upload, stop: upload.start()});
    }
  }

  /** The restore goes first, since a result that is not restored yet would look deleted. */
  private async reconcileIfPending(): Promise<void> {
    const options = {firebase: this.options.firebase, queue: this.queue, results: this.results};
    if (this.restoreState.getState().isPending) {
      await restoreSharedResults(options);
      this.restoreState.update({isPending: false});
    }
    if (this.queue.isIncomplete) {
      const refs = await listMismatchedResults(options);
      this.queue.complete(refs);
      refs.forEach(ref => this.scheduleUpload(ref, {isDelayed: false}));
    }
  }
}
