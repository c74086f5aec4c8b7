import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {Statistic} from '../../shared/components/Statistic';
import {formatDistance, formatStopwatch, joinFacts} from '../../shared/format/createFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {useShortLayout} from './useShortLayout';

/** Above this scale, the short layout's summary would not fit one line in the title size. */
const MAX_TITLE_FONT_SCALE = 1.25;

/** The only part of the drive screen that renders every second. */
export function DriveFigures(): ReactElement | null {
  const {t} = useTranslation();
  const isShort = useShortLayout();
  const {fontScale} = useWindowDimensions();
  const drive = useStore(useServices().recorder.store, state => state.activeDrive);
  if (drive === null) {
    return null;
  }
  const {elapsedMs, eventCount, distanceKm} = drive;
  const eventTone = eventCount > 0 ? 'warning' : undefined;
  const timer = (
    <AppText
      role="timer"
      variant="timer"
      isCentered
      adjustsFontSizeToFit
      numberOfLines={1}
      style={styles.timer}>
      {formatStopwatch(elapsedMs)}
    </AppText>
  );
  if (isShort) {
    return (
      <View>
        {timer}
        <AppText
          variant={fontScale > MAX_TITLE_FONT_SCALE ? 'captionStrong' : 'title'}
          tone={eventTone}
          isCentered>
          {joinFacts(t('common.eventCount', {count: eventCount}), formatDistance(distanceKm))}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.figures}>
      <View>
        <AppText variant="label" tone="neutral" isCentered>
          {t('drive.elapsed')}
        </AppText>
        {timer}
      </View>
      <Grid columnCount={2} compactColumnCount={2}>
        <Card>
          <Statistic isProminent value={eventCount} label={t('drive.events')} tone={eventTone} />
        </Card>
        <Card>
          <Statistic isProminent value={distanceKm.toFixed(1)} label="km" />
        </Card>
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {gap: SPACING.md, paddingVertical: SPACING.md},
  timer: {fontVariant: ['tabular-nums']},
});
