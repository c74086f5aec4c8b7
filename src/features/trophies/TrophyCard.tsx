import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TrophyStatus} from '../../domain/trophies/trophies';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {TrophyMedal} from './TrophyMedal';

export function TrophyCard({code, earnedAt, current, target}: TrophyStatus): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatter();
  const palette = usePalette();
  const name = t(`trophies.${code}.name`);
  const criteria = t(`trophies.${code}.criteria`);
  const progress =
    code === 'perfect100' && current === 0
      ? t('trophies.noScore')
      : t(`trophies.${code}.progress`, {current, target});
  const date = earnedAt === null ? null : formatFullDate(earnedAt);
  const state =
    date === null ? `${t('trophies.locked')}, ${progress}` : t('trophies.earnedOn', {date});
  return (
    <View
      accessible
      role="summary"
      aria-label={`${name}, ${criteria}, ${state}`}
      style={styles.fill}>
      <Card style={styles.card}>
        <TrophyMedal code={code} isEarned={date !== null} size={76} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" isCentered>
            {name}
          </AppText>
          <AppText variant="caption" tone="neutral" isCentered>
            {criteria}
          </AppText>
        </View>
        {date === null ? (
          <View style={styles.progress}>
            <ProgressBar fraction={current / target} label={progress} />
            <View style={styles.progressLabel}>
              <Lock color={palette.secondaryText} size={14} />
              <AppText variant="caption" tone="neutral">
                {progress}
              </AppText>
            </View>
          </View>
        ) : (
          <Chip label={date} tone="success" icon={Check} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.sm},
  texts: {flexGrow: 1, alignSelf: 'stretch', gap: SPACING.xs},
  progress: {alignSelf: 'stretch', gap: SPACING.xs, paddingHorizontal: SPACING.xs},
  progressLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
