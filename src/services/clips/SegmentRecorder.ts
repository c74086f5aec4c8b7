import {v4 as uuid} from 'uuid';
import {MAX_SEGMENT_MS} from '../../domain/clips/rotation';
import {SECOND_MS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {CoreServices} from '../CoreServices';

const OPEN_TIMEOUT_MS = 10 * SECOND_MS;
const SEGMENT_CALLBACK_TIMEOUT_MS = 5 * SECOND_MS;
/** Closing a camera that does not respond can still finalize its file. */
const CLOSE_DELAY_MS = SECOND_MS;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Why the camera should not record. */
type Suspension = 'off' | 'paused' | 'storageFull';
/** `starting` includes the gap between two segments. Only `recording` means that frames are kept. */
export type RecordingStatus = Suspension | 'starting' | 'recording' | 'fault';

/** Times are monotonic. */
export interface SegmentDelegate {
  onStatusChange(status: RecordingStatus): void;
  onSegmentRequest(fileName: string): void;
  onSegmentStart(fileName: string, startMs: number): void;
  /** `endMs` is null for a segment that never started. */
  onSegmentEnd(fileName: string, endMs: number | null, isFinalized: boolean): void;
  /** A segment reached its planned end, which shows that the camera works. */
  onRotation(): void;
  getRotationMs(segmentStartMs: number): number;
}

interface ActiveSegment {
  fileName: string;
  requestStop: () => void;
  startMs: number | null;
  stopMs: number | null;
}

/** Records one segment after another, and reopens the camera when it fails or does not respond. */
export class SegmentRecorder {
  private suspension: Suspension | null = 'off';
  private closeCamera: Unsubscribe | null = null;
  /** Why the camera cannot record, until it reports that it is ready. */
  private outage: 'starting' | 'paused' | 'fault' | null = 'starting';
  private segment: ActiveSegment | null = null;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  /** Each state has one deadline: a timeout, the rotation or a retry. */
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly ports: Pick<CoreServices, 'clock' | 'files' | 'videoRecorder'>,
    private readonly delegate: SegmentDelegate,
  ) {}

  /** Null records. Returns at once; a segment in progress is finalized afterwards. */
  setSuspension(suspension: Suspension | null): void {
    if (suspension === this.suspension) {
      return;
    }
    this.suspension = suspension;
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (this.segment) {
      this.stopSegment(this.segment);
    } else if (suspension === null) {
      this.outage = 'starting';
      this.openCamera();
    } else {
      this.releaseCamera();
    }
    this.publishStatus();
  }

  /** Call when the delegate's rotation time may have changed. */
  rescheduleRotation(): void {
    const {segment} = this;
    if (segment && segment.startMs !== null && segment.stopMs === null) {
      const delayMs = this.delegate.getRotationMs(segment.startMs) - this.getNowMs();
      this.setTimer(delayMs, () => this.stopSegment(segment));
    }
  }

  /** Releases the camera and the timer without calling the delegate. */
  dispose(): void {
    this.segment = null;
    this.suspension = 'off';
    this.releaseCamera();
  }

  private openCamera(): void {
    this.releaseCamera();
    this.setTimer(OPEN_TIMEOUT_MS, () => this.handleOutage('fault'));
    this.closeCamera = this.ports.videoRecorder.openCamera({
      onReady: () => {
        if (!this.segment) {
          this.startSegment();
        } else if (this.outage === 'paused') {
          this.outage = null;
        }
      },
      onInterruption: () => this.handleOutage('paused'),
      onError: error => {
        console.warn('The camera reported an error', error);
        this.handleOutage('fault');
      },
    });
  }

  private releaseCamera(): void {
    this.cancelTimer?.();
    this.closeCamera?.();
    this.closeCamera = null;
  }

  private handleOutage(outage: 'paused' | 'fault'): void {
    this.outage = outage;
    if (this.segment) {
      this.stopSegment(this.segment);
    } else {
      this.scheduleRetry();
    }
    this.publishStatus();
  }

  private scheduleRetry(): void {
    if (this.outage === 'paused') {
      // The camera stays open to report the end of the interruption.
      this.setTimer(MAX_RETRY_DELAY_MS, () => this.openCamera());
    } else {
      this.releaseCamera();
      this.setTimer(this.retryDelayMs, () => this.openCamera());
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  private startSegment(): void {
    const {files, videoRecorder} = this.ports;
    const fileName = `segment-${uuid()}.mp4`;
    this.outage = null;
    this.delegate.onSegmentRequest(fileName);
    const requestStop = videoRecorder.recordSegment(
      {path: files.getAbsolutePath(fileName), maxDurationMs: MAX_SEGMENT_MS},
      {
        onStart: () => this.handleSegmentStart(segment),
        onFinish: () => this.endSegment(segment, true),
        onError: error => {
          console.warn(`Could not record ${fileName}`, error);
          this.endSegment(segment, false);
        },
      },
    );
    const segment: ActiveSegment = {fileName, requestStop, startMs: null, stopMs: null};
    this.segment = segment;
    this.setTimer(SEGMENT_CALLBACK_TIMEOUT_MS, () => this.abandonSegment(segment));
    this.publishStatus();
  }

  private handleSegmentStart(segment: ActiveSegment): void {
    if (segment === this.segment && segment.stopMs === null) {
      segment.startMs = this.getNowMs();
      this.delegate.onSegmentStart(segment.fileName, segment.startMs);
      this.rescheduleRotation();
      this.publishStatus();
    }
  }

  private stopSegment(segment: ActiveSegment): void {
    if (segment.stopMs === null) {
      segment.stopMs = this.getNowMs();
      this.setTimer(SEGMENT_CALLBACK_TIMEOUT_MS, () => this.abandonSegment(segment));
      segment.requestStop();
      this.publishStatus();
    }
  }

  private abandonSegment(segment: ActiveSegment): void {
    segment.stopMs ??= this.getNowMs();
    this.outage = 'fault';
    this.releaseCamera();
    this.setTimer(CLOSE_DELAY_MS, () => this.endSegment(segment, false));
    this.publishStatus();
  }

  private endSegment(segment: ActiveSegment, isFinalized: boolean): void {
    if (segment !== this.segment) {
      return;
    }
    this.segment = null;
    const endMs = segment.startMs === null ? null : (segment.stopMs ?? this.getNowMs());
    this.delegate.onSegmentEnd(segment.fileName, endMs, isFinalized);
    if (!isFinalized || segment.stopMs === null) {
      this.outage ??= 'fault';
    }
    if (this.suspension !== null) {
      this.releaseCamera();
    } else if (this.outage !== null) {
      this.scheduleRetry();
    } else {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      this.delegate.onRotation();
      this.startSegment();
    }
    this.publishStatus();
  }

  private publishStatus(): void {
    const {segment} = this;
    const isRecording = segment !== null && segment.startMs !== null && segment.stopMs === null;
    this.delegate.onStatusChange(
      this.suspension ?? this.outage ?? (isRecording ? 'recording' : 'starting'),
    );
  }

  private setTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.clock.setTimeout(callback, Math.max(delayMs, 0));
  }

  private getNowMs(): number {
    return this.ports.clock.monotonicNow();
  }
}
