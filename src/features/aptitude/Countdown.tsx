import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {COUNTDOWN_SECONDS} from '../../domain/aptitude/checkFlow';
import {AppText} from '../../shared/components/AppText';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';

export function Countdown({remainingSeconds}: {remainingSeconds: number}): ReactElement {
  const {t} = useTranslation();
  const {accent} = usePalette();
  return (
    <View style={styles.countdown}>
      <CircularProgress
        size={176}
        width={12}
        fill={(100 * remainingSeconds) / COUNTDOWN_SECONDS}
        rotation={0}
        lineCap="round"
        tintColor={accent.fill}
        backgroundColor={accent.tint}>
        {() => (
          <AppText variant="timer" tone="accent">
            {remainingSeconds}
          </AppText>
        )}
      </CircularProgress>
      <AppText role="heading" variant="title" isCentered>
        {t('aptitude.check.getReady')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl},
});
