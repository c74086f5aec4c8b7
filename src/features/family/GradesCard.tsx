import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AptitudeSummary} from '../../domain/family/sharedResults';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {GradeBadge} from '../../shared/components/GradeBadge';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';

export function GradesCard({results}: {results: AptitudeSummary[]}): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const now = useNow();
  const latest = results.at(0);
  return (
    <Card title={t('family.driver.grades')}>
      {latest && (
        <View style={styles.grades}>
          {results.map(({resultId, grade, takenAt}) => (
            <View key={resultId} style={styles.grade}>
              <GradeBadge grade={grade} />
              <AppText variant="caption" tone="neutral">
                {formatDay(takenAt, now)}
              </AppText>
            </View>
          ))}
        </View>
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
  grades: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  grade: {alignItems: 'center', gap: SPACING.xs},
});
