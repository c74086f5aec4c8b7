import type {ClipCause} from '../../domain/clips/clip';
import {isWritten} from '../../domain/clips/clipRequest';
import {calculateBufferedMs} from '../../domain/clips/session';
import type {DriveMode, DrivingEvent, EventType} from '../../domain/drive/drive';
import type {LatLng} from '../../domain/geo/coordinates';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import type {DriveObserver} from '../recorder/DriveObserver';
import type {ReadonlyStore} from '../storage/persistedStore';
import type {ClipLibrary} from './ClipLibrary';
import type {ClipWriter} from './ClipWriter';
import {DashcamDrive} from './DashcamDrive';
import {DashcamFeedback, type DashcamState} from './DashcamFeedback';
import {SegmentRecorder, type SegmentDelegate} from './SegmentRecorder';
import type {SessionJournal} from './SessionJournal';
import {watchFreeSpace} from './watchFreeSpace';

const TRIGGERING_EVENT_TYPES: readonly EventType[] = ['hardBrake', 'hardAccel', 'sharpTurn'];

export type ClipRecorderPorts = Pick<
  CoreServices,
  'clock' | 'files' | 'lifecycle' | 't' | 'videoRecorder' | 'voice'
>;

/** Runs the camera during a dashcam drive, and passes the drive's triggers on as clip requests. */
export class ClipRecorder implements DriveObserver, Startable {
  readonly state: ReadonlyStore<DashcamState>;

  private readonly feedback: DashcamFeedback;
  private readonly segments: SegmentRecorder;
  private drive: DashcamDrive | null = null;
  private isStorageFull = false;
  private stopWatchingSpace: Unsubscribe | null = null;

  constructor(
    private readonly ports: ClipRecorderPorts,
    private readonly journal: SessionJournal,
    private readonly library: ClipLibrary,
    private readonly writer: ClipWriter,
  ) {
    this.feedback = new DashcamFeedback(ports);
    this.state = this.feedback.state;
    this.segments = new SegmentRecorder(ports, this.createSegmentDelegate());
  }

  start(): Unsubscribe {
    return combineSubscriptions(
      this.ports.lifecycle.subscribe(() => this.updateSuspension()),
      this.journal.changes.subscribe(() => {
        const sessions = this.journal.list().filter(({requests}) => !requests.every(isWritten));
        this.feedback.state.setState({savingDriveId: sessions.at(-1)?.driveId ?? null});
      }),
      this.writer.results.subscribe(({driveId, isSaved}) => {
        if (driveId === this.drive?.id) {
          this.feedback.announce(isSaved ? 'saved' : 'notSaved');
        }
      }),
      () => {
        this.releaseDrive();
        this.segments.dispose();
      },
    );
  }

  /** The Save Clip button. */
  saveClip(): void {
    const position = this.drive?.position ?? null;
    this.trigger({trigger: 'manual', event: null, triggeredAt: this.ports.clock.now(), position});
  }

  /** How much of the last 20 s is recorded. */
  getBufferedMs(): number {
    const session = this.journal.getActive();
    return session ? calculateBufferedMs(session, this.ports.clock.monotonicNow()) : 0;
  }

  /** Also cancels a clip of the drive that is still being written. */
  removeDriveClips(driveId: string): void {
    this.journal.remove(driveId);
    this.library.remove(this.library.list().filter(clip => clip.driveId === driveId));
    this.writer.processSessions();
  }

  onDriveStart({id, mode}: {id: string; mode: DriveMode}): void {
    if (mode !== 'dashcam') {
      return;
    }
    const {clock} = this.ports;
    this.journal.begin(id, clock.now() - clock.monotonicNow());
    this.drive = new DashcamDrive(id, clock, this.journal, this.library);
    this.stopWatchingSpace = watchFreeSpace(this.ports, this.library, isFull => {
      this.isStorageFull = isFull;
      this.updateSuspension();
    });
    this.updateSuspension();
  }

  onFix({lat, lng}: LatLng): void {
    if (this.drive) {
      this.drive.position = {lat, lng};
    }
  }

  onThresholdCrossing(at: number): void {
    this.drive?.addThresholdCrossing(at);
    this.segments.rescheduleRotation();
  }

  onEvent({id, type, at, position}: DrivingEvent): void {
    if (TRIGGERING_EVENT_TYPES.includes(type)) {
      this.trigger({trigger: 'auto', event: {id, type}, triggeredAt: at, position});
    }
  }

  onImpact({at, position}: {at: number; position: LatLng | null}): void {
    this.trigger({trigger: 'impact', event: null, triggeredAt: at, position});
  }

  /** Returns at once. A requested clip is written when the camera has finalized its file. */
  onDriveStop(): void {
    if (this.drive) {
      this.journal.update(this.drive.id, () => ({isEnded: true}));
      this.releaseDrive();
      this.feedback.reset();
      this.updateSuspension();
      this.writer.processSessions();
    }
  }

  private releaseDrive(): void {
    this.stopWatchingSpace?.();
    this.drive = null;
    this.isStorageFull = false;
    this.feedback.cancelNoticeTimer();
  }

  private trigger(cause: ClipCause): void {
    if (!this.drive) {
      return;
    }
    const {status} = this.state.getState();
    const result = this.drive.addTrigger(cause, status === 'recording' || status === 'starting');
    this.segments.rescheduleRotation();
    this.writer.processSessions();
    if (cause.trigger === 'manual' || result === 'limitReached') {
      this.feedback.announce(result);
    }
  }

  private updateSuspension(): void {
    if (!this.drive) {
      this.segments.setSuspension('off');
    } else if (this.isStorageFull) {
      this.segments.setSuspension('storageFull');
    } else {
      // Neither platform lets an app film from the background.
      this.segments.setSuspension(this.ports.lifecycle.isInForeground() ? null : 'paused');
    }
  }

  private createSegmentDelegate(): SegmentDelegate {
    const {feedback, journal, writer} = this;
    return {
      onStatusChange: status => feedback.setStatus(status),
      onSegmentRequest: fileName =>
        journal.addSegment(fileName, this.ports.clock.monotonicNow(), this.drive?.position ?? null),
      onSegmentStart: (fileName, startMs) => journal.updateSegment(fileName, {startMs}),
      onSegmentEnd: (fileName, endMs, isFinalized) => {
        journal.updateSegment(fileName, endMs === null ? null : {endMs, isFinalized});
        writer.processSessions();
      },
      onRotation: () => feedback.endOutage(),
      getRotationMs: segmentStartMs => this.drive?.getRotationMs(segmentStartMs) ?? segmentStartMs,
    };
  }
}
