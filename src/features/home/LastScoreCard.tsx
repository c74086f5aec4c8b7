import {useNavigation} from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import type {Drive} from '../../domain/drive/drive';
import {TROPHY_CODES} from '../../domain/trophies/trophies';
import type {DriveRepository} from '../../services/drives/DriveRepository';
import {useWeeklySummary} from '../../services/drives/useWeeklySummary';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {ListRow} from '../../shared/components/ListRow';
import {ScoreSummary} from '../../shared/components/ScoreSummary';
import {ScoreTrend} from '../../shared/components/ScoreTrend';
import {Touchable} from '../../shared/components/Touchable';
import {formatDistance, joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';

const findLastDrive = (drives: DriveRepository): Drive | undefined =>
  drives.listNewest({limit: 1})[0];

export function LastScoreCard({now}: {now: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {drives, trophies} = useServices();
  const lastDrive = useListQuery(drives, findLastDrive);
  const earnedCount = useStore(trophies.store, state => state.earned.length);
  return (
    <Card
      title={t('home.lastScore')}
      style={styles.card}
      accessory={
        <Chip
          icon={Trophy}
          tone="warning"
          label={t('home.trophyCount', {earnedCount, totalCount: TROPHY_CODES.length})}
          onPress={() => navigation.navigate('Trophies')}
        />
      }>
      {lastDrive ? (
        <LastDrive drive={lastDrive} now={now} />
      ) : (
        <ListRow
          icon={Route}
          title={t('common.noDrives.title')}
          caption={t('common.noDrives.message')}
        />
      )}
    </Card>
  );
}

function LastDrive({drive, now}: {drive: Drive; now: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay, formatDuration, formatVerdict} = useFormatter();
  const {averageScore, scoreChange} = useWeeklySummary(now);
  const {score} = drive;
  const caption = joinFacts(
    formatDay(drive.startedAt, now),
    formatDistance(drive.distanceKm),
    formatDuration(drive.endedAt - drive.startedAt),
  );
  const scoreLabel = score === null ? [] : [t('common.score.label', {score})];
  return (
    <Touchable
      label={[t('home.lastScore'), ...scoreLabel, formatVerdict(score), caption].join(', ')}
      onPress={() => navigation.navigate('DriveResult', {driveId: drive.id})}>
      <ScoreSummary score={score} caption={caption}>
        <ScoreTrend averageScore={averageScore} scoreChange={scoreChange} />
      </ScoreSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingTop: SPACING.sm},
});
