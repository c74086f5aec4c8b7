import {setImmediate as flushPromises} from 'node:timers/promises';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {createMemoryFile} from '../../../../dev/video/createMemoryFile';
import {seedClip} from '../../../../dev/video/seedClip';
import {createTestCore} from '../../../../test/support/createTestCore';
import {readVideoTrack} from '../../../domain/mp4/readVideoTrack';
import {TICKS_PER_MS} from '../../../domain/mp4/videoTrack';
import {createClipServices} from '../createClipServices';

export const POSITION = {lat: 26.2124, lng: 127.6792};
const FRAME_MS = 50;

/** The clip services on a fake device. Tests play the drive recorder; times are in seconds. */
export class DashcamHarness {
  readonly device = createFakeDevice();
  core;
  clips;
  dashcam;
  killProcess;

  constructor() {
    this.launch();
  }

  launch() {
    this.core = createTestCore(this.device).core;
    const services = createClipServices(this.core, {addObserver: () => () => {}});
    this.clips = services.clips;
    this.dashcam = services.dashcam;
    this.killProcess = services.start();
    return flushPromises();
  }

  restart() {
    this.killProcess();
    return this.launch();
  }

  get status() {
    return this.dashcam.state.getState().status;
  }

  get spokenTexts() {
    return this.device.speech.utterances.map(({text}) => text.replace('Yonna Drive. ', ''));
  }

  startDrive(id = 'drive') {
    this.dashcam.onDriveStart({id, mode: 'dashcam'});
  }

  async stopDrive() {
    this.dashcam.onDriveStop();
    await this.runFor(1);
  }

  async runFor(durationSec, stepMs = 1000) {
    for (let remainingMs = Math.round(durationSec * 1000); remainingMs > 0; remainingMs -= stepMs) {
      this.device.clock.advance(Math.min(remainingMs, stepMs));
      await flushPromises();
    }
  }

  runUntil(timeSec) {
    return this.runFor(timeSec - this.device.clock.monotonicNow() / 1000);
  }

  /** Crosses the threshold now, and confirms the event 4 s later. */
  async brake(id = 'event') {
    const at = this.device.clock.now();
    this.dashcam.onThresholdCrossing(at);
    await this.runFor(4);
    this.dashcam.onEvent({id, type: 'hardBrake', at, position: POSITION, magnitude: 0.4});
  }

  reportImpact() {
    this.dashcam.onImpact({at: this.device.clock.now(), position: POSITION});
  }

  seedClip(overrides = {}) {
    return seedClip(this.device, this.clips, {driveId: 'earlier', ...overrides});
  }

  async listSegmentNames() {
    return (await this.device.files.listFileNames()).filter(name => name.startsWith('segment'));
  }

  /** Reads the clip's file: its length, and where each recording gap ends. */
  async inspectVideo(clip = this.clips.list()[0]) {
    const bytes = this.device.files.contents.get(this.clips.getPath(clip.id));
    const {samples, endTicks} = await readVideoTrack(createMemoryFile(bytes));
    const timesMs = samples.map(sample => sample.presentationTicks / TICKS_PER_MS);
    return {
      durationMs: endTicks / TICKS_PER_MS,
      gapEndsMs: timesMs.filter((timeMs, index) => timeMs - timesMs[index - 1] > FRAME_MS + 1),
    };
  }
}

/** Expected warnings would drown the test output. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());
}

/** A dashcam drive at `timeSec`. Its segments start at 0.45 s and then every 20.3 s. */
export async function driveUntil(timeSec) {
  const harness = new DashcamHarness();
  harness.startDrive();
  await harness.runUntil(timeSec);
  return harness;
}
