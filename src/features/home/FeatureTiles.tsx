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
import {ListCard} from '../../shared/components/ListRow';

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
      <ListCard
        icon={Users}
        title={t('common.tabs.family')}
        caption={useFamilyStatus()}
        trailing={null}
        onPress={() => navigation.navigate('Tabs', {screen: 'Family'})}
      />
      <ListCard
        icon={Brain}
        tone="accent"
        title={t('home.tiles.aptitude')}
        caption={grade ? t('common.grade', {grade}) : t('home.tiles.noGrade')}
        trailing={null}
        onPress={() => navigation.navigate('Aptitude')}
      />
      <ListCard
        icon={Navigation}
        tone="success"
        title={t('common.tabs.navigate')}
        caption={t('home.tiles.navigate')}
        trailing={null}
        onPress={() => navigation.navigate('Tabs', {screen: 'Navigate'})}
      />
      <ListCard
        icon={List}
        tone="warning"
        title={t('common.tabs.records')}
        caption={t('home.tiles.drives', {count: driveCount})}
        trailing={null}
        onPress={() => navigation.navigate('Tabs', {screen: 'Records'})}
      />
    </Grid>
  );
}
