import type {StyleProp, ViewStyle} from 'react-native';

export interface VideoPlayerProps {
  style?: StyleProp<ViewStyle>;
}
