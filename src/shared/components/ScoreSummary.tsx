import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../format/useFormatter';
import {SPACING} from '../theme/metrics';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {ScoreRing} from './ScoreRing';

interface ScoreSummaryProps {
  score: number | null;
  size?: 'medium' | 'large';
  caption: string;
  children?: ReactNode;
}

/** The ring beside the word for its score, so that colour is never the only signal. */
export function ScoreSummary({
  score,
  size = 'medium',
  caption,
  children,
}: ScoreSummaryProps): ReactElement {
  const {formatVerdict} = useFormatter();
  const isCompact = useCompactLayout();
  return (
    <View style={[styles.summary, !isCompact && styles.row]}>
      <ScoreRing score={score} size={size} />
      <View style={[styles.texts, !isCompact && styles.textsInRow]}>
        <AppText variant="heading">{formatVerdict(score)}</AppText>
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.lg},
  row: {flexDirection: 'row'},
  texts: {alignSelf: 'stretch', justifyContent: 'center', gap: 2},
  textsInRow: {flex: 1},
});
