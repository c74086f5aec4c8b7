import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {FeedItem} from '../../domain/sharing/feedItem';
import {useServices} from '../../services/ServicesContext';

/** Marks the feed items that this screen shows as read, while the user is looking at it. */
export function useMarkRead(isShown: (item: FeedItem) => boolean): void {
  const {family, lifecycle} = useServices();
  const isFocused = useIsFocused();
  const unreadItems = useStore(family.feed.unread, state => state.items);

  useEffect(() => {
    const shownItems = unreadItems.filter(isShown);
    if (!isFocused || shownItems.length === 0) {
      return undefined;
    }
    function markIfVisible(isInForeground: boolean): void {
      if (isInForeground) {
        family.feed.markRead(shownItems);
      }
    }
    markIfVisible(lifecycle.isInForeground());
    return lifecycle.subscribe(markIfVisible);
  }, [family, lifecycle, isFocused, isShown, unreadItems]);
}
