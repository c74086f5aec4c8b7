import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises, setTimeout} from 'node:timers/promises';
import {signUp} from '../../../dev/accounts/signUp';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {toRestoredAptitudeResult} from '../../../src/domain/family/sharedResults';
import {SECOND_MS} from '../../../src/domain/units';
import {deleteDrive} from '../../../src/services/drives/deleteDrive';
import {PUBLISH_DELAY_MS} from '../../../src/services/sharing/ResultUpload';
import {createAptitudeSummaryFixture} from '../../support/server/documentFixtures';
import {ExpectedState} from './ExpectedState';
import {FaultInjector} from './FaultInjector';
import {FaultyPhone} from './FaultyPhone';
import type {JourneyPlan, Step} from './journeySteps';
import {runDrive} from './runDrive';

/** Updates the expected state once the phone has recovered from the step's fault. */
type FollowUp = () => void;

const NO_FOLLOW_UP: FollowUp = () => {};

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** One user's actions on one phone, each with a fault, a recovery and a check of the phone. */
export class Journey {
  readonly phone = new FaultyPhone(createFakeDevice());
  readonly expected = new ExpectedState(this.phone);

  private readonly faults = new FaultInjector(this.phone);

  constructor(private readonly plan: JourneyPlan) {}

  /** Resolves to the uid. */
  async signUp() {
    this.faults.clear();
    this.phone.launch();
    const uid = await signUp(this.phone.services, 'Haruko');
    this.phone.services.profile.update({shareByDefault: this.plan.shareByDefault});
    return uid;
  }

  async runSteps() {
    const {steps, corruption} = this.plan;
    for (const [stepIndex, step] of steps.entries()) {
      const corruptKeyIndex = stepIndex === corruption.stepIndex ? corruption.keyIndex : null;
      await this.runStep(step, corruptKeyIndex).catch(error => {
        error.message = `Step ${stepIndex} ${JSON.stringify(step)}, corrupt key "${this.expected.corruptKey}": ${error.message}`;
        throw error;
      });
    }
  }

  private async runStep(step: Step, corruptKeyIndex: number | null) {
    const {phone} = this;
    phone.device.network.setOnline(step.isOnline);
    const followUp = await this.runAction(step);
    await this.advance(PUBLISH_DELAY_MS);
    await setTimeout(step.isOnline ? step.uploadTimeMs : 0);
    if (phone.isDead || step.endsWithKill || corruptKeyIndex !== null) {
      phone.kill();
      if (corruptKeyIndex !== null) {
        this.corruptRecord(corruptKeyIndex);
      }
      phone.launch(step.launchWriteCount);
      await this.advance(SECOND_MS);
    }
    await this.recover();
    followUp();
    await this.expected.verifyPhone();
  }

  private async runAction({action, fault}: Step): Promise<FollowUp> {
    if (action.kind === 'drive') {
      const trace = await runDrive(this.phone, this.faults, action, fault);
      // The camera cannot finish a segment on a full disk.
      const hasManualClip = trace.hasManualClip && fault.kind !== 'fullDisk';
      return () => this.expected.addDrive({...trace, hasManualClip}, this.plan.shareByDefault);
    }
    this.faults.inject(fault);
    return this[action.kind](action.targetIndex);
  }

  private toggleShare(targetIndex: number): FollowUp {
    const result = selectItem([...this.expected.results.values()], targetIndex);
    if (result === undefined) {
      return NO_FOLLOW_UP;
    }
    const {isShared, ...ref} = result;
    const {sharing} = this.phone.services;
    return this.tryOperation(() => (isShared ? sharing.withdraw(ref) : sharing.share(ref)))
      ? () => this.expected.setShared(ref, !isShared)
      : () => this.expected.adoptResult(ref);
  }

  private deleteDrive(targetIndex: number): FollowUp {
    const driveId = selectItem([...this.expected.drives.keys()], targetIndex);
    if (driveId === undefined) {
      return NO_FOLLOW_UP;
    }
    this.expected.removeClips(clip => clip.driveId === driveId);
    if (!this.tryOperation(() => deleteDrive(this.phone.services, driveId))) {
      return () => this.expected.adoptResult({resultType: 'drive', resultId: driveId});
    }
    return () => {
      this.expected.removeResult(driveId);
      expect(this.phone.services.clips.list().map(clip => clip.driveId)).not.toContain(driveId);
    };
  }

  private deleteClip(targetIndex: number): FollowUp {
    const {clips} = this.phone.services;
    const clip = selectItem(clips.list(), targetIndex);
    if (clip === undefined) {
      return NO_FOLLOW_UP;
    }
    this.expected.removeClips(({id}) => id === clip.id);
    return this.tryOperation(() => clips.remove([clip]))
      ? () => expect(this.phone.services.clips.list()).not.toContainEqual(clip)
      : NO_FOLLOW_UP;
  }

  private saveAptitudeResult(): FollowUp {
    const {aptitudeResults, sharing, clock} = this.phone.services;
    const ref = {resultType: 'aptitude', resultId: randomUUID()} as const;
    const result = toRestoredAptitudeResult(createAptitudeSummaryFixture());
    const isCompleted = this.tryOperation(() => {
      aptitudeResults.save({...result, id: ref.resultId, takenAt: clock.now(), shared: false});
      sharing.share(ref);
    });
    return isCompleted
      ? () => this.expected.setShared(ref, true)
      : () => this.expected.adoptResult(ref);
  }

  /** Returns whether the user saw it succeed. It may throw only because a write failed. */
  private tryOperation(operation: () => unknown) {
    try {
      operation();
      return !this.phone.isDead;
    } catch (error) {
      if (!this.phone.isDead && this.faults.failedWriteCount === 0) {
        throw error;
      }
      return false;
    }
  }

  private corruptRecord(keyIndex: number) {
    const {storage} = this.phone.device;
    const key = selectItem(storage.getAllKeys(), keyIndex);
    const value = storage.getString(key);
    const {shouldFailWrite} = storage;
    storage.shouldFailWrite = () => false;
    storage.set(key, `${value.slice(0, value.length / 2)}\0`);
    storage.shouldFailWrite = shouldFailWrite;
    this.expected.corruptKey = key;
  }

  /** Ends the fault, and does what a user would: opens the app, and signs in if it asks. */
  private async recover() {
    const {phone} = this;
    this.faults.clear();
    if (phone.isDead) {
      phone.launch();
    }
    phone.device.lifecycle.setForeground(true);
    await this.advance(2 * SECOND_MS);
    if (phone.services.account.state.getState().phase === 'signedOut') {
      expect(this.expected.corruptKey).toBe('account');
      phone.device.network.setOnline(true);
      await phone.services.account.signIn();
    }
  }

  private async advance(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs && !this.phone.isDead; elapsedMs += SECOND_MS) {
      this.phone.device.clock.advance(SECOND_MS);
      await flushPromises();
    }
  }
}
