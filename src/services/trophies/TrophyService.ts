import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {MAX_DRIVES_PER_SUBMISSION} from '../../domain/api/callables';
import {
  applyDrive,
  INITIAL_TROPHY_STATE,
  trophyDriveSchema,
  trophyStateSchema,
  type TrophyDrive,
  type TrophyState,
} from '../../domain/trophies/trophies';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {AccountServices} from '../account/createAccountServices';
import type {CoreServices, Startable} from '../CoreServices';
import {RetryingTask} from '../firebase/RetryingTask';
import {
  createPersistedStore,
  type PersistedStore,
  type ReadonlyStore,
} from '../storage/persistedStore';
import {hasRecord} from '../storage/records';

const STORAGE_KEY = 'trophies';

type TrophyOptions = Pick<AccountServices, 'firebase'> &
  Pick<CoreServices, 'clock' | 'connectivity' | 'lifecycle' | 'storage'>;

const trophyQueueSchema = z.object({
  queueId: z.string(),
  lastSequenceNumber: z.int(),
  lastDriveId: z.string().nullable(),
  /** In order. `serverState` includes none of them. */
  pendingDrives: z.array(trophyDriveSchema.extend({sequenceNumber: z.int()})),
  serverState: trophyStateSchema,
  isRestorePending: z.boolean(),
});
type TrophyQueue = z.infer<typeof trophyQueueSchema>;

function createEmptyQueue(): TrophyQueue {
  return {
    queueId: createUuid(),
    lastSequenceNumber: 0,
    lastDriveId: null,
    pendingDrives: [],
    serverState: INITIAL_TROPHY_STATE,
    isRestorePending: false,
  };
}

function predictState({pendingDrives, serverState}: TrophyQueue): TrophyState {
  return pendingDrives.reduce(applyDrive, serverState);
}

/** Shows trophies at once, also offline, and submits each finished drive for the server's award. */
export class TrophyService implements Startable {
  /** The server's state, advanced by the drives that it has not confirmed. */
  readonly store: ReadonlyStore<TrophyState>;

  private readonly prediction: StoreApi<TrophyState>;
  private readonly queue: PersistedStore<TrophyQueue>;
  private readonly task: RetryingTask;

  constructor(private readonly options: TrophyOptions) {
    this.queue = createPersistedStore(
      options.storage,
      STORAGE_KEY,
      trophyQueueSchema,
      // The server's state replaces that of an unreadable record.
      {...createEmptyQueue(), isRestorePending: hasRecord(options.storage, STORAGE_KEY)},
    );
    this.prediction = createStore(() => predictState(this.queue.getState()));
    this.store = this.prediction;
    this.task = new RetryingTask(options, () => this.submitPendingDrives());
  }

  start(): Unsubscribe {
    return this.task.start();
  }

  /** Ignores a repeat of the last drive, which the recorder reports again when it retries a save. */
  recordDrive(drive: TrophyDrive): void {
    const {lastDriveId, lastSequenceNumber, pendingDrives} = this.queue.getState();
    const {data: trophyDrive} = trophyDriveSchema.safeParse(drive);
    // The server would refuse a time or distance out of range, and with it every later drive.
    if (drive.id === lastDriveId || trophyDrive === undefined) {
      return;
    }
    const sequenceNumber = lastSequenceNumber + 1;
    this.updateQueue({
      lastDriveId: drive.id,
      lastSequenceNumber: sequenceNumber,
      pendingDrives: [...pendingDrives, {...trophyDrive, sequenceNumber}],
    });
    this.task.request();
  }

  clearAccountData(): void {
    this.updateQueue(createEmptyQueue());
  }

  /** Makes the next `start` download the account's trophies. */
  scheduleRestore(): void {
    this.updateQueue({isRestorePending: true});
  }

  private async submitPendingDrives(): Promise<void> {
    const {queueId, pendingDrives, isRestorePending} = this.queue.getState();
    if (pendingDrives.length === 0 && !isRestorePending) {
      return;
    }
    const drives = pendingDrives.slice(0, MAX_DRIVES_PER_SUBMISSION);
    const serverState = await this.options.firebase.callFunction('awardTrophies', {
      queueId,
      drives,
    });
    this.updateQueue({
      serverState,
      pendingDrives: this.queue.getState().pendingDrives.slice(drives.length),
      isRestorePending: false,
    });
    this.task.request();
  }

  private updateQueue(changes: Partial<TrophyQueue>): void {
    this.queue.update(changes);
    this.prediction.setState(predictState(this.queue.getState()), true);
  }
}
