import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_SCORE} from '../../domain/drive/scoring';
import type {WeeklySummary} from '../../domain/drive/weeklySummary';
import {useWeeklySummary} from '../../services/drives/useWeeklySummary';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {Statistic} from '../../shared/components/Statistic';
import {useFormatter} from '../../shared/format/useFormatter';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {getScoreTone} from '../../shared/theme/resultTones';
import {usePalette} from '../../shared/theme/ThemeContext';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 4;

export function WeekCard({now}: {now: number}): ReactElement {
  const {t} = useTranslation();
  const {averageScore, distanceKm, driveCount, days} = useWeeklySummary(now);
  return (
    <Card title={t('records.week.title')}>
      <Grid columnCount={3} compactColumnCount={2}>
        <Statistic value={averageScore ?? '–'} label={t('records.week.average')} />
        <Statistic value={distanceKm.toFixed(1)} label="km" />
        <Statistic value={driveCount} label={t('records.week.drives')} />
      </Grid>
      <WeekChart days={days} />
    </Card>
  );
}

function WeekChart({days}: Pick<WeeklySummary, 'days'>): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {formatShortDate, formatWeekdayInitial} = useFormatter();
  const dayLabels = days
    .filter(day => day.averageScore !== null)
    .map(day => `${formatShortDate(day.startsAt)}: ${day.averageScore}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[t('records.week.chart'), ...dayLabels].join(', ')}
      style={styles.chart}>
      {days.map(({startsAt, averageScore}) => {
        const height = Math.max(((averageScore ?? 0) / MAX_SCORE) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        const backgroundColor =
          averageScore === null ? palette.border : palette[getScoreTone(averageScore)].fill;
        return (
          <View key={startsAt} style={styles.day}>
            <AppText variant="small" tone="neutral">
              {averageScore}
            </AppText>
            <View style={[styles.bar, {height, backgroundColor}]} />
            <AppText variant="small" tone="neutral">
              {formatWeekdayInitial(startsAt)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  day: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  bar: {width: 28, borderRadius: RADIUS.sm},
});
