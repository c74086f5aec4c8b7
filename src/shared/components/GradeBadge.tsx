import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AptitudeGrade} from '../../domain/aptitude/aptitudeResult';
import {GRADE_TONES} from '../theme/resultTones';
import {usePalette} from '../theme/ThemeContext';
import {AppText} from './AppText';

interface GradeBadgeProps {
  grade: AptitudeGrade;
  isLarge?: boolean;
}

export function GradeBadge({grade, isLarge = false}: GradeBadgeProps): ReactElement {
  const {t} = useTranslation();
  const tone = GRADE_TONES[grade];
  const backgroundColor = usePalette()[tone].tint;
  const size = isLarge ? 112 : 56;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.grade', {grade})}
      style={[
        styles.badge,
        {width: size, height: size, borderRadius: size * 0.28, backgroundColor},
      ]}>
      <AppText variant={isLarge ? 'timer' : 'figure'} tone={tone}>
        {grade}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
