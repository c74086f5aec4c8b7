import fc from 'fast-check';
import {setTimeout} from 'node:timers/promises';
import {toRestoredAptitudeResult} from '../../../src/domain/family/sharedResults';
import type {ResultRef} from '../../../src/services/sharing/resultRef';
import {PUBLISH_DELAY_MS} from '../../../src/services/sharing/ResultUpload';
import {createDriveFixture} from '../../support/createDriveFixture';
import {createAptitudeSummaryFixture} from '../../support/server/documentFixtures';
import type {FamilyPhone} from './FamilyPhone';
import {loseAcknowledgement} from './serverState';

const RESULT_TYPES = ['drive', 'drive', 'aptitude'] as const;
const POLL_INTERVAL_MS = 100;
/** The app's clock runs this much faster than real time while a test waits. */
const CLOCK_SPEED = 5;
/** The real time that stands for the app's delay after a launch, in which late writes arrive. */
const LATE_WRITE_WINDOW_MS = 500;

export const operationArbitrary = fc.record({
  // `share` is listed three times, since the other operations need shared results.
  name: fc.constantFrom(
    ...(['share', 'share', 'share', 'unshare', 'delete', 'loseAcknowledgement'] as const),
    ...(['outage', 'silentOutage', 'reconnect', 'restart', 'wait'] as const),
  ),
  resultIndex: fc.constantFrom(0, 0, 1, 2),
  /** Whether the user then leaves the result's screen, which ends the publishing delay. */
  leavesScreen: fc.boolean(),
  /** Real time before the next operation, which lets it meet requests at different stages. */
  pauseMs: fc.constantFrom(0, 5, 40),
});
export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies operations to one phone, and keeps the model: the IDs that the server should hold. */
export class SequenceRunner {
  readonly expectedIds = new Set<string>();
  lostAcknowledgementCount = 0;

  private refs: ResultRef[] = [];

  constructor(readonly phone: FamilyPhone) {}

  async runSequence(sequenceName: string, operations: Operation[]) {
    this.refs = RESULT_TYPES.map((resultType, index) => ({
      resultType,
      resultId: `${sequenceName}-${index}`,
    }));
    this.refs.forEach(ref => this.saveResult(ref));
    for (const operation of operations) {
      await this.apply(operation);
      await setTimeout(operation.pauseMs);
    }
    await this.drainQueue();
  }

  private async apply({name, resultIndex, leavesScreen}: Operation) {
    const {phone} = this;
    const ref = this.refs[resultIndex];
    switch (name) {
      case 'share':
      case 'unshare':
        this.setShared(ref, name === 'share');
        return leavesScreen && phone.services.sharing.skipDelay(ref);
      case 'delete':
        this.setShared(ref, false);
        return this.getList(ref).remove(ref.resultId);
      case 'loseAcknowledgement':
        return this.toggleAndLoseAcknowledgement(ref);
      case 'outage':
        return phone.goOffline();
      case 'silentOutage':
        return phone.proxy.startOutage();
      case 'reconnect':
        return phone.goOnline();
      case 'restart':
        phone.restart();
        return setTimeout(LATE_WRITE_WINDOW_MS);
      case 'wait':
        return phone.device.clock.advance(2 * PUBLISH_DELAY_MS);
    }
  }

  private getList({resultType}: ResultRef) {
    return resultType === 'drive'
      ? this.phone.services.drives
      : this.phone.services.aptitudeResults;
  }

  private saveResult({resultType, resultId: id}: ResultRef) {
    const {aptitudeResults, drives} = this.phone.services;
    if (resultType === 'drive') {
      drives.save(createDriveFixture({id}));
    } else {
      aptitudeResults.save({
        ...toRestoredAptitudeResult(createAptitudeSummaryFixture()),
        id,
        shared: false,
      });
    }
  }

  /** A deleted result has no toggle. */
  private setShared(ref: ResultRef, isShared: boolean) {
    if (!isShared) {
      this.phone.services.sharing.withdraw(ref);
      this.expectedIds.delete(ref.resultId);
    } else if (this.getList(ref).get(ref.resultId)) {
      this.phone.services.sharing.share(ref);
      this.expectedIds.add(ref.resultId);
    }
  }

  private async toggleAndLoseAcknowledgement(ref: ResultRef) {
    await this.drainQueue();
    await loseAcknowledgement(this.phone, ref, () => {
      this.setShared(ref, !this.expectedIds.has(ref.resultId));
      this.phone.services.sharing.skipDelay(ref);
    });
    if (this.isQueued(ref)) {
      this.lostAcknowledgementCount += 1;
    }
  }

  private isQueued(ref: ResultRef) {
    return !['private', 'shared'].includes(this.phone.services.sharing.getStatus(ref));
  }

  private async drainQueue() {
    const {device, services} = this.phone;
    this.phone.goOnline();
    device.clock.advance(PUBLISH_DELAY_MS);
    while (this.refs.some(ref => this.isQueued(ref))) {
      expect(this.refs.filter(ref => services.sharing.getStatus(ref) === 'refused')).toEqual([]);
      await setTimeout(POLL_INTERVAL_MS);
      device.clock.advance(POLL_INTERVAL_MS * CLOCK_SPEED);
    }
  }
}
