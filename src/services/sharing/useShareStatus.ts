import {useCallback, useSyncExternalStore} from 'react';
import type {ResultRef} from './resultRef';
import type {ShareStatus, SharingService} from './SharingService';

export function useShareStatus(sharing: SharingService, ref: ResultRef): ShareStatus {
  const subscribe = useCallback((listener: () => void) => sharing.subscribe(listener), [sharing]);
  return useSyncExternalStore(subscribe, () => sharing.getStatus(ref));
}
