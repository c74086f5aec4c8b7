import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {AppText} from './AppText';

/** The ordinal of a step or of a map marker, on a tinted disc. */
export function NumberBadge({value, tone = 'primary'}: {value: number; tone?: Tone}): ReactElement {
  return (
    <View style={[styles.badge, {backgroundColor: usePalette()[tone].tint}]}>
      <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.25}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
