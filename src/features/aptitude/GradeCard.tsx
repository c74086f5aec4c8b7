import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  APTITUDE_GRADES,
  type AptitudeGrade,
  type AptitudeResult,
} from '../../domain/aptitude/aptitudeResult';
import {selectAdviceTopic} from '../../domain/aptitude/scoring';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {GradeBadge} from '../../shared/components/GradeBadge';
import {useFormatter} from '../../shared/format/useFormatter';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {GRADE_TONES} from '../../shared/theme/resultTones';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

function GradeScale({grade}: {grade: AptitudeGrade}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('aptitude.result.scale')} style={styles.scale}>
      {APTITUDE_GRADES.map(scaleGrade => {
        const isCurrent = scaleGrade === grade;
        const tone = isCurrent ? GRADE_TONES[grade] : 'neutral';
        const backgroundColor = isCurrent ? palette[tone].fill : palette.neutral.tint;
        return (
          <View key={scaleGrade} style={styles.scaleStep}>
            <View style={[styles.scaleBar, {backgroundColor}]} />
            <AppText variant={isCurrent ? 'captionStrong' : 'caption'} tone={tone} isCentered>
              {scaleGrade}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

interface GradeCardProps {
  result: AptitudeResult;
  previous: AptitudeResult | null;
}

export function GradeCard({result, previous}: GradeCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatter();
  const now = useNow();
  const isCompact = useCompactLayout();
  const {grade, takenAt} = result;
  const comparison = previous
    ? t('aptitude.result.previous', {grade: previous.grade})
    : t('aptitude.result.first');
  return (
    <Card title={`${formatDay(takenAt, now)} ${formatTime(takenAt)}`}>
      <View style={[styles.summary, !isCompact && styles.row]}>
        <GradeBadge grade={grade} isLarge />
        <View style={[styles.texts, !isCompact && styles.textsInRow]}>
          <AppText role="heading" variant="title" isCentered={isCompact}>
            {t(`aptitude.verdict.${grade}`)}
          </AppText>
          <AppText tone="neutral" isCentered={isCompact}>
            {comparison}
          </AppText>
          {previous && (
            <AppText variant="caption" tone="neutral" isCentered={isCompact}>
              {formatDay(previous.takenAt, now)}
            </AppText>
          )}
        </View>
      </View>
      <GradeScale grade={grade} />
      <AppText>
        {t(`aptitude.advice.${selectAdviceTopic(result, previous?.grade ?? null)}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.lg},
  row: {flexDirection: 'row'},
  texts: {alignSelf: 'stretch', justifyContent: 'center', gap: 2},
  textsInRow: {flex: 1},
  scale: {flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs},
  scaleStep: {flex: 1, gap: SPACING.xs},
  scaleBar: {height: 8, borderRadius: RADIUS.pill},
});
