import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getRoundCount, type FlowEvent, type FlowState} from '../../domain/aptitude/checkFlow';
import {MotionContext} from '../../shared/animations/MotionContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {SPACING} from '../../shared/theme/metrics';
import {Countdown} from './Countdown';
import {DigitRoundView} from './DigitRoundView';
import {Instruction} from './Instruction';
import {ShapeRoundView} from './ShapeRoundView';

interface RunningCheckProps {
  flow: FlowState;
  dispatch: (event: FlowEvent) => void;
  onClose: () => void;
}

/** The page before the practice rounds, or before the scored rounds. */
function StartPage({flow: {test, step}, dispatch, onClose}: RunningCheckProps): ReactElement {
  const {t} = useTranslation();
  const isPracticeNext = step.name === 'instruction';
  return (
    <Screen
      title={t(`aptitude.${test}.name`)}
      onClose={onClose}
      footer={
        <Button
          label={t(isPracticeNext ? 'aptitude.check.startPractice' : 'aptitude.check.startScored')}
          onPress={() => dispatch({type: isPracticeNext ? 'startPractice' : 'startScoredRounds'})}
        />
      }>
      {isPracticeNext ? (
        <Instruction test={test} />
      ) : (
        <StateView
          icon={CircleCheck}
          tone="accent"
          title={t('aptitude.check.practiceFinished')}
          message={t(`aptitude.${test}.scoredRounds`)}>
          <Button
            label={t('aptitude.check.repeatPractice')}
            variant="link"
            onPress={() => dispatch({type: 'startPractice'})}
          />
        </StateView>
      )}
    </Screen>
  );
}

function RoundContent({
  flow: {step, isPractice},
  dispatch,
}: RunningCheckProps): ReactElement | null {
  switch (step.name) {
    case 'countdown':
      return <Countdown remainingSeconds={step.remainingSeconds} />;
    case 'gridHidden':
    case 'gridRendering':
    case 'gridVisible':
    case 'shapeFeedback':
      return <ShapeRoundView step={step} isPractice={isPractice} dispatch={dispatch} />;
    case 'digitMoving':
    case 'digitPrompt':
    case 'digitFeedback':
      return <DigitRoundView step={step} isPractice={isPractice} dispatch={dispatch} />;
    default:
      return null;
  }
}

/** It has no scroll view, which would delay or cancel a touch. */
function RoundPage(props: RunningCheckProps): ReactElement {
  const {t} = useTranslation();
  const {flow, onClose} = props;
  const counts = {number: flow.roundIndex + 1, total: getRoundCount(flow)};
  const roundLabel = t('aptitude.check.round', counts);
  return (
    <Screen
      title={t(flow.isPractice ? 'aptitude.check.practice' : `aptitude.${flow.test}.name`)}
      onClose={onClose}
      isScrollable={false}>
      <View style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar tone="accent" fraction={counts.number / counts.total} label={roundLabel} />
        </View>
        <AppText variant="captionStrong" tone="neutral" style={styles.roundLabel}>
          {roundLabel}
        </AppText>
      </View>
      <MotionContext value={false}>
        <RoundContent {...props} />
      </MotionContext>
    </Screen>
  );
}

export function RunningCheck(props: RunningCheckProps): ReactElement {
  switch (props.flow.step.name) {
    case 'instruction':
    case 'practiceFinished':
      return <StartPage {...props} />;
    default:
      return <RoundPage {...props} />;
  }
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  progressBar: {flex: 1},
  roundLabel: {fontVariant: ['tabular-nums']},
});
