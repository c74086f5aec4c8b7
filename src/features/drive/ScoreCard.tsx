import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Drive} from '../../domain/drive/drive';
import {findCostliestEventType} from '../../domain/drive/scoring';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {ScoreSummary} from '../../shared/components/ScoreSummary';
import {formatDistance, joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';

export function ScoreCard({drive}: {drive: Drive}): ReactElement {
  const {t} = useTranslation();
  const {formatDay, formatTime, formatDuration} = useFormatter();
  const {score, startedAt, endedAt} = drive;
  const topic =
    score === null ? 'notScored' : (findCostliestEventType(drive.eventCounts) ?? 'none');
  const caption = joinFacts(
    formatDistance(drive.distanceKm),
    formatDuration(endedAt - startedAt),
    t(`common.mode.${drive.mode}`),
  );
  return (
    <Card
      title={`${formatDay(startedAt, useNow())} ${formatTime(startedAt)}–${formatTime(endedAt)}`}>
      <ScoreSummary score={score} size="large" caption={caption}>
        <AppText style={styles.advice}>{t(`drive.advice.${topic}`)}</AppText>
      </ScoreSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  advice: {marginTop: SPACING.xs},
});
