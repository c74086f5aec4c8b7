import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {FeedItem} from '../../domain/sharing/feedItem';
import type {LinkedPerson} from '../../services/family/linkedPerson';
import {useServices} from '../../services/ServicesContext';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {EventCards} from './EventCards';
import {GradesCard} from './GradesCard';
import {RefreshNotice} from './RefreshNotice';
import {ScoreCards} from './ScoreCards';
import {useDriverResults} from './useDriverResults';
import {useMarkRead} from './useMarkRead';
import {useUnlink} from './useUnlink';

export function WatchedDriverScreen({route}: StaticScreenProps<{driverId: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmUnlink = useUnlink();
  const driver = useStore(useServices().family.links.store, ({drivers}) =>
    drivers.find(({id}) => id === route.params.driverId),
  );

  async function unlinkAndLeave(person: LinkedPerson): Promise<void> {
    if ((await confirmUnlink(person)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!driver) {
    return (
      <Screen title={t('family.title')} onBack={navigation.goBack}>
        <StateView
          icon={Unlink}
          tone="neutral"
          title={t('family.driver.unlinked')}
          message={t('family.driver.unlinkedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('family.person', {name: driver.name})} onBack={navigation.goBack}>
      <DriverResultsView driver={driver} />
      <Banner icon={Lock} message={t('family.driver.privacy', {name: driver.name})} />
      <Button
        label={t('family.driver.unlink')}
        variant="dangerLink"
        onPress={() => unlinkAndLeave(driver)}
      />
    </Screen>
  );
}

function DriverResultsView({driver: {activationId, name}}: {driver: LinkedPerson}): ReactElement {
  const {t} = useTranslation();
  const {results, refresh} = useDriverResults(activationId);
  const status = useStore(refresh.status);
  const isOnline = useStore(useServices().connectivity, state => state.isOnline);
  useMarkRead(
    useCallback(
      (item: FeedItem) => status === 'loaded' && item.activationId === activationId,
      [status, activationId],
    ),
  );

  if (!results) {
    return status === 'failed' || !isOnline ? (
      <StateView
        icon={CloudOff}
        tone="warning"
        title={t('family.driver.loadFailed')}
        message={t('family.errors.unreachable')}
        action={isOnline ? {label: t('common.retry'), onPress: () => refresh.request()} : undefined}
      />
    ) : (
      <StateView title={t('common.loading')} />
    );
  }
  return (
    <>
      <RefreshNotice refresh={refresh} />
      {results.lastSharedAt === null ? (
        <StateView
          icon={ChartLine}
          title={t('family.driver.empty')}
          message={t('family.driver.emptyMessage', {name})}
        />
      ) : (
        <>
          <ScoreCards results={results} />
          <GradesCard results={results.aptitudeResults} />
          <EventCards results={results} />
        </>
      )}
    </>
  );
}
