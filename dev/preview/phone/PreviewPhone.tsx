import {flushSync} from 'react-dom';
import {createRoot, type Root} from 'react-dom/client';
import {App} from '../../../App';
import type {Language} from '../../../src/domain/language';
import type {Profile} from '../../../src/domain/account/profile';
import type {Services} from '../../../src/services/createServices';
import {seedLocalSession} from '../../accounts/seedLocalSession';
import {signUp} from '../../accounts/signUp';
import {AppProcess} from '../../AppProcess';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {recordSampleHistory} from '../../seed/recordSampleHistory';
import {TEST_LOGIN_NAMES} from '../../seed/testLogins';
import {advanceClock} from '../../simulation/advanceClock';
import {DriveSimulator} from '../../simulation/DriveSimulator';
import {DrivePlayer} from './DrivePlayer';
import {emulateOutage} from './emulateOutage';

const TICK_INTERVAL_MS = 16;
/** A stalled page skips time, so that it does not stall again while catching up. */
const MAX_TICK_MS = 250;

/** The app on a fake device whose clock follows real time. */
export class PreviewPhone {
  readonly device = createFakeDevice();
  readonly simulator = new DriveSimulator(this.device);
  readonly player = new DrivePlayer(this.device, this.simulator, () => this.services);
  /** Simulated time per real time. 0 leaves the clock to `simulator.runFor` and its kin. */
  timeScale = 1;

  private appProcess = new AppProcess(this.device);
  private readonly root: Root;
  private readonly setConnection = emulateOutage();

  constructor(container: HTMLElement) {
    this.root = createRoot(container);
    this.simulator.start();
    this.runClock();
  }

  get services(): Services {
    return this.appProcess.services;
  }

  restart(): void {
    this.appProcess.kill();
    this.appProcess = new AppProcess(this.device);
    this.appProcess.start();
    this.root.render(<App key={crypto.randomUUID()} dependencies={this.appProcess.dependencies} />);
  }

  setOnline(isOnline: boolean): void {
    this.setConnection(isOnline);
    this.device.network.setOnline(isOnline);
  }

  /** Changes the system language, as a visit to the system settings does. */
  setLanguage(language: Language): void {
    this.device.device.language = language;
    // The browser picks Japanese glyph forms by the document's language.
    document.documentElement.lang = language;
    this.device.lifecycle.setForeground(true);
  }

  /** Opens Home with every permission and no server account. The phone is then offline. */
  signInLocally(profile?: Partial<Profile>): void {
    seedLocalSession(this.device, profile);
    this.device.permissionGateway.grantAll();
    this.setOnline(false);
    this.restart();
  }

  /** Opens Home with a new account on the emulators. */
  async signUp(displayName: string): Promise<void> {
    await signUp(this.services, displayName);
  }

  /** Signs up as a test login with every permission. The driver gets a history. */
  async signInAsTestLogin(role: keyof typeof TEST_LOGIN_NAMES): Promise<void> {
    this.device.permissionGateway.grantAll();
    await this.services.permissions.checkAll();
    await this.signUp(TEST_LOGIN_NAMES[role][this.device.device.language]);
    if (role === 'driver') {
      await this.addSampleHistory();
    }
  }

  /** Records the history while no screen is mounted, and then restarts the app. */
  async addSampleHistory(): Promise<void> {
    const {timeScale} = this;
    const {isOnline} = this.device.network;
    flushSync(() => this.root.render(null));
    this.timeScale = 0;
    this.setOnline(false);
    await recordSampleHistory(this.services, this.device.clock, this.simulator);
    this.timeScale = timeScale;
    this.setOnline(isOnline);
    this.restart();
  }

  private async runClock(): Promise<void> {
    let previousTickMs = performance.now();
    for (;;) {
      await new Promise(resolve => setTimeout(resolve, TICK_INTERVAL_MS));
      const tickMs = performance.now();
      const elapsedMs = Math.min(tickMs - previousTickMs, MAX_TICK_MS);
      previousTickMs = tickMs;
      const timeScale = this.player.isPlaying ? this.player.playbackRate : this.timeScale;
      await advanceClock(this.device.clock, Math.round(elapsedMs * timeScale));
      this.player.update();
    }
  }
}
