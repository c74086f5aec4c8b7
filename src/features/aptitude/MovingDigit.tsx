import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {DigitRound} from '../../domain/aptitude/rounds';
import {AppText} from '../../shared/components/AppText';
import {BRAND} from '../../shared/theme/palette';

/** The same on every phone, so that a crossing time means the same speed. */
export const WINDOW_WIDTH = 280;
const DIGIT_WIDTH = 48;
/** Time for the user to look at the window. */
const LEAD_IN_MS = 1200;

interface MovingDigitProps {
  round: DigitRound;
  /** Must be stable: a new function restarts the animation. */
  onCrossed: () => void;
}

/**
 * Crosses its parent once. The lead-in also runs on the UI thread, and the crossing is timed from
 * the first frame after it, so neither mounting nor a busy JavaScript thread can shorten it.
 */
export function MovingDigit({round, onCrossed}: MovingDigitProps): ReactElement {
  const {digit, crossingMs} = round;
  const offset = useSharedValue(-DIGIT_WIDTH);

  useEffect(() => {
    // The motion is the test itself, so it ignores the reduced motion setting.
    const crossing = withTiming(
      WINDOW_WIDTH,
      {duration: crossingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never},
      isFinished => {
        if (isFinished) {
          scheduleOnRN(onCrossed);
        }
      },
    );
    offset.set(withDelay(LEAD_IN_MS, crossing, ReduceMotion.Never));
    return () => cancelAnimation(offset);
  }, [crossingMs, offset, onCrossed]);

  const animatedStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  return (
    <Animated.View aria-hidden testID="moving-digit" style={[styles.digit, animatedStyle]}>
      <AppText variant="timer" color={BRAND.onSolid} allowFontScaling={false} isCentered>
        {digit}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  digit: {width: DIGIT_WIDTH},
});
