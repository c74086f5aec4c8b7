import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';
import {MAX_SCORE} from '../../domain/drive/scoring';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {getScoreTone} from '../../shared/theme/resultTones';
import {usePalette} from '../../shared/theme/ThemeContext';

const HEIGHT = 140;
const INSET = 8;
const AXIS_WIDTH = 32;
const TICKS_FOR_HIGH_SCORES = [MAX_SCORE, 80, 60];
const TICKS_FOR_ALL_SCORES = [MAX_SCORE, 50, 0];

interface ScoreChartProps {
  /** At least two, oldest first. */
  points: {startedAt: number; score: number}[];
}

export function ScoreChart({points}: ScoreChartProps): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const now = useNow();
  const [width, setWidth] = useState(0);
  const scores = points.map(point => point.score);
  const ticks =
    Math.min(...scores) >= Math.min(...TICKS_FOR_HIGH_SCORES)
      ? TICKS_FOR_HIGH_SCORES
      : TICKS_FOR_ALL_SCORES;
  return (
    <View
      accessible
      role="img"
      aria-label={t('family.driver.chartLabel', {scores: scores.join(', ')})}>
      <View style={styles.row}>
        <View style={styles.scoreAxis}>
          {ticks.map(tick => (
            <AppText key={tick} variant="small" tone="neutral">
              {tick}
            </AppText>
          ))}
        </View>
        <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && <Plot scores={scores} ticks={ticks} width={width} />}
        </View>
      </View>
      <View style={styles.dateAxis}>
        {[points[0], points[points.length - 1]].map(({startedAt}, index) => (
          <AppText key={index} variant="small" tone="neutral">
            {formatDay(startedAt, now)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface PlotProps {
  scores: number[];
  ticks: number[];
  width: number;
}

function Plot({scores, ticks, width}: PlotProps): ReactElement {
  const palette = usePalette();
  const minScore = Math.min(...ticks);
  const toX = (index: number): number =>
    INSET + (index / (scores.length - 1)) * (width - 2 * INSET);
  const toY = (score: number): number =>
    INSET + ((MAX_SCORE - score) / (MAX_SCORE - minScore)) * (HEIGHT - 2 * INSET);
  const line = scores.map((score, index) => `${toX(index)},${toY(score)}`).join(' ');
  const baseline = `${width - INSET},${toY(minScore)} ${INSET},${toY(minScore)}`;
  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <Polygon points={`${line} ${baseline}`} fill={palette.primary.tint} />
      {ticks.map(tick => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={toY(tick)}
          y2={toY(tick)}
          stroke={palette.border}
          strokeDasharray="4 4"
        />
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={palette.primary.fill}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {scores.map((score, index) => {
        const tone = getScoreTone(score);
        return (
          <Circle
            key={index}
            cx={toX(index)}
            cy={toY(score)}
            r={4.5}
            fill={palette.surface}
            stroke={palette[tone === 'success' ? 'primary' : tone].fill}
            strokeWidth={2.5}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', height: HEIGHT},
  scoreAxis: {width: AXIS_WIDTH, justifyContent: 'space-between'},
  plot: {flex: 1},
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH,
    marginTop: SPACING.xs,
  },
});
