import {createStore} from 'zustand/vanilla';
import type {CoreServices} from '../CoreServices';
import {RetryingTask} from '../firebase/RetryingTask';
import type {ReadonlyStore} from '../storage/persistedStore';

type RefreshStatus = 'loading' | 'loaded' | 'failed';

export type RefreshCore = Pick<CoreServices, 'clock' | 'connectivity' | 'lifecycle'>;

/** A retrying download whose progress a screen can show. */
export class RefreshTask extends RetryingTask {
  readonly status: ReadonlyStore<RefreshStatus>;

  constructor(core: RefreshCore, download: () => Promise<void>) {
    const status = createStore<RefreshStatus>(() => 'loading');
    super(core, async () => {
      status.setState('loading');
      try {
        await download();
        status.setState('loaded');
      } catch (error) {
        status.setState('failed');
        throw error;
      }
    });
    this.status = status;
  }
}
