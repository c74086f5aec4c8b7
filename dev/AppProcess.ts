import {getRuntime} from '../src/appRuntime';
import type {AppDependencies} from '../src/ports/AppDependencies';
import type {Services} from '../src/services/createServices';
import type {FakeDevice} from './fakes/createFakeDevice';

/** One launch of the app on a fake device. A restart is a new process on the same device. */
export class AppProcess {
  /** The prop of `App`. Each process has its own object, and so its own services. */
  readonly dependencies: AppDependencies;

  constructor(private readonly device: FakeDevice) {
    this.dependencies = {...device};
  }

  get services(): Services {
    return getRuntime(this.dependencies).host.current.getState().services;
  }

  /** Starts the services without rendering; `App` does it by itself. */
  start(): void {
    getRuntime(this.dependencies).host.start();
  }

  /** Ends the process as the system does, without letting it save anything. */
  kill(): void {
    getRuntime(this.dependencies).host.stop();
    this.device.keepAwake.deactivate();
    this.device.backgroundTask.isRunning = false;
  }
}
