import type {ScreenLockMonitor, ScreenState} from '../../src/ports/ScreenLockMonitor';

export class FakeScreenLockMonitor implements ScreenLockMonitor {
  state: ScreenState = 'unlocked';

  reset(): void {
    // Android's monitor, which this imitates, keeps no observations.
  }

  async getScreenState(): Promise<ScreenState> {
    return this.state;
  }
}
