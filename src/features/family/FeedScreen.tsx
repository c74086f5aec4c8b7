import {useFocusEffect, useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import {Fragment, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {useNow} from '../../services/useNow';
import {Screen} from '../../shared/components/Screen';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {StateView} from '../../shared/components/StateView';
import {useFormatter} from '../../shared/format/useFormatter';
import {FeedRow} from './FeedRow';
import {RefreshNotice} from './RefreshNotice';

export function FeedScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const navigation = useNavigation();
  const now = useNow();
  const {feed} = useServices().family;
  const items = useStore(feed.store, state => state.items);
  const unreadItems = useStore(feed.unread, state => state.items);
  const days = items.map(item => formatDay(item.createdAt, now, 'long'));

  useFocusEffect(
    useCallback(() => {
      feed.refresh.request();
      // The "New" marks stay for as long as the user looks at the list.
      return () => feed.markRead(feed.store.getState().items);
    }, [feed]),
  );

  return (
    <Screen title={t('family.feed.title')} onBack={navigation.goBack}>
      <RefreshNotice refresh={feed.refresh} />
      {items.length === 0 && (
        <StateView
          icon={Bell}
          title={t('family.feed.empty')}
          message={t('family.feed.emptyMessage')}
        />
      )}
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {days[index] !== days[index - 1] && <SectionLabel>{days[index]}</SectionLabel>}
          <FeedRow item={item} isUnread={unreadItems.some(({id}) => id === item.id)} />
        </Fragment>
      ))}
    </Screen>
  );
}
