import {Emitter} from '../../../domain/Emitter';

/** One recording per output at a time, and a stop that resolves before the file is finalized. */
class MockRecorder {
  isRecording = false;
  finalize: () => void;
  fail: (error: Error) => void;

  constructor(
    private readonly output,
    readonly settings,
  ) {}

  async startRecording(onFinished, onError) {
    if (this.output.isBusy) {
      throw new Error('Active recording already in progress!');
    }
    this.output.isBusy = this.isRecording = true;
    const end = callback => argument => {
      this.output.isBusy = this.isRecording = false;
      callback(argument);
    };
    this.finalize = end(() => onFinished(this.settings.filePath, 'stopped'));
    this.fail = end(onError);
  }

  async stopRecording() {
    if (!this.isRecording) {
      throw new Error('Not currently recording!');
    }
    this.isRecording = false;
  }
}

class MockSession {
  isRunning = false;
  connections = [];
  readonly dispose = jest.fn();
  readonly started = new Emitter();
  readonly errors = new Emitter<Error>();
  readonly interruptionStarts = new Emitter<string>();
  readonly interruptionEnds = new Emitter();

  addOnStartedListener = listener => ({remove: this.started.subscribe(listener)});
  addOnErrorListener = listener => ({remove: this.errors.subscribe(listener)});
  addOnInterruptionStartedListener = listener => ({
    remove: this.interruptionStarts.subscribe(listener),
  });
  addOnInterruptionEndedListener = listener => ({
    remove: this.interruptionEnds.subscribe(listener),
  });

  async configure(connections) {
    this.connections = connections;
  }

  async start() {
    this.isRunning = true;
    this.started.emit();
  }

  async stop() {
    this.isRunning = false;
  }
}

/** The objects that the library created last. */
export const created = {session: null, videoOutput: null, recorder: null, orientations: null};

export const CommonResolutions = {HD_16_9: {width: 720, height: 1280}};
export const NativePreviewView = 'NativePreviewView';

export const VisionCamera = {
  createCameraSession: jest.fn(async () => (created.session = new MockSession())),
  createPreviewOutput: () => ({kind: 'preview'}),
  createVideoOutput(options) {
    const output = {
      options,
      isBusy: false,
      outputOrientation: 'up',
      createRecorder: async settings => (created.recorder = new MockRecorder(output, settings)),
    };
    return (created.videoOutput = output);
  },
  createOrientationManager() {
    const orientations = (created.orientations = new Emitter<string>());
    let unsubscribe = () => {};
    return {
      currentOrientation: undefined,
      startOrientationUpdates: listener => (unsubscribe = orientations.subscribe(listener)),
      stopOrientationUpdates: () => unsubscribe(),
    };
  },
};
