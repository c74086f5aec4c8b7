import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';
import type {DriverResults} from '../../domain/sharing/driverResults';
import type {FeedItem} from '../../domain/sharing/feedItem';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import type {RefreshTask} from '../../services/family/RefreshTask';
import {useServices} from '../../services/ServicesContext';

interface DriverResultsView {
  /** Undefined until the first download. */
  results: DriverResults | undefined;
  refresh: RefreshTask;
}

/** Downloads a link's results when the screen gains focus, and when the feed has news of them. */
export function useDriverResults(activationId: string): DriverResultsView {
  const {feed, results} = useServices().family;
  const refresh = useMemo(() => results.createRefreshTask(activationId), [results, activationId]);

  useFocusEffect(
    useCallback(() => {
      const findNewestId = (items: FeedItem[]): string | undefined =>
        items.find(item => item.activationId === activationId)?.id;
      return combineSubscriptions(
        refresh.start(),
        feed.store.subscribe((state, previous) => {
          if (findNewestId(state.items) !== findNewestId(previous.items)) {
            refresh.request();
          }
        }),
      );
    }, [feed, refresh, activationId]),
  );

  return {results: useStore(results.store, state => state.byActivationId[activationId]), refresh};
}
