import type {ZodType} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {readRecord, writeRecord} from './records';

/** What `useStore` needs, without the right to set the state. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Writes first and then publishes. When the write throws, the state is unchanged. */
  update(changes: Partial<State>): void;
}

/** A zustand store whose whole state is one small record. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
  defaultState: State,
): PersistedStore<State> {
  const {setState, ...store} = createStore<State>(
    () => readRecord(storage, key, schema) ?? defaultState,
  );
  return {
    ...store,
    update(changes) {
      const state = {...store.getState(), ...changes};
      writeRecord(storage, key, state);
      setState(state, true);
    },
  };
}
