import type {StyleProp, ViewStyle} from 'react-native';

export interface CameraPreviewProps {
  style?: StyleProp<ViewStyle>;
}
