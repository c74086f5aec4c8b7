import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {
  assignHome,
  destinationSchema,
  MAX_DESTINATION_COUNT,
  type Destination,
} from '../../domain/navigation/destination';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {
  createPersistedStore,
  type PersistedStore,
  type ReadonlyStore,
} from '../storage/persistedStore';

const stateSchema = z.object({
  /** Home first, then the newest. */
  destinations: z
    .array(destinationSchema)
    .max(MAX_DESTINATION_COUNT, `destinations must have at most ${MAX_DESTINATION_COUNT} items`),
});
type DestinationState = z.infer<typeof stateSchema>;

/**
 * The saved destinations, which never leave the phone. A change throws, and changes nothing, for an
 * invalid label, beyond `MAX_DESTINATION_COUNT` and when the storage refuses the write.
 */
export class DestinationList {
  readonly store: ReadonlyStore<DestinationState>;

  private readonly state: PersistedStore<DestinationState>;

  constructor(storage: KeyValueStorage) {
    this.state = createPersistedStore(storage, 'destinations', stateSchema, {destinations: []});
    this.store = this.state;
  }

  add(fields: Omit<Destination, 'id'>): void {
    this.applyChange(current => {
      const destinations = [{...fields, id: createUuid()}, ...current];
      const home = destinations.find(({isHome}) => isHome);
      return home ? assignHome(destinations, home.id) : destinations;
    });
  }

  rename(id: string, label: string): void {
    this.applyChange(current => current.map(item => (item.id === id ? {...item, label} : item)));
  }

  setHome(id: string): void {
    this.applyChange(current => assignHome(current, id));
  }

  remove(id: string): void {
    this.applyChange(current => current.filter(item => item.id !== id));
  }

  private applyChange(change: (current: Destination[]) => Destination[]): void {
    const destinations = change(this.state.getState().destinations);
    this.state.update(stateSchema.parse({destinations}));
  }
}
