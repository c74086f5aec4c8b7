import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEST_NAMES, type TestName} from '../../domain/aptitude/rounds';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {NumberBadge} from '../../shared/components/NumberBadge';
import {SPACING} from '../../shared/theme/metrics';
import {TestIllustration} from './TestIllustration';

const STEP_KEYS = ['firstStep', 'secondStep', 'thirdStep'] as const;

export function Instruction({test}: {test: TestName}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TestIllustration test={test} />
      <View style={styles.headline}>
        <AppText variant="label" tone="accent" isCentered>
          {t('aptitude.check.testNumber', {number: TEST_NAMES.indexOf(test) + 1})}
        </AppText>
        <AppText role="heading" variant="title" isCentered>
          {t(`aptitude.${test}.headline`)}
        </AppText>
      </View>
      <Card style={styles.steps}>
        {STEP_KEYS.map((stepKey, stepIndex) => (
          <View key={stepKey} style={styles.step}>
            <NumberBadge value={stepIndex + 1} tone="accent" />
            <AppText variant="heading" style={styles.stepText}>
              {t(`aptitude.${test}.${stepKey}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText tone="neutral" isCentered>
        {t('aptitude.check.practiceNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {gap: SPACING.xs, marginVertical: SPACING.sm},
  steps: {gap: SPACING.lg},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stepText: {flex: 1, fontWeight: '400'},
});
