import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../domain/math';
import {RADIUS} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({fraction, label, tone = 'primary'}: ProgressBarProps): ReactElement {
  const colors = usePalette()[tone];
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, {backgroundColor: colors.tint}]}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: colors.fill}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: RADIUS.pill},
  track: {alignSelf: 'stretch'},
});
