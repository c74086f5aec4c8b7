import {createStore} from 'zustand/vanilla';
import type {DriveMode, DriveOutcome} from '../../domain/drive/drive';
import {createOutcome, type Recording} from '../../domain/drive/recording';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices, Startable} from '../CoreServices';
import type {LocationService} from '../location/LocationService';
import type {ReadonlyStore} from '../storage/persistedStore';
import {readCheckpoint, removeCheckpoint} from './DriveCheckpoint';
import type {DriveObserver} from './DriveObserver';
import {DriveSession, type SessionCore} from './DriveSession';
import {KeepAlive, type KeepAliveCore} from './KeepAlive';
import {ObserverList} from './ObserverList';
import type {RecorderState} from './recorderState';

export type RecorderCore = SessionCore &
  KeepAliveCore &
  Pick<CoreServices, 'drives' | 'permissions' | 'voice'>;

/** `storageFull`: the previous drive still cannot be saved, and its checkpoint must not be lost. */
export type StartDriveResult = 'started' | 'locationDenied' | 'storageFull';

/** Starts, stops, saves and recovers drives. It runs outside React, also in the background. */
export class DriveRecorder implements Startable {
  private readonly state = createStore<RecorderState>(() => ({
    activeDrive: null,
    outcome: null,
    unsavedOutcome: null,
  }));
  readonly store: ReadonlyStore<RecorderState> = this.state;

  private readonly observers = new ObserverList();
  private readonly keepAlive: KeepAlive;
  private active: {session: DriveSession; stopTimer: Unsubscribe} | null = null;

  constructor(
    private readonly core: RecorderCore,
    private readonly location: LocationService,
  ) {
    this.keepAlive = new KeepAlive(core);
  }

  /** Finishes a drive that process death interrupted, so add the observers first. */
  start(): Unsubscribe {
    const recording = readCheckpoint(this.core.storage);
    if (recording !== null) {
      this.completeDrive(this.resolveOutcome(recording));
    }
    const stopRetrying = this.core.lifecycle.subscribe(isInFront => isInFront && this.retrySave());
    return () => {
      stopRetrying();
      this.releaseSession();
    };
  }

  addObserver(observer: DriveObserver): Unsubscribe {
    return this.observers.add(observer);
  }

  /**
   * Does not prompt for permission, and leaves a drive in progress as it is. With
   * `isNavigationHandOff`, another app in front is not phone use; open it after this resolves.
   */
  async startDrive(mode: DriveMode, {isNavigationHandOff = false} = {}): Promise<StartDriveResult> {
    // Android's foreground service crashes the process without this permission.
    if ((await this.core.permissions.check('location')) !== 'granted') {
      return 'locationDenied';
    }
    if (this.active !== null) {
      return 'started';
    }
    if (!this.retrySave()) {
      return 'storageFull';
    }
    const {core, location, observers} = this;
    const session = new DriveSession({core, location, observers, mode, isNavigationHandOff});
    const backgroundStart = this.keepAlive.acquire();
    this.beginSession(session);
    await backgroundStart;
    return 'started';
  }

  /** Sets `outcome` or `unsavedOutcome` before it returns. Does nothing without a drive. */
  stopDrive(): void {
    this.finishSession('user');
  }

  acknowledgeOutcome(): void {
    this.state.setState({outcome: null});
  }

  /** Returns whether no drive is left unsaved. */
  retrySave(): boolean {
    const {unsavedOutcome} = this.state.getState();
    return unsavedOutcome === null || this.completeDrive(unsavedOutcome);
  }

  private beginSession(session: DriveSession): void {
    // An unreadable checkpoint can remain; reading it has kept a copy.
    removeCheckpoint(this.core.storage);
    session.start();
    const stopTimer = this.core.clock.setInterval(() => this.updateSession(session), SECOND_MS);
    this.active = {session, stopTimer};
    const activeDrive = session.describe();
    const {id, mode, startedAt} = activeDrive;
    this.observers.notify('onDriveStart', {id, mode, startedAt});
    this.state.setState({activeDrive, outcome: null});
  }

  private updateSession(session: DriveSession): void {
    const cause = session.findAutoStopCause();
    if (cause === null) {
      this.state.setState({activeDrive: session.describe()});
    } else {
      this.core.voice.announce(this.core.t(`recorder.autoStop.${cause}`));
      this.finishSession('automatic');
    }
  }

  private finishSession(endReason: 'user' | 'automatic'): void {
    if (this.active === null) {
      return;
    }
    const recording = this.active.session.finish(endReason);
    this.releaseSession();
    this.observers.notify('onDriveStop');
    this.completeDrive(this.resolveOutcome(recording));
  }

  private releaseSession(): void {
    if (this.active !== null) {
      this.active.session.stop();
      this.active.stopTimer();
      this.active = null;
      this.keepAlive.release();
    }
  }

  /** A drive that was saved just before process death is not scored again. */
  private resolveOutcome(recording: Recording): DriveOutcome {
    const drive = this.core.drives.get(recording.summary.id);
    const detail = this.core.drives.getDetail(recording.summary.id);
    return drive !== null && detail !== null
      ? {status: 'done', drive, detail}
      : createOutcome(recording);
  }

  /** The checkpoint goes last, so that process death at any step repeats the steps at launch. */
  private completeDrive(outcome: DriveOutcome): boolean {
    const {drives, storage} = this.core;
    try {
      if (outcome.status === 'done' && drives.get(outcome.drive.id) === null) {
        this.observers.notifyBeforeSave(outcome.drive);
        drives.saveWithDetail(outcome.drive, outcome.detail);
      }
    } catch (error) {
      console.warn(`Could not save drive ${outcome.drive.id}`, error);
      this.state.setState({activeDrive: null, unsavedOutcome: outcome});
      return false;
    }
    this.observers.notify('onDriveFinish', outcome);
    removeCheckpoint(storage);
    this.state.setState({activeDrive: null, outcome, unsavedOutcome: null});
    return true;
  }
}
