import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import {TEST_NAMES, type TestName} from '../../domain/aptitude/rounds';
import {SECOND_MS} from '../../domain/units';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {IconBadge} from '../../shared/components/IconBadge';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {Statistic} from '../../shared/components/Statistic';
import {SPACING} from '../../shared/theme/metrics';
import type {Palette} from '../../shared/theme/palette';
import {useStyles} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {TEST_ICONS} from './testIcons';

interface ScoresCardProps {
  result: AptitudeResult;
  previous: AptitudeResult | null;
}

function ScoreChange({change}: {change: number}): ReactElement {
  const {t} = useTranslation();
  const direction = change > 0 ? 'up' : 'down';
  return (
    <AppText variant="caption" tone={change > 0 ? 'success' : 'neutral'}>
      {change === 0
        ? t('aptitude.result.unchanged')
        : t(`aptitude.result.${direction}`, {change: Math.abs(change)})}
    </AppText>
  );
}

function TestScore({test, result, previous}: ScoresCardProps & {test: TestName}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useCompactLayout();
  const name = t(`aptitude.${test}.name`);
  const score = result[`${test}Score`];
  return (
    <View style={styles.test}>
      <View style={!isCompact && styles.row}>
        {!isCompact && <IconBadge icon={TEST_ICONS[test]} tone="accent" size={40} />}
        <View style={!isCompact && styles.textsInRow}>
          <AppText variant="bodyStrong">{name}</AppText>
          {previous && <ScoreChange change={score - previous[`${test}Score`]} />}
        </View>
        <View accessible aria-label={t('common.score.label', {score})} style={styles.score}>
          <AppText variant="figure">{score}</AppText>
          <AppText variant="caption" tone="neutral">
            {t('common.score.outOf')}
          </AppText>
        </View>
      </View>
      <ProgressBar tone="accent" fraction={score / 100} label={name} />
    </View>
  );
}

function ReactionStatistics({result}: {result: AptitudeResult}): ReactElement {
  const {t} = useTranslation();
  const {medianReactionMs, accuracyPercent} = result;
  if (accuracyPercent === null) {
    return (
      <AppText variant="caption" tone="neutral">
        {t('aptitude.result.restored')}
      </AppText>
    );
  }
  const reactionTime =
    medianReactionMs === null
      ? '–'
      : t('aptitude.result.seconds', {seconds: (medianReactionMs / SECOND_MS).toFixed(2)});
  return (
    <Grid columnCount={2}>
      <Statistic value={reactionTime} label={t('aptitude.result.reactionTime')} />
      <Statistic value={`${accuracyPercent}%`} label={t('aptitude.result.accuracy')} />
    </Grid>
  );
}

export function ScoresCard({result, previous}: ScoresCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card title={t('aptitude.result.scores')}>
      {TEST_NAMES.map(test => (
        <TestScore key={test} test={test} result={result} previous={previous} />
      ))}
      <View style={styles.statistics}>
        <ReactionStatistics result={result} />
      </View>
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    test: {gap: SPACING.sm, marginBottom: SPACING.xs},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    textsInRow: {flex: 1},
    score: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
    statistics: {paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.border},
  });
