import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  /** Evenly spaced colour stops. */
  colors: readonly string[];
  /** `diagonal` runs from the top left corner to the bottom right one. */
  direction: 'horizontal' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
