import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the chip a button, inside a 48 dp target. */
  onPress?: () => void;
}

/** A small tinted pill: a status, or a secondary action in a header. */
export function Chip({label, tone = 'primary', icon: Icon, onPress}: ChipProps): ReactElement {
  const colors = usePalette()[tone];
  const chip = (
    <View style={[styles.chip, {backgroundColor: colors.tint}]}>
      {Icon && <Icon color={colors.text} size={16} />}
      <AppText variant="captionStrong" tone={tone}>
        {label}
      </AppText>
    </View>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.xl,
  },
  target: {maxWidth: '100%', paddingVertical: SPACING.xs},
});
