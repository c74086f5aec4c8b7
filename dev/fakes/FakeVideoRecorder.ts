import {encodeBoxHeader} from '../../src/domain/mp4/encodeBox';
import type {Clock} from '../../src/ports/Clock';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';
import type {
  CameraListener,
  SegmentListener,
  SegmentRequest,
  VideoRecorder,
} from '../../src/ports/VideoRecorder';
import {createRoadVideo} from '../video/createRoadVideo';
import type {FakeFileSystem} from './FakeFileSystem';

const OPEN_DELAY_MS = 200;
const FINALIZE_DELAY_MS = 50;
/** What a camera has on disk until it finalizes the file: media without `moov`. */
const UNFINISHED_FILE = encodeBoxHeader('mdat', 0);

interface Recording {
  path: string;
  listener: SegmentListener;
  startMs: number | null;
  isStopping: boolean;
  cancelTimer: Unsubscribe;
}

/** Writes H.264 segments of a drawn road. Closing it mid-segment truncates, like process death. */
export class FakeVideoRecorder implements VideoRecorder {
  /** The time from a stop request to the next segment's first frame. At least 50. */
  restartGapMs = 300;
  /** A stop request is never answered. */
  hangsOnStop = false;
  /** Replace it for other footage. */
  createVideo: (durationMs: number) => Uint8Array = createRoadVideo;
  openCount = 0;

  private outage: 'failure' | 'interruption' | null = null;
  private camera: CameraListener | null = null;
  private recording: Recording | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeFileSystem,
  ) {}

  get isOpen(): boolean {
    return this.camera !== null;
  }

  get isRecording(): boolean {
    return this.recording !== null && this.recording.startMs !== null && !this.recording.isStopping;
  }

  /** The camera fails, as from heat, and fails to open until `recover`. */
  fail(): void {
    this.beginOutage('failure');
  }

  /** Another app takes the camera until `recover`. */
  interrupt(): void {
    this.beginOutage('interruption');
  }

  recover(): void {
    const wasInterrupted = this.outage === 'interruption';
    this.outage = null;
    this.hangsOnStop = false;
    if (wasInterrupted) {
      this.reportState();
    }
  }

  openCamera(listener: CameraListener): Unsubscribe {
    this.camera = listener;
    this.openCount += 1;
    const cancelTimer = this.clock.setTimeout(() => this.reportState(), OPEN_DELAY_MS);
    return () => {
      cancelTimer();
      this.recording?.cancelTimer();
      this.recording = null;
      this.camera = null;
    };
  }

  recordSegment({path, maxDurationMs}: SegmentRequest, listener: SegmentListener): () => void {
    if (this.recording || !this.camera) {
      throw new Error('recordSegment needs an open camera without a recording in progress');
    }
    const recording: Recording = {
      path,
      listener,
      startMs: null,
      isStopping: false,
      cancelTimer: this.clock.setTimeout(() => {
        recording.startMs = this.clock.monotonicNow();
        recording.cancelTimer = this.clock.setTimeout(() => this.stop(recording), maxDurationMs);
        this.files.contents.set(path, UNFINISHED_FILE);
        listener.onStart();
      }, this.restartGapMs - FINALIZE_DELAY_MS),
    };
    this.recording = recording;
    return () => this.stop(recording);
  }

  private beginOutage(outage: 'failure' | 'interruption'): void {
    this.outage = outage;
    if (this.recording) {
      this.stop(this.recording);
    }
    this.reportState();
  }

  private reportState(): void {
    if (this.outage === 'failure') {
      this.camera?.onError(new Error('The camera is too hot'));
    } else if (this.outage === 'interruption') {
      this.camera?.onInterruption();
    } else {
      this.camera?.onReady();
    }
  }

  private stop(recording: Recording): void {
    if (recording.isStopping) {
      return;
    }
    const stopMs = this.clock.monotonicNow();
    recording.isStopping = true;
    recording.cancelTimer();
    if (!this.hangsOnStop) {
      const finalize = (): void => this.finalize(recording, stopMs);
      recording.cancelTimer = this.clock.setTimeout(finalize, FINALIZE_DELAY_MS);
    }
  }

  private finalize({path, listener, startMs}: Recording, stopMs: number): void {
    this.recording = null;
    try {
      if (startMs === null) {
        throw new Error('The recording stopped before its first frame');
      }
      this.files.writeBytes(path, this.createVideo(stopMs - startMs));
    } catch (error) {
      listener.onError(error as Error);
      return;
    }
    listener.onFinish();
  }
}
