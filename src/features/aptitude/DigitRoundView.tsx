import type {TFunction} from 'i18next';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DigitStep, FlowEvent} from '../../domain/aptitude/checkFlow';
import {AppText} from '../../shared/components/AppText';
import {RADIUS} from '../../shared/theme/metrics';
import {BRAND, type Tone} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';
import {getFeedbackTone} from './getFeedbackTone';
import {Keypad} from './Keypad';
import {MovingDigit, WINDOW_WIDTH} from './MovingDigit';
import {RoundLayout, type Prompt} from './RoundLayout';

const WINDOW_HEIGHT = 104;
const FRAME_WIDTH = 3;

interface DigitRoundViewProps {
  step: DigitStep;
  isPractice: boolean;
  dispatch: (event: FlowEvent) => void;
}

function getPrompt(t: TFunction, step: DigitStep, isPractice: boolean): Prompt {
  if (step.name !== 'digitFeedback') {
    return {
      text: t(step.name === 'digitMoving' ? 'aptitude.visual.watch' : 'aptitude.visual.prompt'),
    };
  }
  if (!isPractice) {
    return {text: t('aptitude.check.answered'), tone: 'neutral'};
  }
  const {digit} = step.round;
  return step.enteredDigit === digit
    ? {text: t('aptitude.visual.correct'), tone: 'success'}
    : {text: t('aptitude.visual.missed', {digit}), tone: 'warning'};
}

function getKeyTone(digit: number | null, step: DigitStep, isPractice: boolean): Tone | undefined {
  if (step.name !== 'digitFeedback') {
    return undefined;
  }
  return getFeedbackTone({
    isPractice,
    isCorrectKey: digit === step.round.digit,
    isPressedKey: digit === step.enteredDigit,
  });
}

export function DigitRoundView({step, isPractice, dispatch}: DigitRoundViewProps): ReactElement {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const reportCrossing = useCallback(() => dispatch({type: 'digitCrossed'}), [dispatch]);
  const isRevealed = isPractice && step.name === 'digitFeedback';

  const digitWindow = (
    <View style={[styles.frame, {borderColor: accent.fill}]}>
      <View accessible role="img" aria-label={t('aptitude.visual.window')} style={styles.window}>
        {step.name === 'digitMoving' && (
          <MovingDigit round={step.round} onCrossed={reportCrossing} />
        )}
        {/* The window stays empty until the answer: any symbol here would mask the digit. */}
        {isRevealed && (
          <AppText variant="timer" color={BRAND.onSolid} allowFontScaling={false} isCentered>
            {step.round.digit}
          </AppText>
        )}
      </View>
    </View>
  );

  return (
    <RoundLayout prompt={getPrompt(t, step, isPractice)} stimulus={digitWindow}>
      <Keypad
        isEnabled={step.name === 'digitPrompt'}
        getKeyTone={digit => getKeyTone(digit, step, isPractice)}
        onEnter={digit => dispatch({type: 'digitEntered', digit})}
      />
    </RoundLayout>
  );
}

const styles = StyleSheet.create({
  // White on ink in both themes, so that the contrast of the digit never differs.
  frame: {borderRadius: RADIUS.xl, borderWidth: FRAME_WIDTH, backgroundColor: BRAND.solidInk},
  window: {
    width: WINDOW_WIDTH,
    height: WINDOW_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
