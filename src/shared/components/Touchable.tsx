import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {useMotionEnabled} from '../animations/MotionContext';
import {TOUCH_TARGET} from '../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
const SPRING = {damping: 20, stiffness: 320, mass: 1};

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressOut'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 48 dp target and a pressed state. */
export function Touchable({
  label,
  style,
  onPressIn,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useMotionEnabled() && isPressed ? PRESSED_SCALE : 1;
  const animatedStyle = useAnimatedStyle(() => ({transform: [{scale: withSpring(scale, SPRING)}]}));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[styles.target, style, isPressed && styles.pressed, animatedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.75},
});
