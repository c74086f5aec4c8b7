import type {LatLng} from '../../../src/domain/geo/coordinates';
import {SECOND_MS} from '../../../src/domain/units';
import type {Unsubscribe} from '../../../src/ports/Unsubscribe';
import type {Services} from '../../../src/services/createServices';
import type {FakeDevice} from '../../fakes/createFakeDevice';
import type {DriveSimulator, InjectedEvent} from '../../simulation/DriveSimulator';
import {playRecordedDrive} from '../../simulation/playRecordedDrive';
import type {RecordedDrive} from '../../simulation/recordedDrive';
import {SAMPLE_ROUTE} from '../../simulation/sampleRoute';

const CRUISE_SPEED_KMH = 40;
const PRE_TRIGGER_MS = 15 * SECOND_MS;

/** Plays routes, recordings and events into a phone, for the control panel. */
export class DrivePlayer {
  /** How much faster than real time the clock runs while something plays. */
  playbackRate = 50;
  readonly pendingEvents: InjectedEvent[] = [];

  private route = SAMPLE_ROUTE;
  private stopReplay: Unsubscribe | null = null;
  private hasLeftStart = false;
  private isFollowingRoute = false;

  constructor(
    private readonly device: FakeDevice,
    private readonly simulator: DriveSimulator,
    private readonly getServices: () => Services,
  ) {}

  get isPlaying(): boolean {
    return this.isFollowingRoute || this.stopReplay !== null;
  }

  get isRecording(): boolean {
    return this.getServices().recorder.store.getState().activeDrive !== null;
  }

  setPlaybackRate(rate: number): void {
    this.playbackRate = rate;
  }

  selectRoute(route: readonly LatLng[]): void {
    this.route = route;
    this.simulator.moveTo(route[0]);
  }

  async playRoute(): Promise<void> {
    await this.startRecording();
    this.simulator.followRoute(this.route, CRUISE_SPEED_KMH);
    this.isFollowingRoute = true;
  }

  async playRecording(drive: RecordedDrive): Promise<void> {
    await this.startRecording();
    this.setSimulatorOutput(false);
    const playback = playRecordedDrive(this.device, drive);
    const cancelTimer = this.device.clock.setTimeout(() => this.endReplay(), playback.durationMs);
    this.stopReplay = () => {
      playback.stop();
      cancelTimer();
    };
  }

  inject(type: InjectedEvent): void {
    this.pendingEvents.push(type);
  }

  /** Called after each step of the clock. */
  update(): void {
    if (this.pendingEvents.length > 0 && this.hasPreTriggerVideo()) {
      this.pendingEvents.splice(0).forEach(type => this.simulator.inject(type));
    }
    if (this.simulator.isParked) {
      this.isFollowingRoute = false;
    }
    if (this.hasLeftStart && !this.isRecording) {
      this.returnToStart();
    }
  }

  /** Starts a Pocket drive unless the user has already started a drive. */
  private async startRecording(): Promise<void> {
    const {permissions, recorder} = this.getServices();
    await permissions.request('location');
    const result = await recorder.startDrive('pocket');
    if (result !== 'started') {
      throw new Error(`The drive did not start: ${result}`);
    }
    this.hasLeftStart = true;
  }

  private hasPreTriggerVideo(): boolean {
    const {dashcam} = this.getServices();
    const isBuffering = ['starting', 'recording'].includes(dashcam.state.getState().status);
    return !isBuffering || dashcam.getBufferedMs() >= PRE_TRIGGER_MS;
  }

  /** The next drive then begins where its route does, without a jump in position. */
  private returnToStart(): void {
    this.hasLeftStart = false;
    this.isFollowingRoute = false;
    this.endReplay();
    this.setSimulatorOutput(true);
    this.simulator.setCruiseSpeed(0);
    this.simulator.moveTo(this.route[0]);
  }

  private endReplay(): void {
    this.stopReplay?.();
    this.stopReplay = null;
  }

  private setSimulatorOutput(isEnabled: boolean): void {
    this.simulator.isGpsAvailable = isEnabled;
    this.simulator.isMotionAvailable = isEnabled;
  }
}
