import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {RADIUS} from '../theme/metrics';
import {BRAND, type Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 24;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The indicator is larger than Android's own switch. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  const trackColor = isOn ? BRAND.solidBlue : palette.neutral.fill;
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.caption}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, {backgroundColor: trackColor}]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.onSolid,
  },
});
