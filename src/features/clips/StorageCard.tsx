import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {calculateTotalBytes, isProtected, type Clip} from '../../domain/clips/clip';
import {MAX_CLIP_COUNT, PROTECTED_CLIP_WARNING_COUNT} from '../../domain/clips/retention';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {formatMegabytes} from '../../shared/format/formatMegabytes';
import {SPACING} from '../../shared/theme/metrics';

export function StorageCard({clips}: {clips: readonly Clip[]}): ReactElement {
  const {t} = useTranslation();
  const days = useStore(useServices().settings, settings => settings.clipRetentionDays);
  const protectedCount = clips.filter(isProtected).length;
  const isNearlyFull = protectedCount >= PROTECTED_CLIP_WARNING_COUNT;
  const tone = isNearlyFull ? 'warning' : 'primary';
  const countText = t('clips.list.count', {clipCount: clips.length, maxCount: MAX_CLIP_COUNT});
  const policyText = days === null ? t('clips.list.policy') : t('clips.list.retention', {days});
  return (
    <Card
      title={t('clips.list.storage')}
      accessory={
        protectedCount > 0 && (
          <Chip icon={Lock} tone={tone} label={t('clips.list.protectedCount', {protectedCount})} />
        )
      }>
      <View style={styles.figures}>
        <AppText variant="figure">{formatMegabytes(calculateTotalBytes(clips))}</AppText>
        <AppText tone="neutral">{countText}</AppText>
      </View>
      <ProgressBar fraction={clips.length / MAX_CLIP_COUNT} label={countText} tone={tone} />
      <AppText variant="caption" tone={isNearlyFull ? 'warning' : 'neutral'}>
        {isNearlyFull ? t('clips.list.nearlyFull') : policyText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
