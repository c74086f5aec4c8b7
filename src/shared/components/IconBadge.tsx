import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  /** Overrides the tone, for a badge on a tinted card or a gradient. */
  colors?: {text: string; tint: string};
}

/** An icon on a tinted square. */
export function IconBadge({
  icon: Icon,
  tone = 'primary',
  size = 44,
  colors,
}: IconBadgeProps): ReactElement {
  const palette = usePalette();
  const {text, tint} = colors ?? palette[tone];
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint},
      ]}>
      <Icon color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
