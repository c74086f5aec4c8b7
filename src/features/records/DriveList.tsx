import {FlashList} from '@shopify/flash-list';
import Route from 'lucide-react-native/icons/route';
import moment from 'moment';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Drive, DriveMode} from '../../domain/drive/drive';
import type {DriveRepository} from '../../services/drives/DriveRepository';
import {useAvailableModes} from '../../services/drives/useAvailableModes';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {useNow} from '../../services/useNow';
import {OfflineBanner} from '../../shared/components/OfflineBanner';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {StateView} from '../../shared/components/StateView';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {DriveRow} from './DriveRow';
import {WeekCard} from './WeekCard';

const INITIAL_DRIVE_COUNT = 20;

export function DriveList({onStartDrive}: {onStartDrive: (mode: DriveMode) => void}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const now = useNow();
  const {formatDay} = useFormatter();
  const {defaultMode} = useAvailableModes();
  const {isOnline} = useStore(services.connectivity);
  const [limit, setLimit] = useState(INITIAL_DRIVE_COUNT);
  const listDrives = useCallback((list: DriveRepository) => list.listNewest({limit}), [limit]);
  const drives = useListQuery(services.drives, listDrives);

  if (drives.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
        {!isOnline && <OfflineBanner />}
        <StateView
          icon={Route}
          title={t('common.noDrives.title')}
          message={t('common.noDrives.message')}
          action={{label: t('common.startDrive'), onPress: () => onStartDrive(defaultMode)}}
        />
      </ScrollView>
    );
  }

  function renderDrive({item, index}: {item: Drive; index: number}): ReactElement {
    const isFirstOfDay =
      index === 0 || !moment(item.startedAt).isSame(drives[index - 1].startedAt, 'day');
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionLabel>{formatDay(item.startedAt, now, 'long')}</SectionLabel>}
        <DriveRow drive={item} />
      </View>
    );
  }

  return (
    <FlashList
      data={drives}
      keyExtractor={drive => drive.id}
      renderItem={renderDrive}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <OfflineBanner />}
          <WeekCard now={now} />
        </View>
      }
      // Each query reads from the newest drive, so doubling keeps the total work linear.
      onEndReached={() => drives.length === limit && setLimit(limit * 2)}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  emptyContent: {flexGrow: 1},
  header: {gap: SPACING.md},
  item: {gap: SPACING.sm, paddingTop: SPACING.md},
});
