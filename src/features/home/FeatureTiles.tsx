import {useNavigation} from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {AptitudeGrade} from '../../domain/aptitude/aptitudeResult';
import type {AptitudeRepository} from '../../services/aptitude/AptitudeRepository';
import type {DriveRepository} from '../../services/drives/DriveRepository';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {Grid} from '../../shared/components/Grid';
import {Tile} from './Tile';

const countDrives = (drives: DriveRepository): number => drives.count();

const findLastGrade = (results: AptitudeRepository): AptitudeGrade | undefined =>
  results.listNewest({limit: 1}).at(0)?.grade;

function useFamilyStatus(): string {
  const {t} = useTranslation();
  const {family} = useServices();
  const unreadCount = useStore(family.feed.unread, state => state.count);
  const linkCount = useStore(
    family.links.store,
    state => state.drivers.length + state.watchers.length,
  );
  if (unreadCount > 0) {
    return t('home.tiles.unread', {count: unreadCount});
  }
  return linkCount > 0 ? t('home.tiles.links', {count: linkCount}) : t('home.tiles.noLinks');
}

export function FeatureTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {drives, aptitudeResults} = useServices();
  const driveCount = useListQuery(drives, countDrives);
  const grade = useListQuery(aptitudeResults, findLastGrade);
  return (
    <Grid columnCount={2}>
      <Tile
        icon={Users}
        title={t('common.tabs.family')}
        status={useFamilyStatus()}
        onPress={() => navigation.navigate('Tabs', {screen: 'Family'})}
      />
      <Tile
        icon={Brain}
        tone="accent"
        title={t('home.tiles.aptitude')}
        status={grade ? t('common.grade', {grade}) : t('home.tiles.noGrade')}
        onPress={() => navigation.navigate('Aptitude')}
      />
      <Tile
        icon={Navigation}
        tone="success"
        title={t('common.tabs.navigate')}
        status={t('home.tiles.navigate')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Navigate'})}
      />
      <Tile
        icon={List}
        tone="warning"
        title={t('common.tabs.records')}
        status={t('home.tiles.drives', {count: driveCount})}
        onPress={() => navigation.navigate('Tabs', {screen: 'Records'})}
      />
    </Grid>
  );
}
