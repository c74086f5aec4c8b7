import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {useMotionEnabled} from './MotionContext';

const STAGGER_MS = 40;
const RISE_DISTANCE = 16;
const SPRING = {damping: 18, stiffness: 180, mass: 1};

interface EntranceProps {
  /** The position among the screen's cards, which sets the delay. */
  index: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs a card into place when it mounts. */
export function Entrance({index, style, children}: EntranceProps): ReactElement {
  const progress = useSharedValue(useMotionEnabled() ? 0 : 1);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withSpring(1, SPRING)));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
