import type {ZodType} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import type {ReadonlyStore} from '../storage/persistedStore';
import {readRecord, writeRecord} from '../storage/records';

export interface CacheStore<State> extends ReadonlyStore<State> {
  /** Publishes even when the write fails, so that a full disk cannot hide the server's state. */
  update(changes: Partial<State>): void;
}

/** A store of server data, saved so that it can be shown offline. */
export function createCacheStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
  defaultState: State,
): CacheStore<State> {
  const {setState, ...store} = createStore<State>(
    () => readRecord(storage, key, schema) ?? defaultState,
  );
  return {
    ...store,
    update(changes) {
      setState(changes);
      try {
        writeRecord(storage, key, store.getState());
      } catch (error) {
        console.warn(`Could not save the cache "${key}"`, error);
      }
    },
  };
}
