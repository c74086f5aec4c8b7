import type {Unsubscribe} from './Unsubscribe';

export interface CameraListener {
  /** Segments can be recorded. Also called when an interruption ends. */
  onReady(): void;
  /** The system took the camera away, for example for another app. */
  onInterruption(): void;
  onError(error: Error): void;
}

export interface SegmentListener {
  /** The first frame is being written. */
  onStart(): void;
  /** The file is finalized. Also called without a stop request when the camera stops. */
  onFinish(): void;
  /** Replaces `onFinish`, and possibly `onStart`. The file may still be playable. */
  onError(error: Error): void;
}

export interface SegmentRequest {
  /** Absolute. */
  path: string;
  maxDurationMs: number;
}

/**
 * The back camera, without audio. It writes one file at a time and loses the frames between two
 * files. Listeners are called asynchronously, and a faulty camera may never call them.
 */
export interface VideoRecorder {
  /** The result closes the camera, after which `listener` is not called. */
  openCamera(listener: CameraListener): Unsubscribe;
  /** The result requests a stop; the next segment may start after `onFinish` or `onError`. */
  recordSegment(request: SegmentRequest, listener: SegmentListener): () => void;
}
