import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {getScoreTone} from '../theme/resultTones';
import {usePalette} from '../theme/ThemeContext';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';

const SIZES = {
  small: {diameter: 52, compactDiameter: 76, strokeWidth: 5, variant: 'bodyStrong'},
  medium: {diameter: 88, compactDiameter: 96, strokeWidth: 9, variant: 'figure'},
  large: {diameter: 116, compactDiameter: 148, strokeWidth: 11, variant: 'display'},
} as const;

interface ScoreRingProps {
  score: number | null;
  size: keyof typeof SIZES;
}

export function ScoreRing({score, size}: ScoreRingProps): ReactElement {
  const {t} = useTranslation();
  const colors = usePalette()[getScoreTone(score)];
  const {diameter, compactDiameter, strokeWidth, variant} = SIZES[size];
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('common.score.notScored') : t('common.score.label', {score})}>
      <CircularProgress
        size={useCompactLayout() ? compactDiameter : diameter}
        width={strokeWidth}
        fill={score ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={colors.fill}
        backgroundColor={colors.tint}>
        {() => (
          <>
            <AppText variant={variant}>{score ?? '–'}</AppText>
            {size === 'large' && score !== null && (
              <AppText variant="caption" tone="neutral">
                {t('common.score.outOf')}
              </AppText>
            )}
          </>
        )}
      </CircularProgress>
    </View>
  );
}
