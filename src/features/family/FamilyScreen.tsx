import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_WATCHER_COUNT} from '../../domain/family/familyLink';
import type {FeedItem} from '../../domain/sharing/feedItem';
import {useServices} from '../../services/ServicesContext';
import {Entrance} from '../../shared/animations/Entrance';
import {Banner} from '../../shared/components/Banner';
import {Chip} from '../../shared/components/Chip';
import {ListCard} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {StateView} from '../../shared/components/StateView';
import {DriverCard} from './DriverCard';
import {FamilyPrompt} from './FamilyPrompt';
import {NotificationsNotice} from './NotificationsNotice';
import {RefreshNotice} from './RefreshNotice';
import {useMarkRead} from './useMarkRead';
import {WatcherList} from './WatcherList';

function isNewWatcher(item: FeedItem): boolean {
  return item.type === 'watcherLinked';
}

export function FamilyScreen(): ReactElement {
  const {t} = useTranslation();
  const {feed, links} = useServices().family;
  const {drivers, watchers} = useStore(links.store);
  useMarkRead(isNewWatcher);

  if (drivers.length + watchers.length === 0) {
    return (
      <Screen title={t('family.title')}>
        <StateView
          icon={HeartHandshake}
          title={t('family.intro.title')}
          message={t('family.intro.message')}
        />
        <InviteCard />
        <JoinCard />
        <Banner icon={Lock} message={t('family.intro.privacy')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('family.title')} accessory={<FeedChip />}>
      <RefreshNotice refresh={feed.refresh} />
      <FamilyPrompt />
      {drivers.length > 0 && <DriverSection />}
      <WatcherSection />
      {drivers.length === 0 && <DriverSection />}
    </Screen>
  );
}

function FeedChip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useStore(useServices().family.feed.unread, state => state.count);
  return (
    <Chip
      icon={Bell}
      tone={count > 0 ? 'danger' : 'primary'}
      label={count > 0 ? t('family.feed.titleWithUnread', {count}) : t('family.feed.title')}
      onPress={() => navigation.navigate('Feed')}
    />
  );
}

function DriverSection(): ReactElement {
  const {t} = useTranslation();
  const drivers = useStore(useServices().family.links.store, state => state.drivers);
  return (
    <>
      <SectionLabel>{t('family.drivers.title')}</SectionLabel>
      {drivers.map((driver, index) => (
        <Entrance key={driver.activationId} index={index}>
          <DriverCard driver={driver} />
        </Entrance>
      ))}
      {drivers.length > 0 && <NotificationsNotice />}
      <JoinCard />
    </>
  );
}

function WatcherSection(): ReactElement {
  const {t} = useTranslation();
  const watchers = useStore(useServices().family.links.store, state => state.watchers);
  return (
    <>
      <SectionLabel>{t('family.watchers.title')}</SectionLabel>
      {watchers.length > 0 && <WatcherList watchers={watchers} />}
      {watchers.length < MAX_WATCHER_COUNT ? (
        <InviteCard />
      ) : (
        <Banner icon={Info} message={t('family.watchers.full', {limit: MAX_WATCHER_COUNT})} />
      )}
    </>
  );
}

function InviteCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <ListCard
        icon={UserPlus}
        tone="accent"
        title={t('family.watchers.add')}
        caption={t('family.watchers.addCaption')}
        onPress={() => navigation.navigate('Invite')}
      />
    </View>
  );
}

function JoinCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <ListCard
        icon={KeyRound}
        title={t('family.drivers.add')}
        caption={t('family.drivers.addCaption')}
        onPress={() => navigation.navigate('Join')}
      />
    </View>
  );
}
