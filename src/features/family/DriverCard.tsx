import {useNavigation} from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {DriverResults} from '../../domain/sharing/driverResults';
import type {LinkedPerson} from '../../services/family/linkedPerson';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {ListRow} from '../../shared/components/ListRow';
import {ScoreSummary} from '../../shared/components/ScoreSummary';
import {ScoreTrend} from '../../shared/components/ScoreTrend';
import {SPACING} from '../../shared/theme/metrics';
import {GRADE_TONES} from '../../shared/theme/resultTones';
import {usePalette} from '../../shared/theme/ThemeContext';
import {Avatar} from './Avatar';
import {useDriverResults} from './useDriverResults';
import {useDriverSummary} from './useDriverSummary';

/** For a screen reader only the name is a button, so that it can read each figure below. */
export function DriverCard({driver}: {driver: LinkedPerson}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const {connectivity, family} = useServices();
  const {results, refresh} = useDriverResults(driver.activationId);
  const isOnline = useStore(connectivity, state => state.isOnline);
  const hasFailed = useStore(refresh.status) === 'failed';
  const isLoading = isOnline && !hasFailed;
  const unreadCount = useStore(
    family.feed.unread,
    ({items}) => items.filter(item => item.activationId === driver.activationId).length,
  );
  const openDriver = (): void => navigation.navigate('WatchedDriver', {driverId: driver.id});
  return (
    <Card>
      <ListRow
        title={t('family.person', {name: driver.name})}
        caption={
          unreadCount > 0 ? t('family.feed.unread', {count: unreadCount}) : t('family.drivers.open')
        }
        leading={<Avatar {...driver} />}
        onPress={openDriver}
      />
      {results && (
        <Pressable accessible={false} tabIndex={-1} onPress={openDriver} style={styles.overview}>
          <ResultsOverview results={results} />
        </Pressable>
      )}
      {(!results || (hasFailed && isOnline)) && (
        <View style={styles.status}>
          {isLoading && <ActivityIndicator color={palette.primary.fill} />}
          <AppText variant="caption" tone="neutral">
            {t(isLoading ? 'common.loading' : 'family.refreshFailed')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function ResultsOverview({results}: {results: DriverResults}): ReactElement {
  const {t} = useTranslation();
  const {week, lastSharedText, isOutdated, describeDrive} = useDriverSummary(results);
  const latestDrive = results.drives.at(0);
  const grade = results.aptitudeResults.at(0)?.grade;
  return (
    <>
      {latestDrive ? (
        <ScoreSummary score={latestDrive.score} caption={describeDrive(latestDrive)}>
          <ScoreTrend {...week} />
        </ScoreSummary>
      ) : (
        <AppText tone="neutral">{t('family.drivers.noDrives')}</AppText>
      )}
      {lastSharedText !== null && (
        <View style={styles.chips}>
          {grade && (
            <Chip icon={Brain} tone={GRADE_TONES[grade]} label={t('common.grade', {grade})} />
          )}
          <Chip icon={Clock} tone={isOutdated ? 'warning' : 'neutral'} label={lastSharedText} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: {gap: SPACING.md},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
