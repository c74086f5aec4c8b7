import {z} from 'zod';
import {driverResultsSchema} from '../../domain/sharing/driverResults';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import type {CoreServices, Startable} from '../CoreServices';
import type {ReadonlyStore} from '../storage/persistedStore';
import {createCacheStore, type CacheStore} from './createCacheStore';
import type {FamilyLinks} from './FamilyLinks';
import {fetchDriverResults} from './fetchDriverResults';
import {RefreshTask, type RefreshCore} from './RefreshTask';

const resultsStateSchema = z.object({byActivationId: z.record(z.string(), driverResultsSchema)});
type ResultsState = z.infer<typeof resultsStateSchema>;

interface WatchedResultsOptions extends RefreshCore, Pick<CoreServices, 'storage'> {
  firebase: FirebaseGateway;
  links: FamilyLinks;
}

/** The shared results of the drivers whom the user watches. They are read only while on screen. */
export class WatchedResults implements Startable {
  readonly store: ReadonlyStore<ResultsState>;

  private readonly cache: CacheStore<ResultsState>;

  constructor(private readonly options: WatchedResultsOptions) {
    this.cache = createCacheStore(options.storage, 'family/results', resultsStateSchema, {
      byActivationId: {},
    });
    this.store = this.cache;
  }

  start(): Unsubscribe {
    const removeUnlinkedResults = (): void => this.save(this.cache.getState());
    removeUnlinkedResults();
    return this.options.links.onChange(removeUnlinkedResults);
  }

  /** The screen that shows this link's results starts and stops the task. */
  createRefreshTask(activationId: string): RefreshTask {
    const {clock, firebase, links} = this.options;
    return new RefreshTask(this.options, async () => {
      const driver = links.find(activationId);
      if (driver) {
        const results = await firebase.runRequest(({firestore}) =>
          fetchDriverResults(firestore, driver, clock.now()),
        );
        this.save({
          byActivationId: {...this.cache.getState().byActivationId, [activationId]: results},
        });
      }
    });
  }

  private save({byActivationId}: ResultsState): void {
    const linkedEntries = Object.entries(byActivationId).filter(([id]) =>
      this.options.links.find(id),
    );
    this.cache.update({byActivationId: Object.fromEntries(linkedEntries)});
  }
}
