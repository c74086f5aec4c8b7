import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {clamp} from '../../domain/math';
import {AppText} from '../../shared/components/AppText';
import {LARGE_TOUCH_TARGET, SPACING, TOUCH_TARGET} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {AnswerKey} from './AnswerKey';

/** Null is "I couldn't see it". */
const KEY_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  [0, null],
];
const MAX_KEYPAD_WIDTH = 400;
const KEY_HEIGHT_RATIO = 0.085;

interface KeypadProps {
  isEnabled: boolean;
  getKeyTone: (digit: number | null) => Tone | undefined;
  onEnter: (digit: number | null) => void;
}

export function Keypad({isEnabled, getKeyTone, onEnter}: KeypadProps): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const keypadWidth = Math.min(width - 2 * SPACING.lg, MAX_KEYPAD_WIDTH);
  const keyWidth = (keypadWidth - 2 * SPACING.sm) / 3;
  const minHeight = clamp(height * KEY_HEIGHT_RATIO, TOUCH_TARGET, LARGE_TOUCH_TARGET);

  function renderKey(digit: number | null): ReactElement {
    const label = digit === null ? t('aptitude.visual.notSeen') : String(digit);
    const tone = getKeyTone(digit);
    return (
      <AnswerKey
        key={label}
        label={label}
        tone={tone}
        disabled={!isEnabled}
        onPress={() => onEnter(digit)}
        style={[{minHeight}, digit === null ? styles.wideKey : {width: keyWidth}]}>
        <AppText
          variant={digit === null ? 'heading' : 'figure'}
          isCentered
          style={!isEnabled && !tone && styles.inactive}>
          {label}
        </AppText>
      </AnswerKey>
    );
  }

  return (
    <View style={[styles.keypad, {width: keypadWidth}]}>
      {KEY_ROWS.map((digits, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {digits.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {alignSelf: 'center', gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  wideKey: {flex: 1},
  inactive: {opacity: 0.3},
});
