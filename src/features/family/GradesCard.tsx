import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AptitudeSummary} from '../../domain/family/sharedResults';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {GradeBadge} from '../../shared/components/GradeBadge';
import {Grid} from '../../shared/components/Grid';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

export function GradesCard({results}: {results: AptitudeSummary[]}): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const now = useNow();
  const isCompact = useCompactLayout();
  const latest = results.at(0);
  return (
    <Card title={t('family.driver.grades')}>
      {latest && (
        <Grid columnCount={3}>
          {results.map(({resultId, grade, takenAt}) => (
            <View key={resultId} style={isCompact ? styles.row : styles.column}>
              <GradeBadge grade={grade} />
              <AppText variant="caption" tone="neutral" isCentered={!isCompact}>
                {formatDay(takenAt, now)}
              </AppText>
            </View>
          ))}
        </Grid>
      )}
      <AppText variant="caption" tone="neutral">
        {latest
          ? t('family.driver.gradeDetail', {
              cognitionScore: latest.cognitionScore,
              visualScore: latest.visualScore,
            })
          : t('family.driver.noGrades')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  column: {alignItems: 'center', gap: SPACING.xs},
});
