import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WeeklySummary} from '../../domain/drive/weeklySummary';
import {useFormatter} from '../format/useFormatter';
import {SPACING} from '../theme/metrics';
import {usePalette} from '../theme/ThemeContext';
import {AppText} from './AppText';

type ScoreTrendProps = Pick<WeeklySummary, 'averageScore' | 'scoreChange'>;

/** This week's average and its change. Renders nothing for a week without a score. */
export function ScoreTrend({averageScore, scoreChange}: ScoreTrendProps): ReactElement | null {
  const {formatWeeklyTrend} = useFormatter();
  const palette = usePalette();
  if (averageScore === null) {
    return null;
  }
  const direction = Math.sign(scoreChange ?? 0);
  const tone = direction === 0 ? 'primary' : direction > 0 ? 'success' : 'warning';
  const Icon = direction > 0 ? TrendingUp : TrendingDown;
  return (
    <View style={styles.row}>
      {direction !== 0 && <Icon color={palette[tone].text} size={16} />}
      <AppText variant="captionStrong" tone={tone}>
        {formatWeeklyTrend(averageScore, scoreChange)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
