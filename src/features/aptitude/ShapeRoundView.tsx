import type {TFunction} from 'i18next';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {FlowEvent, ShapeStep} from '../../domain/aptitude/checkFlow';
import type {Shape} from '../../domain/aptitude/rounds';
import {Grid} from '../../shared/components/Grid';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';
import {AnswerKey} from './AnswerKey';
import {getFeedbackTone} from './getFeedbackTone';
import {RoundLayout, type Prompt} from './RoundLayout';
import {ShapeIcon} from './ShapeIcon';

const COLUMN_COUNT = 3;
const MAX_GRID_SIZE = 400;
const MAX_GRID_HEIGHT_RATIO = 0.46;
const SHAPE_SIZE_RATIO = 0.52;

interface ShapeRoundViewProps {
  step: ShapeStep;
  isPractice: boolean;
  dispatch: (event: FlowEvent) => void;
}

function getPrompt(t: TFunction, step: ShapeStep, isPractice: boolean): Prompt {
  if (step.name !== 'shapeFeedback') {
    return {text: t('aptitude.cognition.prompt')};
  }
  if (isPractice) {
    const tone = step.outcome === 'correct' ? 'success' : 'warning';
    return {text: t(`aptitude.cognition.${step.outcome}`), tone};
  }
  const isTimeout = step.outcome === 'timeout';
  return {
    text: t(isTimeout ? 'aptitude.cognition.timeout' : 'aptitude.check.answered'),
    tone: 'neutral',
  };
}

function getCellTone(shape: Shape, step: ShapeStep, isPractice: boolean): Tone | undefined {
  if (step.name !== 'shapeFeedback') {
    return undefined;
  }
  return getFeedbackTone({
    isPractice,
    isCorrectKey: shape === step.round.target,
    isPressedKey: shape === step.tappedShape,
  });
}

function suppressPress(): void {
  // With this handler a long touch ends without a press, so its release cannot answer a later round.
}

export function ShapeRoundView({step, isPractice, dispatch}: ShapeRoundViewProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {width, height} = useWindowDimensions();
  const gridSize = Math.min(width - 2 * SPACING.lg, height * MAX_GRID_HEIGHT_RATIO, MAX_GRID_SIZE);
  const cellSize = (gridSize - (COLUMN_COUNT - 1) * SPACING.md) / COLUMN_COUNT;
  const shapeSize = cellSize * SHAPE_SIZE_RATIO;
  const {target, shapes} = step.round;

  // Reaction time starts at the first frame after the commit, so rendering is not counted.
  const isRendering = step.name === 'gridRendering';
  useLayoutEffect(() => {
    if (!isRendering) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => dispatch({type: 'gridShown'}));
    return () => cancelAnimationFrame(frameId);
  }, [isRendering, dispatch]);

  const targetTile = (
    <View
      accessible
      role="img"
      aria-label={t('aptitude.cognition.target', {shape: t(`aptitude.shapes.${target}`)})}
      style={[
        styles.target,
        {width: cellSize, height: cellSize, backgroundColor: palette.accent.tint},
      ]}>
      <ShapeIcon shape={target} size={shapeSize} />
    </View>
  );

  return (
    <RoundLayout prompt={getPrompt(t, step, isPractice)} stimulus={targetTile}>
      <View style={[styles.grid, {width: gridSize}]}>
        <Grid columnCount={COLUMN_COUNT} compactColumnCount={COLUMN_COUNT}>
          {shapes.map((shape, cellIndex) => (
            <AnswerKey
              key={cellIndex}
              label={t(`aptitude.shapes.${shape}`)}
              tone={getCellTone(shape, step, isPractice)}
              disabled={step.name !== 'gridVisible'}
              onPressIn={() => dispatch({type: 'shapeTapped', shape})}
              // Switch access and screen readers send a press without a touch-down.
              onPress={() => dispatch({type: 'shapeTapped', shape})}
              onLongPress={suppressPress}
              style={{height: cellSize}}>
              {/* The shapes mount during the delay, so that showing them takes one frame. */}
              <View collapsable={false} style={step.name === 'gridHidden' && styles.hidden}>
                <ShapeIcon shape={shape} size={shapeSize} />
              </View>
            </AnswerKey>
          ))}
        </Grid>
      </View>
    </RoundLayout>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.xl},
  grid: {alignSelf: 'center'},
  hidden: {opacity: 0},
});
