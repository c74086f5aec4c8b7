import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {ReadonlyStore} from './persistedStore';

/** Runs `query` again when `list` changes. `query` must be stable: wrap it in `useCallback`. */
export function useListQuery<List extends {revision: ReadonlyStore<number>}, Result>(
  list: List,
  query: (list: List) => Result,
): Result {
  const revision = useStore(list.revision);
  return useMemo(() => ({revision, result: query(list)}), [list, query, revision]).result;
}
