import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AppDependencies} from '../ports/AppDependencies';
import type {Unsubscribe} from '../ports/Unsubscribe';
import type {Translator} from './CoreServices';
import {createServices, type Services} from './createServices';

/** Runs one phone's services, and replaces them when the local data is deleted. */
export class ServiceHost {
  /** `generation` changes with `services`; screens are keyed by it. */
  readonly current: StoreApi<{services: Services; generation: number}>;

  private stopServices: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: AppDependencies,
    private readonly translator: Translator,
  ) {
    this.current = createStore(() => ({services: this.buildServices(), generation: 0}));
  }

  /** Has no effect while the services run. */
  start(): void {
    this.stopServices ??= this.current.getState().services.start();
  }

  stop(): void {
    this.stopServices?.();
    this.stopServices = null;
  }

  private buildServices(): Services {
    return createServices(this.dependencies, this.translator, () => this.resetLocalData());
  }

  /**
   * The steps that can fail come first, while the services still run and can retry. Storage goes
   * last, because it holds the flag that resumes an interrupted deletion.
   */
  private async resetLocalData(): Promise<void> {
    const {notifier, files, secrets, storage} = this.dependencies;
    await notifier.cancelAll();
    await files.removeAll();
    await secrets.clear();
    this.stop();
    storage.clearAll();
    storage.trim();
    this.current.setState(({generation}) => ({
      services: this.buildServices(),
      generation: generation + 1,
    }));
    this.start();
  }
}
