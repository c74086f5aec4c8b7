import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../shared/components/Touchable';
import {RADIUS} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';

interface AnswerKeyProps extends ComponentProps<typeof Touchable> {
  /** Highlights the key after an answer. */
  tone?: Tone;
}

/** A cell of the shape grid or a key of the keypad. */
export function AnswerKey({tone, style, ...touchableProps}: AnswerKeyProps): ReactElement {
  const palette = usePalette();
  const colors = tone
    ? {backgroundColor: palette[tone].tint, borderColor: palette[tone].fill, borderWidth: 3}
    : {backgroundColor: palette.surface, borderColor: palette.border, padding: 2};
  return <Touchable {...touchableProps} style={[styles.key, colors, style]} />;
}

const styles = StyleSheet.create({
  key: {alignItems: 'center', borderRadius: RADIUS.lg, borderWidth: 1},
});
