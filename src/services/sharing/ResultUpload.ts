import {
  addDoc,
  collection,
  deleteDoc,
  getDocsFromServer,
  query,
  serverTimestamp,
  waitForPendingWrites,
  where,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';
import {getSharedResultsPath} from '../../domain/api/paths';
import type {AptitudeSummary, DriveSummary} from '../../domain/family/sharedResults';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {RetryingTask} from '../firebase/RetryingTask';
import type {LocalResults} from './LocalResults';
import type {ResultRef} from './resultRef';
import type {UploadQueue} from './UploadQueue';

export const PUBLISH_DELAY_MS = 10 * SECOND_MS;

interface UploadOptions extends Pick<CoreServices, 'clock' | 'connectivity' | 'lifecycle'> {
  firebase: FirebaseGateway;
  queue: UploadQueue;
  results: LocalResults;
}

/** Makes the server match one queued result. Each result retries alone, so none blocks another. */
export class ResultUpload implements Startable {
  private readonly task: RetryingTask;
  private cancelDelay: Unsubscribe | null = null;

  constructor(
    private readonly options: UploadOptions,
    private readonly ref: ResultRef,
  ) {
    this.task = new RetryingTask(options, () => this.synchronize());
  }

  start(): Unsubscribe {
    return combineSubscriptions(this.task.start(), () => this.cancelDelay?.());
  }

  runAfterDelay(): void {
    this.cancelDelay?.();
    this.cancelDelay = this.options.clock.setTimeout(() => this.runNow(), PUBLISH_DELAY_MS);
  }

  runNow(): void {
    this.cancelDelay?.();
    this.cancelDelay = null;
    this.task.request();
  }

  private isDue(): boolean {
    return this.cancelDelay === null && this.options.queue.get(this.ref)?.isRefused === false;
  }

  private async synchronize(): Promise<void> {
    const {firebase, queue, results} = this.options;
    if (!this.isDue()) {
      return;
    }
    const {firestore, uid} = await firebase.getSession();
    const documents = collection(firestore, getSharedResultsPath(uid, this.ref.resultType));
    const copies = queue.get(this.ref)?.mayExistOnServer ? await this.findCopies(documents) : [];
    // The toggle can change during any request. Each change requests another run.
    if (!this.isDue()) {
      return;
    }
    const summary = results.getSharedSummary(this.ref);
    if (summary === null) {
      await firebase.runRequest(() => Promise.all(copies.map(copy => deleteDoc(copy))));
    } else if (copies.length === 0 && !(await this.publish(documents, summary))) {
      queue.put({...this.ref, mayExistOnServer: false, isRefused: results.isShared(this.ref)});
      return;
    }
    if (results.isShared(this.ref) === (summary !== null)) {
      queue.remove(this.ref);
    }
  }

  /** A write that timed out is still in the SDK's queue, so the query waits for it. */
  private findCopies(documents: CollectionReference): Promise<DocumentReference[]> {
    return this.options.firebase.runRequest(async ({firestore}) => {
      await waitForPendingWrites(firestore);
      const matches = query(documents, where('resultId', '==', this.ref.resultId));
      return (await getDocsFromServer(matches)).docs.map(snapshot => snapshot.ref);
    });
  }

  /** Resolves to false when the server refuses the document. */
  private async publish(
    documents: CollectionReference,
    summary: DriveSummary | AptitudeSummary,
  ): Promise<boolean> {
    this.options.queue.put({...this.ref, mayExistOnServer: true, isRefused: false});
    const write = addDoc(documents, {...summary, sharedAt: serverTimestamp()}).then(
      () => true,
      () => false,
    );
    const isAcknowledged = await this.options.firebase.runRequest(() => write);
    // After a lost acknowledgement the SDK resends the write, which the first copy makes fail.
    return isAcknowledged || (await this.findCopies(documents)).length > 0;
  }
}
