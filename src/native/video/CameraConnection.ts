import {
  CommonResolutions,
  VisionCamera,
  type CameraSession,
  type ListenerSubscription,
  type Recorder,
} from 'react-native-vision-camera';
import {SECOND_MS} from '../../domain/units';
import type {CameraListener, SegmentListener, SegmentRequest} from '../../ports/VideoRecorder';

/** About 15 MB for a 30 s clip. */
const BIT_RATE = 4_000_000;
const FRAMES_PER_SECOND = 30;
/**
 * The orientation follows the screen for the first minute, while the phone may still be put into
 * its mount. After that it is fixed, so that a crash cannot rotate the video.
 */
const ORIENTATION_FOLLOWING_SEGMENT_COUNT = 4;

/** One camera session, from opening to closing. It needs no mounted view. */
export class CameraConnection {
  readonly previewOutput = VisionCamera.createPreviewOutput();

  private readonly videoOutput = VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: BIT_RATE,
    enableAudio: false,
    fileType: 'mp4',
  });
  /** On iOS the `device` source runs a second, 5 Hz CMMotionManager beside the drive's own. */
  private readonly orientationManager = VisionCamera.createOrientationManager('interface');
  private orientation = this.orientationManager.currentOrientation;
  private session: CameraSession | null = null;
  private subscriptions: ListenerSubscription[] = [];
  private segmentCount = 0;
  private isClosed = false;

  async open(listener: CameraListener): Promise<void> {
    this.orientationManager.startOrientationUpdates(orientation => {
      this.orientation = orientation;
    });
    const session = await VisionCamera.createCameraSession(false);
    if (this.isClosed) {
      session.dispose();
      return;
    }
    this.session = session;
    this.subscriptions = [
      session.addOnStartedListener(listener.onReady),
      session.addOnInterruptionEndedListener(listener.onReady),
      session.addOnInterruptionStartedListener(listener.onInterruption),
      session.addOnErrorListener(listener.onError),
    ];
    const outputs = [this.previewOutput, this.videoOutput];
    await session.configure([
      {
        input: 'back',
        outputs: outputs.map(output => ({output, mirrorMode: 'off'})),
        constraints: [{resolutionBias: this.videoOutput}, {fps: FRAMES_PER_SECOND}],
      },
    ]);
    if (!this.isClosed) {
      await session.start();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.orientationManager.stopOrientationUpdates();
    this.subscriptions.forEach(subscription => subscription.remove());
    // Both calls are queued at once: on Android a late one would unbind the next session's camera.
    await Promise.all([this.session?.stop(), this.session?.configure([])]);
  }

  async startRecorder(request: SegmentRequest, listener: SegmentListener): Promise<Recorder> {
    if (this.orientation && this.segmentCount < ORIENTATION_FOLLOWING_SEGMENT_COUNT) {
      this.videoOutput.outputOrientation = this.orientation;
    }
    this.segmentCount += 1;
    const recorder = await this.videoOutput.createRecorder({
      filePath: request.path,
      maxDuration: request.maxDurationMs / SECOND_MS,
    });
    await recorder.startRecording(() => listener.onFinish(), listener.onError);
    return recorder;
  }
}
